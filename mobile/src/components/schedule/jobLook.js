// How a job is told apart at a glance. Each status has a mark and a word as well as a colour.
import { formatSpan } from '#domain/time/format.js';
import { labelOf } from '../../utils/options';
import theme, { toneOfStatus } from '../../utils/theme';

const MARKS = {
  open: '○',
  offered: '◌',
  accepted: '✓',
  in_progress: '▶',
  completed: '■',
  proposed: '✦',
};
const TENTATIVE = ['open', 'offered', 'proposed'];

export const LEGEND_STATUSES = ['open', 'offered', 'accepted', 'in_progress', 'completed'];

export const troubleWith = ({ atRiskReason, duringTimeOff }) =>
  (atRiskReason && `At risk: ${atRiskReason}`) || (duringTimeOff ? 'During time off' : null);

export const lookOf = (job) => {
  const trouble = job.status !== 'completed' && troubleWith(job);
  const ownTone = job.status === 'proposed' ? 'admin' : toneOfStatus(job.status);
  const { solid, tint } = theme.tones[trouble ? 'danger' : ownTone];
  const filled = !TENTATIVE.includes(job.status) && job.status !== 'completed';
  return {
    mark: trouble ? '⚠' : MARKS[job.status],
    color: filled ? theme.colors.onSolid : solid,
    box: {
      backgroundColor: filled ? solid : tint,
      borderColor: solid,
      borderStyle: TENTATIVE.includes(job.status) && job.status !== 'open' ? 'dashed' : 'solid',
    },
  };
};

export const spokenJob = (job, timeZone) =>
  [
    job.title,
    formatSpan(job, timeZone),
    labelOf(job.status),
    job.urgent && 'Urgent',
    job.languagePair,
    job.clientName,
    job.note,
    troubleWith(job),
  ]
    .filter(Boolean)
    .join(', ');
