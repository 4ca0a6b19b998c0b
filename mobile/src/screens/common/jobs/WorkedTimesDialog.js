// The times really worked, with a reason: set by an admin, or asked for by the provider.
import { workedTimesSchema } from '#domain/assignments/schemas.js';
import DateTimeBox from '../../../components/forms/DateTimeBox';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import { useJobAction } from '../../../hooks/useAssignments';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import { instantOf, whenOf } from '../../../utils/localTimes';

const BY_ADMIN = {
  action: 'times',
  title: 'Set times worked',
  button: 'Save times',
  success: 'Times saved',
};
const BY_PROVIDER = {
  action: 'request-correction',
  title: 'Ask for a time correction',
  button: 'Send request',
  success: 'Request sent',
};

const WorkedTimesDialog = ({ job, onClose }) => {
  const { timeZone, isAdmin } = useSession();
  const { action, title, button, success } = isAdmin ? BY_ADMIN : BY_PROVIDER;
  const times = job.correctionRequest ?? job;
  const form = useSchemaForm({
    schema: workedTimesSchema,
    defaultValues: {
      checkInAt: whenOf(times.checkInAt ?? job.start, timeZone),
      checkOutAt: whenOf(times.checkOutAt ?? job.end, timeZone),
      reason: times.reason ?? '',
    },
    toInput: ({ checkInAt, checkOutAt, reason }) => ({
      checkInAt: instantOf(checkInAt, timeZone, 'checkInAt'),
      checkOutAt: instantOf(checkOutAt, timeZone, 'checkOutAt'),
      reason,
    }),
    write: useJobAction(job.id, action, { success }),
    onSaved: onClose,
  });
  return (
    <FormDialog {...{ form, title, onClose }} submitLabel={button}>
      <Field form={form} name="checkInAt" as={DateTimeBox} label="Check-in" />
      <Field form={form} name="checkOutAt" as={DateTimeBox} label="Check-out" />
      <Field form={form} name="reason" label="Reason" required multiline />
    </FormDialog>
  );
};

export default WorkedTimesDialog;
