// A plan's figures in words.
import { addDays } from '#domain/time/calendar.js';
import { formatDay, formatDuration } from '#domain/time/format.js';
import { countOf, joinWords } from '#domain/words.js';

export const periodWords = ({ from, days }) =>
  days === 1 ? formatDay(from) : `${formatDay(from)} – ${formatDay(addDays(from, days - 1))}`;

export const ceilingWords = ({ open, filled, atMostMore }, goal) => {
  if (filled.jobs === open.jobs) return 'Every open job is filled.';
  if (!atMostMore) return `No plan could fill more ${goal}.`;
  return goal === 'hours'
    ? `At most ${formatDuration(atMostMore)} more work was possible.`
    : `At most ${countOf(atMostMore, 'more job was', 'more jobs were')} possible.`;
};

const travelPerJob = ({ travelMinutes, jobs }) => travelMinutes / jobs;

const moreOrLess = (difference, words, less = 'less') =>
  difference ? words(Math.abs(difference), difference > 0 ? 'more' : less) : null;

export const gainWords = ({ filled, oneAtATime }) => {
  const ratio = travelPerJob(filled) / travelPerJob(oneAtATime);
  const percent = Number.isFinite(ratio) ? Math.round(100 * (ratio - 1)) : 0;
  const differences = [
    moreOrLess(
      filled.jobs - oneAtATime.jobs,
      (count, way) => countOf(count, `${way} job`),
      'fewer',
    ),
    moreOrLess(
      filled.minutes - oneAtATime.minutes,
      (time, way) => `${formatDuration(time)} ${way} work`,
    ),
    moreOrLess(percent, (share, way) => `${share}% ${way} travel per job`),
  ].filter(Boolean);
  return differences.length ? joinWords(differences) : 'The same work and travel';
};
