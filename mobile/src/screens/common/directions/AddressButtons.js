// Takes a job's address elsewhere: to the device's maps app, or the clipboard.
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import { copyText } from '../../../services/clipboard';
import { hasMapsApp, openInMapsApp } from '../../../services/mapsApp';

const AddressButtons = ({ job }) => (
  <Row wrap>
    {hasMapsApp && (
      <Button grow variant="outline" label="Open in maps app" onPress={() => openInMapsApp(job)} />
    )}
    <Button
      grow
      variant="outline"
      label="Copy address"
      onPress={() => copyText(job.address, 'Address')}
    />
  </Row>
);

export default AddressButtons;
