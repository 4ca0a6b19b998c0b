import { lastLocalDay, localDays, localInstant, startOfDay, weekAround } from './calendar.js';
import { formatInstant, formatSpan } from './format.js';
import { HOUR_MS, rangeOf } from './instants.js';
import { lengthWithin } from './ranges.js';

const ZONE = 'America/New_York';

test('a local time keeps its place on the clock when the clocks change', () => {
  expect(localInstant('2027-03-09', '10:00', ZONE)).toBe('2027-03-09T15:00:00.000Z');
  expect(localInstant('2027-03-16', '10:00', ZONE)).toBe('2027-03-16T14:00:00.000Z');
});

test('a skipped time has no instant', () => {
  expect(localInstant('2027-03-14', '02:30', ZONE)).toBeNull();
});

test('a repeated time means the first, and each pass shows its own abbreviation', () => {
  const start = localInstant('2027-11-07', '01:30', ZONE);
  expect(start).toBe('2027-11-07T05:30:00.000Z');
  expect(formatSpan({ start, end: '2027-11-07T06:30:00.000Z' }, ZONE)).toBe(
    'Sun 7 Nov, 01:30 EDT – Sun 7 Nov, 01:30 EST',
  );
});

test('times are shown in the agency zone', () => {
  expect(formatInstant('2027-01-12T14:00:00.000Z', ZONE)).toBe('Tue 12 Jan, 09:00 EST');
});

test('an overnight job is split between its days', () => {
  const job = rangeOf({
    start: localInstant('2027-01-11', '22:00', ZONE),
    end: localInstant('2027-01-12', '06:00', ZONE),
  });
  const hours = localDays('2027-01-11', 2, ZONE).map((day) => lengthWithin([job], day) / HOUR_MS);
  expect(hours).toEqual([2, 6]);
});

test.each([
  [ZONE, '2027-03-14', 23],
  [ZONE, '2027-11-07', 25],
  ['Australia/Lord_Howe', '2027-10-03', 23.5],
  ['America/Santiago', '2027-09-05', 23],
])('in %s, %s has %d hours', (zone, date, hours) => {
  const [{ start, end }] = localDays(date, 1, zone);
  expect((end - start) / HOUR_MS).toBe(hours);
});

test('a day whose midnight is skipped begins at the jump', () => {
  expect(startOfDay('2027-09-05', 'America/Santiago')).toBe('2027-09-05T04:00:00.000Z');
});

test('weeks and last days are the agency’s', () => {
  expect(weekAround('2027-01-17T03:00:00.000Z', ZONE).start).toBe('2027-01-10T05:00:00.000Z');
  expect(lastLocalDay({ end: '2027-01-13T05:00:00.000Z' }, ZONE)).toBe('2027-01-12');
});
