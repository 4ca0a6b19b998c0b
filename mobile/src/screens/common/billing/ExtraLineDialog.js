// A mileage or expense line. It is kept in the editor until the invoice is saved.
import { LINE_LABELS } from '#domain/billing/lines.js';
import { extraLineSchema } from '#domain/billing/schemas.js';
import Columns from '../../../components/common/Columns';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import Select from '../../../components/forms/Select';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';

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
    </FormDialog>
  );
};

export default ExtraLineDialog;
