// What is out of the ordinary about a job.
import { isOnSite, MODE_LABELS } from '#domain/assignments/kinds.js';
import { seatOf, teamFill } from '../../utils/jobWords';
import Row from '../common/Row';
import Tag from '../common/Tag';

const tagsOf = (job) =>
  [
    job.atRiskReason && { label: 'At risk', tone: 'danger' },
    job.duringTimeOff && { label: 'During time off', tone: 'warning' },
    job.urgent && { label: 'Urgent', tone: 'danger' },
    job.awaitingAcknowledgement && { label: 'Change not acknowledged', tone: 'warning' },
    job.correctionRequest && { label: 'Correction requested', tone: 'warning' },
    job.noShow && { label: 'No-show', tone: 'warning' },
    job.autoOffer && { label: 'Auto-offer', tone: 'info' },
    job.mode && !isOnSite(job) && { label: MODE_LABELS[job.mode], tone: 'info' },
    job.teamId && { label: seatOf(job) },
    job.team?.size > 1 && { label: teamFill(job.team) },
    job.seriesId && { label: 'Series' },
  ].filter(Boolean);

const JobTags = ({ job }) => {
  const tags = tagsOf(job);
  return (
    tags.length > 0 && (
      <Row wrap gap="xs">
        {tags.map((tag, index) => (
          <Tag key={index} {...tag} />
        ))}
      </Row>
    )
  );
};

export default JobTags;
