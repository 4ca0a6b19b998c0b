// A calendar, as the server sends it, cut into days and put into words.
import { boundaryMs, localTime } from '../time/calendar.js';
import { HOUR_MS, MINUTE_MS, rangeOf } from '../time/instants.js';
import { clipRanges, lengthWithin, overlaps } from '../time/ranges.js';

const USUAL_HOURS = ['07:00', '20:00'];

const isOffer = ({ status }) => status === 'offered';

/** The same calendar with its times in milliseconds. Each of its lists may be left out. */
export const inMilliseconds = ({
  available = [],
  unavailable = [],
  elsewhere = [],
  jobs = [],
}) => ({
  available: available.map(rangeOf),
  unavailable: unavailable.map(rangeOf),
  elsewhere: elsewhere.map(rangeOf),
  jobs: jobs.map((job) => ({ ...rangeOf(job), job })),
});

/** The part of a calendar that touches `span`. Jobs keep their whole length. */
export const calendarWithin = ({ available, unavailable, elsewhere, jobs }, span) => ({
  available: clipRanges(available, span),
  unavailable: clipRanges(unavailable, span),
  elsewhere: clipRanges(elsewhere, span),
  jobs: jobs.filter((job) => overlaps(job, span)),
});

/** What takes up the provider's time, as `standingDuring` reads it. */
export const bookingsOf = ({ jobs, elsewhere }) => [
  ...jobs
    .filter(({ job }) => !isOffer(job))
    .map(({ job, ...range }) => ({ ...range, id: job.id, completed: job.status === 'completed' })),
  ...elsewhere,
];

export const bookedMinutes = ({ jobs }, day) =>
  lengthWithin(
    jobs.filter(({ job }) => !isOffer(job)),
    day,
  ) / MINUTE_MS;

/** "09:00–12:00, 13:00–17:00" or "all day", for ranges within `day`. */
export const describeRanges = (ranges, day, timeZone) =>
  ranges
    .map(({ start, end }) =>
      start === day.start && end === day.end
        ? 'all day'
        : `${localTime(start, timeZone)}–${end === day.end ? '24:00' : localTime(end, timeZone)}`,
    )
    .join(', ');

/** A phrase for each kind of time that a day's calendar has. */
export const describeDay = ({ available, unavailable, elsewhere }, day, timeZone) =>
  [
    ['Available', available],
    ['Off', unavailable],
    ['Busy elsewhere', elsewhere],
  ]
    .filter(([, ranges]) => ranges.length)
    .map(([kind, ranges]) => `${kind} ${describeRanges(ranges, day, timeZone)}`);

/** The hours of `day` worth drawing: the usual ones, widened to whole hours around `ranges`. */
export const hoursAround = (day, ranges, timeZone) => {
  let [start, end] = USUAL_HOURS.map((time) => boundaryMs(day.date, time, timeZone));
  for (const range of clipRanges(ranges, day)) {
    while (range.start < start) start -= HOUR_MS;
    while (range.end > end) end += HOUR_MS;
  }
  return { ...day, start: Math.max(start, day.start), end: Math.min(end, day.end) };
};
