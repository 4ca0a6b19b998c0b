// The way from here to a job. Without a position it still gives the address.
import { isOnSite } from '#domain/assignments/kinds.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import Facts from '../../../components/common/Facts';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Page from '../../../components/common/Page';
import Text from '../../../components/common/Text';
import PinNotice from '../../../components/maps/PinNotice';
import { useAssignment } from '../../../hooks/useAssignments';
import { useGuidance } from '../../../hooks/useGuidance';
import { usePosition } from '../../../hooks/usePosition';
import { useScreenAwake } from '../../../hooks/useScreenAwake';
import { HOW_TO_ALLOW } from '../../../services/position';
import AddressButtons from '../../common/directions/AddressButtons';
import Guidance, { StepsAhead } from './Guidance';

const TROUBLES = {
  denied: {
    title: 'Location is off',
    message: `${HOW_TO_ALLOW} Your position is not stored.`,
    action: 'Enable location',
  },
  unavailable: {
    title: 'No location signal',
    message: "Check that location is on in the device's settings, or move into the open.",
    action: 'Try again',
  },
};

const Trouble = ({ title, message, action, onPress }) => (
  <Notice alert tone="warning" title={title} message={message}>
    <Button label={action} onPress={onPress} />
  </Notice>
);

const Directions = ({ job }) => {
  const { position, trouble, enable } = usePosition({ guiding: true });
  const guidance = useGuidance(job, position);
  useScreenAwake(Boolean(guidance));
  return (
    <>
      {trouble && <Trouble {...TROUBLES[trouble]} onPress={enable} />}
      {guidance && <Guidance job={job} position={position} {...guidance} />}
      {!guidance && !trouble && (
        <Notice alert title={position ? 'Finding the route…' : 'Finding where you are…'} />
      )}
      <Card title="Destination" emoji="📍">
        <Text variant="strong" selectable>
          {job.address}
        </Text>
        {Boolean(job.arrivalNotes) && <Facts rows={[['On arrival', job.arrivalNotes]]} />}
        <PinNotice job={job} />
        <AddressButtons job={job} />
      </Card>
      {guidance && <StepsAhead {...guidance} />}
    </>
  );
};

const whyNotToTravel = (job) => {
  if (job.status === 'cancelled') return 'This job was cancelled';
  if (job.view === 'stub') return 'This job is no longer yours';
  return isOnSite(job) ? null : 'This job is remote';
};

const DirectionsScreen = ({ route, navigation }) => (
  <Page width="form">
    <Loaded query={useAssignment(route.params.id)}>
      {(job) =>
        whyNotToTravel(job) ? (
          <EmptyState emoji="🛑" title={whyNotToTravel(job)} message="There is no need to travel.">
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        ) : (
          <Directions job={job} />
        )
      }
    </Loaded>
  </Page>
);

export default DirectionsScreen;
