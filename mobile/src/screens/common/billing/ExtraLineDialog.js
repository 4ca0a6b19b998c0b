// A mileage or expense line. It is kept in the editor until the invoice is saved.
import { useWatch } from 'react-hook-form';
import { LINE_LABELS } from '#domain/billing/lines.js';
import { extraLineSchema } from '#domain/billing/schemas.js';
import Button from '../../../components/common/Button';
import Columns from '../../../components/common/Columns';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import Select from '../../../components/forms/Select';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import DocumentField from '../documents/DocumentField';

const WORDS = {
  mileage: { quantity: 'Distance', unitPrice: 'Rate', hint: 'Per mile or kilometre' },
  expense: { quantity: 'Quantity', unitPrice: 'Price' },
};

const KEEP_LOCALLY = { send: async (line) => line };

const ExtraLineDialog = ({ line, jobOptions, onDone, onClose }) => {
  const { currency } = useSession();
  const form = useSchemaForm({
    schema: extraLineSchema,
    defaultValues: line,
    write: KEEP_LOCALLY,
    onSaved: (checked) => onDone({ ...form.getValues(), ...checked }),
  });
  const stored = useWatch({ control: form.control, name: 'receipt' });
  // Without its id the line is saved as a new one, which has no receipt.
  const dropStored = () => {
    for (const name of ['id', 'receipt']) form.setValue(name, null, { shouldDirty: true });
  };
  const words = WORDS[line.kind];
  return (
    <FormDialog form={form} title={LINE_LABELS[line.kind]} submitLabel="Done" onClose={onClose}>
      <Field form={form} name="description" label="Description" required />
      <Columns min={120}>
        <Field form={form} name="quantity" kind="decimal" label={words.quantity} required />
        <Field
          form={form}
          name="unitPrice"
          kind="decimal"
          label={`${words.unitPrice} (${currency})`}
          hint={words.hint}
          required
        />
      </Columns>
      {jobOptions.length > 0 && (
        <Field
          form={form}
          name="assignmentId"
          as={Select}
          label="For job"
          any="None in particular"
          options={jobOptions}
        />
      )}
      <Field form={form} name="document" as={DocumentField} label="Receipt" stored={stored} />
      {stored && (
        <Button
          variant="plain"
          tone="danger"
          label="Remove the receipt on file"
          onPress={dropStored}
        />
      )}
    </FormDialog>
  );
};

export default ExtraLineDialog;
