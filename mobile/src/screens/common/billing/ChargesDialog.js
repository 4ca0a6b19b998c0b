// Corrects who pays for finished work, and at what rates.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { chargeCorrectionSchema, CORRECTABLE_CHARGES } from '#domain/billing/schemas.js';
import { differences } from '#domain/records.js';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import SuggestBox from '../../../components/forms/SuggestBox';
import { useJobAction } from '../../../hooks/useAssignments';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useClientSuggestions } from '../../../hooks/useSuggestions';
import RateFields from '../jobs/RateFields';

const ChargesDialog = ({ job, onClose }) => {
  const [opened] = useState(() =>
    Object.fromEntries(CORRECTABLE_CHARGES.map((name) => [name, job[name] ?? ''])),
  );
  const form = useSchemaForm({
    schema: chargeCorrectionSchema,
    defaultValues: { ...opened, reason: '' },
    // Only what was retyped, so that a colleague's correction meanwhile stays.
    toInput: (values) => differences(opened, values),
    write: useJobAction(job.id, 'charges', {
      success: 'Charges corrected',
      changes: ['assignment', 'invoice', 'client'],
    }),
    onSaved: onClose,
  });
  const clients = useClientSuggestions(useWatch({ control: form.control, name: 'clientName' }));
  return (
    <FormDialog form={form} title="Correct client or rates" submitLabel="Save" onClose={onClose}>
      <Field
        form={form}
        name="clientName"
        as={SuggestBox}
        label="Client name"
        required
        suggestions={clients}
      />
      <Field form={form} name="clientReference" label="Client's reference" />
      <RateFields form={form} />
      <Field form={form} name="reason" label="Reason" required multiline />
    </FormDialog>
  );
};

export default ChargesDialog;
