// The top of a job's screen: title, status, time and tags. Children go under them.
import { minutesBetween } from '#domain/time/instants.js';
import { formatDuration, formatSpan } from '#domain/time/format.js';
import { workOf } from '../../utils/jobWords';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import JobTags from './JobTags';

const lengthOf = ({ start, end }) =>
  formatDuration(minutesBetween(start, end)).replaceAll(' ', '\u00a0');

const JobHeading = ({ job, timeZone, status = job.status, children }) => (
  <Card role="group" aria-label={job.title ?? job.reference}>
    <Stack gap="xs">
      <Row spread wrap align="flex-start">
        <Text variant="title" heading={2}>
          {job.title ?? job.reference}
        </Text>
        <Pill status={status} />
      </Row>
      <Text variant="strong">{formatSpan(job, timeZone)}</Text>
      {job.title && (
        <Text variant="small" muted>
          {[job.reference, workOf(job), lengthOf(job)].join(' · ')}
        </Text>
      )}
      <JobTags job={job} />
    </Stack>
    {children}
  </Card>
);

export default JobHeading;
