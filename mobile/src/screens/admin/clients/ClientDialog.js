// Adds a client, or edits `client`.
import { clientSchema } from '#domain/clients/schemas.js';
import Columns from '../../../components/common/Columns';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import { useSaveClient } from '../../../hooks/useClients';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import RequirementsField from '../../common/credentials/RequirementsField';

const BLANK = { name: '', billRate: '', payRate: '', requiredCredentials: [] };

const ClientDialog = ({ client = BLANK, onSaved, onClose }) => {
  const { currency } = useSession();
  const form = useSchemaForm({
    schema: clientSchema,
    defaultValues: client,
    write: useSaveClient(client.id),
    onSaved: (saved) => {
      onClose();
      onSaved?.(saved);
    },
  });
  const rate = { form, kind: 'decimal', hint: `${currency} an hour, for new jobs` };
  return (
    <FormDialog {...{ form, onClose }} title={client.id ? 'Edit client' : 'Add client'}>
      <Field form={form} name="name" label="Client name" required />
      <Columns min={130}>
        <Field {...rate} name="billRate" label="Bill rate" />
        <Field {...rate} name="payRate" label="Pay rate" />
      </Columns>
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
