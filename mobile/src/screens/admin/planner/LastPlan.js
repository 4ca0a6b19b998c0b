// What became of the last plan: sent, with whatever was skipped; failed; or with nothing to fill.
import { useNavigation } from '@react-navigation/native';
import { countOf } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Notice from '../../../components/common/Notice';
import { periodWords } from '../../../components/planner/planWords';
import { useDiscardPlan } from '../../../hooks/usePlan';

const noticeOf = ({ status, request, outcome }) => {
  const period = periodWords(request);
  if (status === 'failed')
    return {
      tone: 'danger',
      title: 'The plan could not be finished',
      message: 'Nothing was changed. Make it again.',
    };
  if (status === 'ready')
    return { title: 'Nothing to plan', message: `No job is open and still to start on ${period}.` };
  return {
    tone: outcome.skipped.length ? 'warning' : 'success',
    title: `${countOf(outcome.sent, 'offer')} sent`,
    message: `For ${period}. A job that is declined or not answered opens again.`,
  };
};

const LastPlan = ({ plan }) => {
  const navigation = useNavigation();
  const dismiss = useDiscardPlan(plan.id);
  const skipped = plan.outcome?.skipped ?? [];
  return (
    <>
      <Notice alert {...noticeOf(plan)}>
        <Button variant="plain" label="Dismiss" write={dismiss} onPress={() => dismiss.run()} />
      </Notice>
      {skipped.length > 0 && (
        <Card title={`Skipped, because things changed (${skipped.length})`}>
          {skipped.map(({ assignmentId: id, reference, title, reason }) => (
            <ListRow
              flat
              key={id}
              title={`${reference} ${title}`}
              lines={[reason]}
              onPress={() => navigation.navigate('Assignment', { id })}
            />
          ))}
        </Card>
      )}
    </>
  );
};

export default LastPlan;
