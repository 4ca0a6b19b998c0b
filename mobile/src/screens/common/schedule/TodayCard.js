// How the provider stands now, and the one-tap ways to change it.
import { calendarWithin, describeDay, inMilliseconds } from '#domain/schedule/days.js';
import { localDate, localDays, startOfWeek } from '#domain/time/calendar.js';
import { formatZone } from '#domain/time/format.js';
import { toMs } from '#domain/time/instants.js';
import { countOf } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Tag from '../../../components/common/Tag';
import Text from '../../../components/common/Text';
import DayStrip from '../../../components/schedule/DayStrip';
import { standingNote } from '../../../components/schedule/rowNotes';
import { useAvailabilityEdit, useCalendar } from '../../../hooks/useAvailability';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';

const BUSY_HOURS = [1, 2, 4];

const BusyButton = ({ providerId, hours }) => {
  const words = `Busy for ${countOf(hours, 'hour')}`;
  const busy = useAvailabilityEdit(providerId, 'busy', words);
  return (
    <Button
      small
      grow
      variant="outline"
      tone="neutral"
      label={countOf(hours, 'hour')}
      aria-label={words}
      write={busy}
      onPress={() => busy.run({ hours })}
    />
  );
};

const TodayCard = ({ providerId }) => {
  const { timeZone } = useSession();
  const now = toMs(useNow());
  const [day] = localDays(localDate(now, timeZone), 1, timeZone);
  const { data } = useCalendar(providerId, startOfWeek(day.date));
  const free = useAvailabilityEdit(providerId, 'free-today', 'Free for the rest of today');
  const calendar = calendarWithin(inMilliseconds(data ?? {}), day);
  const { note, tone } = standingNote(calendar, now);

  return (
    <Card
      title={providerId && data ? `${data.name}, today` : 'Today'}
      emoji="☀️"
      aside={data && <Tag label={note} tone={tone} />}
    >
      <Stack gap="xs">
        <DayStrip {...{ calendar, day, now }} />
        <Text variant="small" muted>
          {[...describeDay(calendar, day, timeZone), `Times in ${formatZone(now, timeZone)}`].join(
            ' · ',
          )}
        </Text>
      </Stack>
      <Button tone="success" label="Free today" write={free} onPress={() => free.run()} />
      <Stack gap="xs">
        <Text variant="label" aria-hidden>
          Busy for the next
        </Text>
        <Row wrap>
          {BUSY_HOURS.map((hours) => (
            <BusyButton key={hours} {...{ providerId, hours }} />
          ))}
        </Row>
      </Stack>
    </Card>
  );
};

export default TodayCard;
