import { compassWord, formatMeters } from './distance.js';
import { arrivalOutlook, followRoute, hasStrayed } from './progress.js';

const DEGREES_PER_METER = 1 / 111_195;
/** Metres east and north of a point on the equator. */
const at = (east, north) => ({ lat: north * DEGREES_PER_METER, lng: east * DEGREES_PER_METER });

// Out along one side of a divided road at speed, across, and slowly back along the other.
const progressAt = followRoute({
  polyline: [at(0, 0), at(500, 0), at(500, 0), at(1000, 0), at(1000, 20), at(0, 20)],
  steps: [
    { startIndex: 0, durationSeconds: 50 },
    { startIndex: 3, durationSeconds: 10 },
    { startIndex: 4, durationSeconds: 200 },
    { startIndex: 5, durationSeconds: 0 },
  ],
});

test('distance and time left follow the line and the speed of each step', () => {
  const progress = progressAt(at(400, -10), 300);
  expect(progress).toMatchObject({ stepIndex: 0, arrived: false });
  expect(progress.metersOff).toBeCloseTo(10, 1);
  expect(progress.metersToNextStep).toBeCloseTo(600, 1);
  expect(progress.metersLeft).toBeCloseTo(1620, 1);
  expect(progress.secondsLeft).toBeCloseTo(240, 1);
});

test('where the route passes itself, the traveller stays on the pass that they were on', () => {
  expect(progressAt(at(5, 14), 0)).toMatchObject({ stepIndex: 0, arrived: false });
  expect(progressAt(at(400, 6), 1550).stepIndex).toBe(2);
  expect(progressAt(at(5, 6), 1950)).toMatchObject({ stepIndex: 3, arrived: true });
});

test('being level with the end is not arriving', () => {
  expect(progressAt(at(0, 400), 2000)).toMatchObject({ stepIndex: 2, arrived: false });
});

test.each([
  ['49 m off', at(400, -49), false],
  ['51 m off', at(400, -51), true],
  ['80 m off by a fix good to 200 m', { ...at(400, -80), accuracy: 200 }, false],
])('%s', (_case, position, strayed) => {
  expect(hasStrayed(progressAt(position, 400), position, at(0, 0))).toBe(strayed);
});

test('standing where the route was asked for never asks again', () => {
  expect(hasStrayed({ metersOff: 300 }, at(10, 0), at(0, 0))).toBe(false);
});

test('arrival is set against the start', () => {
  const outlook = (seconds) =>
    arrivalOutlook(seconds, '2027-01-13T14:00:00.000Z', '2027-01-13T13:30:00.000Z');
  expect(outlook(600)).toMatchObject({ late: false, words: '20 min before the start' });
  expect(outlook(1810)).toMatchObject({ late: false, words: 'just at the start' });
  expect(outlook(2400)).toMatchObject({ late: true, words: '10 min after the start' });
  const daysEarly = arrivalOutlook(600, '2027-01-18T14:00:00.000Z', '2027-01-13T13:30:00.000Z');
  expect(daysEarly).toMatchObject({ late: false, words: '' });
});

test('directions and distances read as people say them', () => {
  const words = [at(-1, 100), at(100, 100), at(-100, 0)].map((to) => compassWord(at(0, 0), to));
  expect(words).toEqual(['north', 'north-east', 'west']);
  expect([84, 997, 3240, 12_400].map(formatMeters)).toEqual(['80 m', '1.0 km', '3.2 km', '12 km']);
});
