// Who did what to a job, and when.
import { formatInstant } from '#domain/time/format.js';
import Card from '../../../components/common/Card';
import Loaded from '../../../components/common/Loaded';
import ShowMore from '../../../components/common/ShowMore';
import Timeline from '../../../components/common/Timeline';
import { useJobHistory } from '../../../hooks/useAssignments';
import { useSession } from '../../../hooks/useSession';
import { historySentence } from '../../../utils/historyWords';

const JobHistoryCard = ({ job }) => {
  const { timeZone } = useSession();
  const history = useJobHistory(job.id);
  const events = history.items.map((entry) => ({
    id: entry.id,
    title: historySentence(entry, timeZone),
    line: `${entry.actorId ? entry.actorName || 'An admin' : 'Automatic'} · ${formatInstant(entry.at, timeZone)}`,
  }));
  return (
    <Card title="History" emoji="🕘">
      <Loaded query={history}>{() => <Timeline events={events} />}</Loaded>
      <ShowMore list={history} />
    </Card>
  );
};

export default JobHistoryCard;
