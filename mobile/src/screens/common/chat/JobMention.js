// The job that a message is about, live, and only as much of it as the reader may see.
import { useNavigation } from '@react-navigation/native';
import { formatSpan } from '#domain/time/format.js';
import ListRow from '../../../components/common/ListRow';
import Pill from '../../../components/common/Pill';
import Tag from '../../../components/common/Tag';
import { useAssignment } from '../../../hooks/useAssignments';
import { useSession } from '../../../hooks/useSession';

const JobMention = ({ id }) => {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const { data: job, error } = useAssignment(id);
  if (error?.status === 404)
    return <Tag emoji="🔒" label="A job that has not been offered to you" />;
  if (!job) return <Tag emoji="📋" label="About a job" />;
  return (
    <ListRow
      title={job.title ?? job.reference}
      lines={[formatSpan(job, timeZone), job.title && `${job.reference} · ${job.clientName}`]}
      aside={<Pill status={job.view === 'stub' ? job.offer.status : job.status} />}
      onPress={() => navigation.navigate('Assignment', { id })}
    />
  );
};

export default JobMention;
