// Stands in for a `picture` from usePicture that has not arrived.
import Button from '../common/Button';
import Notice from '../common/Notice';
import Spinner from '../common/Spinner';

const PictureWait = ({ picture: { failed, retry } }) =>
  failed ? (
    <Notice tone="warning" message="The document could not be loaded.">
      <Button small variant="outline" label="Retry" onPress={retry} />
    </Notice>
  ) : (
    <Spinner />
  );

export default PictureWait;
