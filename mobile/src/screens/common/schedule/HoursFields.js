// A form's `startTime` and `endTime`.
import { useWatch } from 'react-hook-form';
import { isAllDay, isOvernight } from '#domain/availability/blocks.js';
import Columns from '../../../components/common/Columns';
import Field from '../../../components/forms/Field';
import WhenBox from '../../../components/forms/WhenBox';

const HoursFields = ({ form }) => {
  const [startTime, endTime] = useWatch({ control: form.control, name: ['startTime', 'endTime'] });
  const hours = { startTime, endTime };
  const hint = isAllDay(hours)
    ? 'All day'
    : Boolean(endTime) && isOvernight(hours) && 'Ends the next day';
  return (
    <Columns min={130}>
      <Field form={form} name="startTime" as={WhenBox} mode="time" label="From" required />
      <Field
        form={form}
        name="endTime"
        as={WhenBox}
        mode="time"
        label="Until"
        required
        hint={hint}
      />
    </Columns>
  );
};

export default HoursFields;
