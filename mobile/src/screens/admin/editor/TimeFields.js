// When the job is, in the agency's zone, with a nudge towards a team for a long one.
import { useWatch } from 'react-hook-form';
import { needsTeam } from '#domain/assignments/teams.js';
import { addDays, daysBetween, localMs } from '#domain/time/calendar.js';
import { formatDuration } from '#domain/time/format.js';
import { minutesBetween } from '#domain/time/instants.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Text from '../../../components/common/Text';
import DateTimeBox from '../../../components/forms/DateTimeBox';
import Field from '../../../components/forms/Field';
import { useSession } from '../../../hooks/useSession';

const minutesOf = (start, end, timeZone) =>
  start.date && start.time && end.date && end.time
    ? minutesBetween(
        localMs(start.date, start.time, timeZone),
        localMs(end.date, end.time, timeZone),
      )
    : 0;

const TimeFields = ({ form, onAddSeat }) => {
  const { agency, timeZone } = useSession();
  const [start, end, extraSeats] = useWatch({
    control: form.control,
    name: ['start', 'end', 'extraSeats'],
  });
  const minutes = minutesOf(start, end, timeZone);

  const moveEndDate = (next, before) => {
    if (!next.date || next.date === before.date) return;
    const nights = before.date && end.date ? Math.max(0, daysBetween(before.date, end.date)) : 0;
    form.setValue('end', { ...end, date: addDays(next.date, nights) }, { shouldDirty: true });
  };

  return (
    <Card title="When" emoji="🕘">
      <Field form={form} name="start" as={DateTimeBox} label="Start" onChange={moveEndDate} />
      <Field form={form} name="end" as={DateTimeBox} label="End" />
      <Text variant="small" muted>
        {minutes > 0 && `${formatDuration(minutes)}. `}Times are in {timeZone.replaceAll('_', ' ')}.
      </Text>
      {onAddSeat && !extraSeats.length && needsTeam(minutes, agency) && (
        <Notice
          message={`Your agency sends a team to jobs longer than ${formatDuration(agency.teamAfterMinutes)}.`}
        >
          <Button small variant="outline" label="Make it a team" onPress={onAddSeat} />
        </Notice>
      )}
    </Card>
  );
};

export default TimeFields;
