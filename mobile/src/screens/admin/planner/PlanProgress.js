// A plan that is being made or sent.
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Page from '../../../components/common/Page';
import Text from '../../../components/common/Text';
import { periodWords } from '../../../components/planner/planWords';
import ProgressBar from '../../../components/planner/ProgressBar';
import { useDiscardPlan } from '../../../hooks/usePlan';

const PlanProgress = ({ plan: { id, status, progress, request } }) => {
  const cancel = useDiscardPlan(id);
  const title = status === 'running' ? `Planning ${periodWords(request)}` : 'Sending the offers';
  return (
    <Page width="form">
      <Card title={title}>
        <ProgressBar label={title} share={progress} />
        <Text muted>You can leave this screen; the work goes on.</Text>
        {status === 'running' && (
          <Button
            label="Cancel"
            tone="neutral"
            variant="outline"
            write={cancel}
            onPress={() => cancel.run()}
          />
        )}
      </Card>
    </Page>
  );
};

export default PlanProgress;
