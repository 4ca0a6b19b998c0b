// Today's jobs, grouped by status.
import { useNavigation } from '@react-navigation/native';
import { STATUSES } from '#domain/assignments/states.js';
import { groupBy } from '#domain/records.js';
import { formatDay, formatHours } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Loaded from '../../../components/common/Loaded';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useAssignments } from '../../../hooks/useAssignments';
import { useSession } from '../../../hooks/useSession';

const SHOWN_PER_STATUS = 4;

const TodayCard = ({ today, counts }) => {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const jobs = useAssignments({ from: today, to: today, limit: 100 });
  const byStatus = groupBy(jobs.items, 'status');

  const group = (status) => {
    const shown = byStatus.get(status)?.slice(0, SHOWN_PER_STATUS) ?? [];
    const more = (counts?.[status] ?? 0) - shown.length;
    return (
      <Stack key={status} gap="xs">
        <Row>
          <Pill status={status} />
        </Row>
        {shown.map((job) => (
          <ListRow
            key={job.id}
            flat
            title={job.title}
            lines={[[formatHours(job, timeZone), job.providerName ?? job.clientName].join(' · ')]}
            onPress={() => navigation.navigate('Assignment', { id: job.id })}
          />
        ))}
        {more > 0 && (
          <Button
            small
            variant="plain"
            label={`${more} more`}
            onPress={() => navigation.navigate('Assignments', { period: 'today', status })}
          />
        )}
      </Stack>
    );
  };

  return (
    <Card title={`Today, ${formatDay(today)}`} emoji="📅">
      <Loaded query={jobs}>
        {() =>
          jobs.items.length ? (
            STATUSES.filter((status) => byStatus.has(status) || counts?.[status]).map(group)
          ) : (
            <Text muted>No jobs today.</Text>
          )
        }
      </Loaded>
    </Card>
  );
};

export default TodayCard;
