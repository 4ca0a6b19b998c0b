import { daysOffSchema } from '#domain/availability/schemas.js';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import WhenBox from '../../../components/forms/WhenBox';
import { useAvailabilityEdit } from '../../../hooks/useAvailability';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const DaysOffDialog = ({ providerId, today, onClose }) => {
  const form = useSchemaForm({
    schema: daysOffSchema,
    defaultValues: { firstDate: today, lastDate: today },
    write: useAvailabilityEdit(providerId, 'days-off', 'Days off added'),
    onSaved: onClose,
  });
  const keepInOrder = (firstDate) => {
    if (form.getValues('lastDate') < firstDate) form.setValue('lastDate', firstDate);
  };
  return (
    <FormDialog {...{ form, onClose }} title="Add days off">
      <Field
        form={form}
        name="firstDate"
        as={WhenBox}
        label="First day"
        required
        onChange={keepInOrder}
      />
      <Field form={form} name="lastDate" as={WhenBox} label="Last day" required />
    </FormDialog>
  );
};

export default DaysOffDialog;
