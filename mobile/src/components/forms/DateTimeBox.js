// A date beside a time, as `{date, time}`. The error stands under the time.
import Columns from '../common/Columns';
import WhenBox from './WhenBox';

const DateTimeBox = ({ label, value, onChange, error, ref }) => (
  <Columns min={136} gap="sm">
    <WhenBox
      required
      label={`${label} date`}
      value={value.date}
      onChange={(date) => onChange({ ...value, date })}
    />
    <WhenBox
      required
      mode="time"
      label={`${label} time`}
      {...{ error, ref }}
      value={value.time}
      onChange={(time) => onChange({ ...value, time })}
    />
  </Columns>
);

export default DateTimeBox;
