// The admin's home: what needs attention, today's work, and figures that open their lists.
import { useQueryClient } from '@tanstack/react-query';
import Button from '../../../components/common/Button';
import Page from '../../../components/common/Page';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Tile from '../../../components/common/Tile';
import { useAssignmentCounts } from '../../../hooks/useAssignments';
import { useToday } from '../../../hooks/useNow';
import { labelOf } from '../../../utils/options';
import { toneOfStatus } from '../../../utils/theme';
import { useWide } from '../../../utils/useWide';
import Slot from '../../common/Slot';
import AttentionCard from './AttentionCard';
import FirstSteps from './FirstSteps';
import TodayCard from './TodayCard';

const STATUS_EMOJI = {
  open: '📭',
  offered: '📨',
  accepted: '🤝',
  in_progress: '⏱️',
  completed: '✅',
};

const DashboardScreen = ({ navigation }) => {
  const client = useQueryClient();
  const wide = useWide();
  const today = useToday();
  const counts = useAssignmentCounts({ from: today, to: today }).data;
  const isNew = counts?.agencyHasAssignments === false;

  const first = (
    <>
      {isNew ? <FirstSteps /> : <AttentionCard />}
      <Slot name="dashboardAlerts" />
    </>
  );
  const tiles = (
    <Row wrap align="stretch">
      {Object.entries(STATUS_EMOJI).map(([status, emoji]) => (
        <Tile
          key={status}
          emoji={emoji}
          label={`${labelOf(status)} today`}
          tone={toneOfStatus(status)}
          count={counts?.byStatus[status]}
          onPress={() => navigation.navigate('Assignments', { period: 'today', status })}
        />
      ))}
      <Slot name="dashboardTiles" />
    </Row>
  );
  const jobs = !isNew && <TodayCard today={today} counts={counts?.byStatus} />;

  return (
    <Page onRefresh={() => client.invalidateQueries()}>
      {!isNew && (
        <Row wrap>
          <Button
            grow={!wide}
            emoji="＋"
            label="New assignment"
            onPress={() => navigation.navigate('AssignmentEditor')}
          />
          <Slot name="dashboardActions" />
        </Row>
      )}
      {wide ? (
        <Row gap="md" align="flex-start">
          <Stack grow>{first}</Stack>
          <Stack grow>
            {tiles}
            {jobs}
          </Stack>
        </Row>
      ) : (
        <>
          {first}
          {tiles}
          {jobs}
        </>
      )}
    </Page>
  );
};

export default DashboardScreen;
