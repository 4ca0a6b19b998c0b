// Adds a client, or edits `client`.
import { clientSchema } from '#domain/clients/schemas.js';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import { useSaveClient } from '../../../hooks/useClients';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import RequirementsField from '../../common/credentials/RequirementsField';
import RateFields from '../../common/jobs/RateFields';

const BLANK = { name: '', billRate: '', payRate: '', requiredCredentials: [] };

const ClientDialog = ({ client = BLANK, onSaved, onClose }) => {
  const form = useSchemaForm({
    schema: clientSchema,
    defaultValues: client,
    write: useSaveClient(client.id),
    onSaved: (saved) => {
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <FormDialog {...{ form, onClose }} title={client.id ? 'Edit client' : 'Add client'}>
      <Field form={form} name="name" label="Client name" required />
      <RateFields form={form} required={false} note=", for new jobs" />
      <Field
        form={form}
        name="requiredCredentials"
        as={RequirementsField}
        hint="For all of this client's jobs, booked ones included."
      />
    </FormDialog>
  );
};

export default ClientDialog;
