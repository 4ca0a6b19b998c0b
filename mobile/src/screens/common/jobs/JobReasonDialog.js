// An action on a job that takes a reason. `extra` is sent with it.
import { reasonSchema } from '#domain/assignments/holding.js';
import Text from '../../../components/common/Text';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import { useJobAction } from '../../../hooks/useAssignments';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const JobReasonDialog = ({
  job,
  action,
  success,
  message,
  schema = reasonSchema,
  extra,
  required,
  ...dialog
}) => {
  const form = useSchemaForm({
    schema,
    defaultValues: { reason: '', ...extra },
    write: useJobAction(job.id, action, { success }),
    onSaved: dialog.onClose,
  });
  return (
    <FormDialog form={form} tone="danger" {...dialog}>
      {message && <Text>{message}</Text>}
      <Field
        form={form}
        name="reason"
        label="Reason"
        required={required}
        multiline
        hint={required ? '' : 'Optional'}
      />
    </FormDialog>
  );
};

export default JobReasonDialog;
