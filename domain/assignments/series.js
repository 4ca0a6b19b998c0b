// Turns one booking into its assignments: one for each date and seat.
import { fieldProblem } from '../problems.js';
import { pick } from '../records.js';
import {
  addDays,
  datesBetween,
  daysBetween,
  localDate,
  localInstant,
  localTime,
  SKIPPED_TIME_MESSAGE,
  weekdayOf,
} from '../time/calendar.js';
import { formatDate } from '../time/format.js';
import { changesTime } from './changes.js';

export const MAX_SERIES_DATES = 200;
const MAX_SERIES_DAYS = 366;
const MAX_BOOKING_ASSIGNMENTS = 600;

/** What may differ between the seats of a team. */
export const SEAT_FIELDS = [
  'seatLabel',
  'serviceType',
  'languagePair',
  'requiredCredentialType',
  'requiredCredentials',
  'billRate',
  'payRate',
];

const inOrder = (times, date) => {
  if (times.end <= times.start)
    throw fieldProblem({ end: `${formatDate(date)}: End must be after start` });
  return times;
};

/** The same local clock times on another date, so a class stays at 10:00 across a clock change. */
export const timesOnDate = ({ start, end }, date, timeZone) => {
  const nights = daysBetween(localDate(start, timeZone), localDate(end, timeZone));
  const times = {
    start: localInstant(date, localTime(start, timeZone), timeZone),
    end: localInstant(addDays(date, nights), localTime(end, timeZone), timeZone),
  };
  const skipped = ['start', 'end'].find((field) => !times[field]);
  if (skipped) throw fieldProblem({ [skipped]: `${formatDate(date)}: ${SKIPPED_TIME_MESSAGE}` });
  return inOrder(times, date);
};

/** A due date keeps its distance from the job's day. */
const dueDateMoved = ({ dueOn }, fromDate, toDate) =>
  dueOn && { dueOn: addDays(dueOn, daysBetween(fromDate, toDate)) };

/** What the `changes` to `edited` mean for another seat or date. A time that was not changed stays its own. */
export const carriedOver = (other, edited, changes, timeZone) => {
  const dayOf = ({ start }) => localDate(start, timeZone);
  const carried = Object.entries(changes).filter(
    ([name]) => other.seat === edited.seat || !SEAT_FIELDS.includes(name),
  );
  const shared = {
    ...Object.fromEntries(carried),
    ...dueDateMoved(changes, dayOf(edited), dayOf(other)),
  };
  if (!changesTime(changes)) return shared;
  const times = pick({ ...edited, ...changes }, ['start', 'end']);
  const date = addDays(dayOf(other), daysBetween(dayOf(edited), dayOf(times)));
  const theirs = date === dayOf(times) ? times : timesOnDate(times, date, timeZone);
  const moved = pick(theirs, Object.keys(changes));
  inOrder({ ...other, ...moved }, date);
  return { ...shared, ...moved };
};

export const seriesDates = (firstDate, { weekdays, until, skipDates }) => {
  const refuse = (message) => fieldProblem({ 'repeat.until': message });
  if (daysBetween(firstDate, until) > MAX_SERIES_DAYS)
    throw refuse(`A series can run for at most ${MAX_SERIES_DAYS} days`);
  const dates = datesBetween(firstDate, until).filter(
    (date) => weekdays.includes(weekdayOf(date)) && !skipDates.includes(date),
  );
  if (!dates.length) throw refuse('None of the chosen days falls between the start and this date');
  if (dates.length > MAX_SERIES_DATES)
    throw refuse(`A series can have at most ${MAX_SERIES_DATES} dates`);
  return dates;
};

export const expandBooking = ({ extraSeats = [], repeat, ...job }, timeZone, newId) => {
  const firstDate = localDate(job.start, timeZone);
  const occurrences = repeat
    ? seriesDates(firstDate, repeat).map((date) => ({
        ...timesOnDate(job, date, timeZone),
        ...dueDateMoved(job, firstDate, date),
      }))
    : [{}];
  const seats = [{}, ...extraSeats.map((seat) => ({ seatLabel: null, ...seat }))];
  if (occurrences.length * seats.length > MAX_BOOKING_ASSIGNMENTS) {
    throw fieldProblem({
      'repeat.until': `Dates times seats can be at most ${MAX_BOOKING_ASSIGNMENTS}`,
    });
  }
  const seriesId = repeat ? newId() : null;
  return occurrences.flatMap((times) => {
    const teamId = seats.length > 1 ? newId() : null;
    return seats.map((seat, index) => ({
      ...job,
      ...times,
      ...seat,
      seriesId,
      teamId,
      seat: index + 1,
    }));
  });
};
