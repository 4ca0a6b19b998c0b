import { copyDaySchema } from '#domain/availability/schemas.js';
import { WEEKDAY_NAMES } from '#domain/time/format.js';
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import { useAvailabilityEdit } from '../../../hooks/useAvailability';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { WEEKDAY_OPTIONS } from '../../../utils/options';

const CopyDayDialog = ({ providerId, from, onClose }) => {
  const form = useSchemaForm({
    schema: copyDaySchema,
    defaultValues: { from, weekdays: [] },
    write: useAvailabilityEdit(providerId, 'copy-day', 'Hours copied'),
    onSaved: onClose,
  });
  return (
    <FormDialog {...{ form, onClose }} title={`Copy ${WEEKDAY_NAMES[from]}`} submitLabel="Copy">
      <Field
        form={form}
        name="weekdays"
        as={Choices}
        multiple
        required
        label="To these days"
        hint="Their own hours are replaced."
        options={WEEKDAY_OPTIONS.filter(({ value }) => value !== from)}
      />
    </FormDialog>
  );
};

export default CopyDayDialog;
