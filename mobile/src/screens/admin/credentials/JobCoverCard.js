// The credentials behind a booked job, or those that were kept as proof when it was completed.
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import { useJobCover } from '../../../hooks/useCompliance';
import ProofLine from './ProofLine';

const Cover = ({ job }) => {
  const navigation = useNavigation();
  const cover = useJobCover(job.id).data;
  if (!cover?.lines.length) return null;
  const profile = (
    <Button
      variant="plain"
      label="All their credentials"
      onPress={() => navigation.navigate('Provider', { id: job.providerId })}
    />
  );
  return (
    <Card
      emoji="🪪"
      title={cover.kept ? 'Credentials on the day' : 'Credentials'}
      aside={!cover.kept && profile}
    >
      {cover.lines.map((line, index) => (
        <ProofLine key={index} line={line} />
      ))}
    </Card>
  );
};

const JobCoverCard = ({ job }) => Boolean(job.providerId) && <Cover job={job} />;

export default JobCoverCard;
