// Books a job: from nothing, for a `clientId`, or as a copy of the job `copyOf`.
import { bookingSchema } from '#domain/assignments/schemas.js';
import Loaded from '../../../components/common/Loaded';
import { useAssignment, useBookJob } from '../../../hooks/useAssignments';
import { useClient } from '../../../hooks/useClients';
import { useToday } from '../../../hooks/useNow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import JobForm from './JobForm';
import { blankValues, inputOf, valuesOfJob } from './jobValues';
import { clientValues } from './PlaceFields';

const Booking = ({ defaultValues, navigation }) => {
  const { timeZone } = useSession();
  const form = useSchemaForm({
    schema: bookingSchema,
    defaultValues,
    toInput: (values) => inputOf(values, timeZone),
    write: useBookJob(),
    onSaved: ({ id }) => navigation.replace('Assignment', { id }),
  });
  return <JobForm form={form} />;
};

const Copy = ({ id, ...props }) => {
  const { timeZone } = useSession();
  return (
    <Loaded query={useAssignment(id)}>
      {(job) => (
        <Booking defaultValues={{ ...valuesOfJob(job, timeZone), seatLabel: '' }} {...props} />
      )}
    </Loaded>
  );
};

const ForClient = ({ id, blank, ...props }) => (
  <Loaded query={useClient(id)}>
    {(client) => <Booking defaultValues={{ ...blank, ...clientValues(client) }} {...props} />}
  </Loaded>
);

const NewAssignmentScreen = ({
  navigation,
  route: { params: { copyOf, clientId, date } = {} },
}) => {
  const today = useToday();
  const blank = blankValues(date ?? today);
  if (copyOf) return <Copy id={copyOf} navigation={navigation} />;
  if (clientId) return <ForClient id={clientId} {...{ blank, navigation }} />;
  return <Booking defaultValues={blank} navigation={navigation} />;
};

export default NewAssignmentScreen;
