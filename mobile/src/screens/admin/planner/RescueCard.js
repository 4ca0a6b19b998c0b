// On the Match sheet, when nobody is free: the moves that would free someone.
import { formatSpan } from '#domain/time/format.js';
import { countOf } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Notice from '../../../components/common/Notice';
import Text from '../../../components/common/Text';
import { useJobAction } from '../../../hooks/useAssignments';
import { useRescue } from '../../../hooks/usePlan';
import { useSession } from '../../../hooks/useSession';
import { confirm } from '../../../store/questionStore';

const moveWords = ({ reference, providerName, fromName }) =>
  fromName
    ? `${providerName} takes over ${reference} from ${fromName}`
    : `${providerName} takes this job`;

const RescueCard = ({ job }) => {
  const { timeZone } = useSession();
  const { needed, moves } = useRescue(job.id).data ?? {};
  const approve = useJobAction(job.id, 'rescue', { success: 'Moves made' });
  if (!needed) return null;
  if (!moves.length)
    return (
      <Notice
        tone="warning"
        message="Nobody suitable is free, and no moves of accepted jobs were found that would free someone."
      />
    );

  const ask = async () => {
    const message = `${moves.map(moveWords).join('. ')}. These are direct assignments, and everyone is told.`;
    if (await confirm({ title: 'Make these moves?', message, yes: 'Make the moves', tone: 'info' }))
      approve.run({ moves });
  };
  return (
    <Card emoji="🛟" title="Rescue">
      <Text>
        Nobody is free, but moving {countOf(moves.length - 1, 'accepted job')} frees{' '}
        {moves[0].providerName}.
      </Text>
      {moves.map((move) => (
        <ListRow
          flat
          key={move.assignmentId}
          title={moveWords(move)}
          lines={[
            `${move.title}, ${formatSpan(move, timeZone)}`,
            move.availability === 'unstated' && 'Has not said whether they are available',
          ]}
        />
      ))}
      <Button label="Approve the moves" write={approve} onPress={ask} />
    </Card>
  );
};

export default RescueCard;
