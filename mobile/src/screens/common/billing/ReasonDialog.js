// Asks why, then sends `{...extra, reason}` through `write`.
import Text from '../../../components/common/Text';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const ReasonDialog = ({ schema, write, extra, message, required, onSaved, ...dialog }) => {
  const form = useSchemaForm({
    schema,
    defaultValues: { reason: '' },
    write: { ...write, send: (input) => write.send({ ...extra, ...input }) },
    onSaved: () => {
      dialog.onClose();
      onSaved?.();
    },
  });
  return (
    <FormDialog form={form} tone="danger" {...dialog}>
      <Text>{message}</Text>
      <Field form={form} name="reason" label="Reason" required={required} multiline autoFocus />
    </FormDialog>
  );
};

export default ReasonDialog;
