// The model reads the wall clock through Intl, minute by minute, so it shares no code with the rules.
import fc from 'fast-check';
import { addDays, weekdayOf } from '../time/calendar.js';
import { MINUTE_MS, toInstant } from '../time/instants.js';
import { busyFor, freeToday } from './edits.js';
import { availabilityFor, availabilityWithin } from './expand.js';

// Changes at 02:00, at midnight and of half an hour; and offsets far from UTC.
const CASES = [
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/London', '2027-03-28'],
  ['America/Santiago', '2027-09-05'],
  ['Atlantic/Azores', '2027-10-31'],
  ['America/Santiago', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Asia/Kathmandu', '2027-01-01'],
  ['Pacific/Kiritimati', '2027-01-01'],
];
const LENGTH = 3 * 24 * 60;

/** Each minute with the latest time that the clock has shown, so a repeated time means the first. */
const minutesAround = (date, timeZone) => {
  const clock = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  let wall = '';
  return Array.from({ length: LENGTH }, (_, index) => {
    const ms = Date.parse(addDays(date, -1)) + index * MINUTE_MS;
    const shown = clock.format(ms);
    if (shown > wall) wall = shown;
    const [day, time] = wall.split(' ');
    const eve = addDays(day, -1);
    return { ms, time, today: [day, weekdayOf(day)], yesterday: [eve, weekdayOf(eve)] };
  });
};

const fallsOn = (block, [date, weekday]) =>
  block.date ? block.date === date : block.weekday === weekday;

const includes = (block, { time, today, yesterday }) =>
  block.startTime < block.endTime
    ? fallsOn(block, today) && block.startTime <= time && time < block.endTime
    : (fallsOn(block, today) && block.startTime <= time) ||
      (fallsOn(block, yesterday) && time < block.endTime);

const modelOf = (blocks, minutes) =>
  minutes.map((minute) => {
    const here = blocks.filter((block) => includes(block, minute));
    const deciding = here.some(({ date }) => date) ? here.filter(({ date }) => date) : here;
    if (!deciding.length) return 'unstated';
    return deciding.some(({ kind }) => kind === 'unavailable') ? 'unavailable' : 'covered';
  });

const verdictOf = (states) => {
  if (states.includes('unavailable')) return 'unavailable';
  return states.includes('unstated') ? 'unstated' : 'covered';
};

const clockTime = (latest) =>
  fc.nat(latest).map((step) => toInstant(step * 15 * MINUTE_MS).slice(11, 16));
const time = fc.oneof(clockTime(95), clockTime(14));

const blocksAround = (date) =>
  fc.array(
    fc
      .tuple(
        fc.integer({ min: -2, max: 1 }),
        fc.boolean(),
        time,
        time,
        fc.constantFrom('available', 'unavailable'),
      )
      .map(([offset, dated, startTime, endTime, kind]) => {
        const day = addDays(date, offset);
        return {
          ...(dated ? { date: day } : { weekday: weekdayOf(day) }),
          startTime,
          endTime,
          kind,
        };
      }),
    { maxLength: 10, size: 'max' },
  );

const applied = (blocks, { add, remove = [] }) => [
  ...blocks.filter((block) => !remove.includes(block)),
  ...add,
];
const holds = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: 20271107, numRuns });

describe.each(CASES)('in %s around %s', (timeZone, date) => {
  const minutes = minutesAround(date, timeZone);
  const rangeAt = (first, length) => ({
    start: minutes[first].ms,
    end: minutes[first].ms + length * MINUTE_MS,
  });
  // A start in the day and a half around the change.
  const moment = fc.integer({ min: 6 * 60, max: 42 * 60 });
  const jobs = fc.array(fc.tuple(moment, fc.integer({ min: 1, max: 600 })), {
    minLength: 10,
    maxLength: 10,
  });

  test('blocks expand to the minutes of the model, and jobs get its verdicts', () =>
    holds(40, blocksAround(date), jobs, (blocks, spans) => {
      const model = modelOf(blocks, minutes);
      const expanded = availabilityWithin(rangeAt(0, LENGTH), timeZone)(blocks);
      expect(
        model.findIndex((state, at) => state !== availabilityFor(expanded, rangeAt(at, 1))),
      ).toBe(-1);
      for (const [first, length] of spans) {
        const job = rangeAt(first, length);
        expect(availabilityFor(availabilityWithin(job, timeZone)(blocks), job)).toBe(
          verdictOf(model.slice(first, first + length)),
        );
      }
    }));

  test('"free today" frees the rest of the day and changes no other minute', () =>
    holds(10, blocksAround(date), moment, (blocks, now) => {
      const edit = freeToday(blocks, toInstant(minutes[now].ms), timeZone);
      const before = modelOf(blocks, minutes);
      const isLaterToday = (at) => minutes[at].today[0] === minutes[now].today[0];
      const after = modelOf(applied(blocks, edit), minutes);
      expect(
        after.findIndex(
          (state, at) => at >= now && state !== (isLaterToday(at) ? 'covered' : before[at]),
        ),
      ).toBe(-1);
    }));

  test('"busy" takes the hours asked for, and at most the repeated hour more', () => {
    for (let now = 6 * 60; now < 42 * 60; now += 25) {
      const { add } = busyFor(1, toInstant(minutes[now].ms), timeZone);
      const states = modelOf(add, minutes.slice(now, now + 180));
      expect(new Set(states.slice(0, 60))).toEqual(new Set(['unavailable']));
      expect(states.slice(120)).not.toContain('unavailable');
    }
  });
});
