// A job in a list.
import { formatSpan } from '#domain/time/format.js';
import { emojiOfJob, workOf } from '../../utils/jobWords';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import JobTags from './JobTags';

const JobCard = ({ job, timeZone, ...props }) => (
  <ListRow
    emoji={emojiOfJob(job)}
    title={job.title ?? job.reference}
    aside={<Pill status={job.status} />}
    lines={[
      formatSpan(job, timeZone),
      job.title && `${job.clientName} · ${job.languagePair ?? workOf(job)}`,
      job.providerName,
    ]}
    {...props}
  >
    <JobTags job={job} />
  </ListRow>
);

export default JobCard;
