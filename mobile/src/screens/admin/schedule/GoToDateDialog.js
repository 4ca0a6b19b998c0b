import { z } from 'zod';
import { date as dateField } from '#domain/fields.js';
import Dialog from '../../../components/common/Dialog';
import Field from '../../../components/forms/Field';
import Submit from '../../../components/forms/Submit';
import WhenBox from '../../../components/forms/WhenBox';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const schema = z.object({ date: dateField('Date') });

const GoToDateDialog = ({ date, onGo, onClose }) => {
  const form = useSchemaForm({
    schema,
    defaultValues: { date },
    write: { send: onGo },
    onSaved: onClose,
  });
  return (
    <Dialog title="Go to a date" onClose={onClose} footer={<Submit form={form} label="Go" />}>
      <Field form={form} name="date" as={WhenBox} label="Date" required />
    </Dialog>
  );
};

export default GoToDateDialog;
