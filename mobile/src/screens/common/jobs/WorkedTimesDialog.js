// The times really worked, with a reason: set by an admin, or asked for by the provider.
import { timeCorrectionSchema } from '#domain/assignments/schemas.js';
import DateTimeBox from '../../../components/forms/DateTimeBox';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import Toggle from '../../../components/forms/Toggle';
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
    schema: timeCorrectionSchema,
    defaultValues: {
      checkInAt: whenOf(times.checkInAt ?? job.start, timeZone),
      checkOutAt: whenOf(times.checkOutAt ?? job.end, timeZone),
      reason: times.reason ?? '',
      ...(isAdmin && { noShow: job.noShow }),
    },
    toInput: ({ checkInAt, checkOutAt, ...rest }) => ({
      checkInAt: instantOf(checkInAt, timeZone, 'checkInAt'),
      checkOutAt: instantOf(checkOutAt, timeZone, 'checkOutAt'),
      ...rest,
    }),
    write: useJobAction(job.id, action, { success }),
    onSaved: onClose,
  });
  return (
    <FormDialog {...{ form, title, onClose }} submitLabel={button}>
      <Field form={form} name="checkInAt" as={DateTimeBox} label="Check-in" />
      <Field form={form} name="checkOutAt" as={DateTimeBox} label="Check-out" />
      <Field form={form} name="reason" label="Reason" required multiline />
      {isAdmin && <Field form={form} name="noShow" as={Toggle} label="The consumer did not show" />}
    </FormDialog>
  );
};

export default WorkedTimesDialog;
