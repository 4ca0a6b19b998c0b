// What a plan fills, and how good that is. `edited` says that the figures are behind the edits.
import { formatDuration } from '#domain/time/format.js';
import { countOf } from '#domain/words.js';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { ceilingWords, gainWords, periodWords } from './planWords';
import ProgressBar from './ProgressBar';

const Figure = ({ label, children }) => (
  <Stack gap="xs">
    <Text variant="caption" muted>
      {label}
    </Text>
    <Text>{children}</Text>
  </Stack>
);

const PlanFigures = ({ request, figures, edited }) => {
  const { open, filled } = figures;
  return (
    <Card title={periodWords(request)}>
      <Text variant="display" role="status">
        {filled.jobs} of {countOf(open.jobs, 'job')} filled
      </Text>
      <ProgressBar label="Jobs filled" share={open.jobs ? filled.jobs / open.jobs : 0} />
      <Text variant="label" tone={figures.atMostMore ? undefined : 'success'}>
        {ceilingWords(figures, request.goal)}
      </Text>
      <Row wrap gap="lg" align="flex-start">
        <Figure label="Work">
          {formatDuration(filled.minutes)} of {formatDuration(open.minutes)}
        </Figure>
        <Figure label="Added travel">{formatDuration(filled.travelMinutes)}</Figure>
      </Row>
      <Figure label="Against one job at a time">{gainWords(figures)}</Figure>
      {edited && (
        <Notice message="Plan again to use the time that you freed, and to update these figures." />
      )}
    </Card>
  );
};

export default PlanFigures;
