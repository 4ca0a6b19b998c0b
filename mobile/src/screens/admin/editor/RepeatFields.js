// A weekly series: its days, its last date, and which of its dates are skipped.
import { useWatch } from 'react-hook-form';
import { seriesDates } from '#domain/assignments/series.js';
import { Problem } from '#domain/problems.js';
import { weekdayOf } from '#domain/time/calendar.js';
import { formatDay } from '#domain/time/format.js';
import { countOf } from '#domain/words.js';
import Card from '../../../components/common/Card';
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import Select from '../../../components/forms/Select';
import Toggle from '../../../components/forms/Toggle';
import WhenBox from '../../../components/forms/WhenBox';
import { WEEKDAY_OPTIONS } from '../../../utils/options';

const previewOf = (firstDate, repeat) => {
  if (!firstDate || !repeat.until || !repeat.weekdays.length) return { dates: [] };
  try {
    const dates = seriesDates(firstDate, { ...repeat, skipDates: [] });
    const kept = dates.filter((date) => !repeat.skipDates.includes(date));
    return {
      dates,
      words: `${countOf(kept.length, 'date')}, from ${formatDay(kept[0] ?? firstDate)}`,
    };
  } catch (problem) {
    if (!(problem instanceof Problem)) throw problem;
    return { dates: [], words: problem.message };
  }
};

const RepeatFields = ({ form }) => {
  const [repeats, repeat, start] = useWatch({
    control: form.control,
    name: ['repeats', 'repeat', 'start'],
  });
  const { dates, words } = previewOf(start.date, repeat);
  const startOnItsDay = () => {
    if (start.date && !repeat.weekdays.length)
      form.setValue('repeat.weekdays', [weekdayOf(start.date)]);
  };
  return (
    <Card title="Series" emoji="🔁">
      <Field
        form={form}
        name="repeats"
        as={Toggle}
        label="Repeat weekly"
        onChange={startOnItsDay}
      />
      {repeats && (
        <>
          <Field
            form={form}
            name="repeat.weekdays"
            as={Choices}
            label="Days"
            required
            multiple
            options={WEEKDAY_OPTIONS}
          />
          <Field
            form={form}
            name="repeat.until"
            as={WhenBox}
            label="Last date"
            required
            hint={words}
          />
          <Field
            form={form}
            name="repeat.skipDates"
            as={Select}
            label="Skipped dates"
            multiple
            placeholder="None"
            options={dates.map((value) => ({ value, label: formatDay(value) }))}
          />
        </>
      )}
    </Card>
  );
};

export default RepeatFields;
