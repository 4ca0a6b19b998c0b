import fc from 'fast-check';
import {
  clipRanges,
  covers,
  lengthWithin,
  mergeRanges,
  overlaps,
  packIntoLanes,
  subtractRanges,
} from './ranges.js';

const holds = (...property) =>
  fc.assert(fc.property(...property), { seed: 20270314, numRuns: 300 });

const range = fc
  .tuple(fc.nat(60), fc.integer({ min: 1, max: 20 }))
  .map(([start, length]) => ({ start, end: start + length }));
const ranges = fc.array(range, { maxLength: 8 });

const MINUTES = [...Array(81).keys()];
const minutesOf = (list) =>
  MINUTES.filter((minute) => list.some(({ start, end }) => start <= minute && minute < end));
const shared = (list, others) =>
  minutesOf(list).filter((minute) => minutesOf(others).includes(minute));

describe('ranges, against a minute-by-minute model', () => {
  test('merging keeps the minutes, and leaves a gap between neighbours', () =>
    holds(ranges, (list) => {
      const merged = mergeRanges(list);
      expect(minutesOf(merged)).toEqual(minutesOf(list));
      expect(merged.slice(1).every(({ start }, index) => start > merged[index].end)).toBe(true);
    }));

  test('subtracting takes out exactly the cut minutes', () =>
    holds(ranges, ranges, (list, cuts) => {
      const cut = minutesOf(cuts);
      expect(minutesOf(subtractRanges(list, cuts))).toEqual(
        minutesOf(list).filter((minute) => !cut.includes(minute)),
      );
    }));

  test('overlap is one shared minute, and cover is all of them', () =>
    holds(ranges, range, (list, span) => {
      const common = shared([span], list);
      const merged = mergeRanges(list);
      expect(list.some((other) => overlaps(other, span))).toBe(common.length > 0);
      expect(covers(merged, span)).toBe(common.length === span.end - span.start);
      expect(minutesOf(clipRanges(list, span))).toEqual(common);
      expect(lengthWithin(merged, span)).toBe(common.length);
    }));

  test('lanes never overlap, and are no more than the busiest minute needs', () =>
    holds(ranges, (list) => {
      const packed = packIntoLanes(list);
      const lanesAt = MINUTES.map((minute) =>
        packed.filter(({ start, end }) => start <= minute && minute < end).map(({ lane }) => lane),
      );
      expect(lanesAt.every((lanes) => new Set(lanes).size === lanes.length)).toBe(true);
      expect(new Set(packed.map(({ lane }) => lane)).size).toBe(
        Math.max(...lanesAt.map((lanes) => lanes.length)),
      );
    }));
});
