// Narrows the board to those whose hours cover a time, and who have no job in it.
import { freeBetweenSchema, freeTimeOf } from '#domain/schedule/schemas.js';
import { localDate, localTime } from '#domain/time/calendar.js';
import Button from '../../../components/common/Button';
import Dialog from '../../../components/common/Dialog';
import Field from '../../../components/forms/Field';
import Submit from '../../../components/forms/Submit';
import WhenBox from '../../../components/forms/WhenBox';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import HoursFields from '../../common/schedule/HoursFields';

const FreeBetweenDialog = ({ date, filters: { freeFrom, freeTo }, onApply, onClose }) => {
  const { timeZone } = useSession();
  const form = useSchemaForm({
    schema: freeBetweenSchema,
    defaultValues: freeFrom
      ? {
          date: localDate(freeFrom, timeZone),
          startTime: localTime(freeFrom, timeZone),
          endTime: localTime(freeTo, timeZone),
        }
      : { date, startTime: '09:00', endTime: '11:00' },
    write: { send: (input) => onApply(freeTimeOf(input, timeZone), input.date) },
    onSaved: onClose,
  });
  const clear = () => {
    onApply({ freeFrom: null, freeTo: null });
    onClose();
  };
  return (
    <Dialog
      title="Free between"
      onClose={onClose}
      footer={<Submit form={form} label="Show who is free" />}
    >
      <Field form={form} name="date" as={WhenBox} label="Date" required />
      <HoursFields form={form} />
      {Boolean(freeFrom) && <Button variant="plain" label="Any time" onPress={clear} />}
    </Dialog>
  );
};

export default FreeBetweenDialog;
