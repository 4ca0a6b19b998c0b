// A provider's week of jobs and availability: their own, or that of `provider` on a profile.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { bookedMinutes, calendarWithin, inMilliseconds } from '#domain/schedule/days.js';
import { localDate, localDays, startOfWeek } from '#domain/time/calendar.js';
import { formatDay, formatDuration } from '#domain/time/format.js';
import { toMs } from '#domain/time/instants.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Loaded from '../../../components/common/Loaded';
import Tag from '../../../components/common/Tag';
import DayAgenda from '../../../components/schedule/DayAgenda';
import PeriodStepper from '../../../components/schedule/PeriodStepper';
import { useCalendar } from '../../../hooks/useAvailability';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import theme from '../../../utils/theme';

const CalendarCard = ({ provider }) => {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const now = toMs(useNow());
  const today = localDate(now, timeZone);
  const [date, setDate] = useState(null);
  const from = startOfWeek(date ?? today);
  const query = useCalendar(provider?.id, from);

  const agendaOf = (week, day) => {
    const calendar = calendarWithin(week, day);
    const minutes = bookedMinutes(calendar, day);
    return (
      <DayAgenda
        key={day.date}
        {...{ calendar, day, now, timeZone }}
        title={`${day.date === today ? 'Today, ' : ''}${formatDay(day.date)}`}
        aside={minutes > 0 && <Tag tone="info" label={`${formatDuration(minutes)} booked`} />}
        onOpenJob={({ id }) => navigation.navigate('Assignment', { id })}
        style={styles.day}
      />
    );
  };

  return (
    <Card
      title="Calendar"
      emoji="🗓️"
      aside={
        <Button
          small
          variant="outline"
          label="Edit availability"
          onPress={() => navigation.navigate('Availability', provider && { id: provider.id })}
        />
      }
    >
      <PeriodStepper {...{ from, today }} days={7} onChange={setDate} />
      <Loaded query={query}>
        {(data) => localDays(from, 7, timeZone).map((day) => agendaOf(inMilliseconds(data), day))}
      </Loaded>
    </Card>
  );
};

const styles = StyleSheet.create({
  day: { paddingTop: theme.space.sm, borderTopWidth: 1, borderColor: theme.colors.divider },
});

export default CalendarCard;
