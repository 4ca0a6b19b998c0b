// Arithmetic on half-open ranges `{start, end}`.

export const overlaps = (a, b) => a.start < b.end && b.start < a.end;

// Starting a sort costs more than all the rest, for the one range that most lists hold.
const sortedByStart = (ranges) =>
  ranges.length > 1 ? [...ranges].sort((a, b) => a.start - b.start) : ranges;

/** Sorts ranges, and joins those that overlap or touch. */
export const mergeRanges = (ranges) => {
  const merged = [];
  for (const { start, end } of sortedByStart(ranges)) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (start < end) merged.push({ start, end });
  }
  return merged;
};

const without = (range, cut) =>
  overlaps(range, cut)
    ? [
        { start: range.start, end: cut.start },
        { start: cut.end, end: range.end },
      ].filter(({ start, end }) => start < end)
    : [range];

export const subtractRanges = (ranges, cuts) =>
  cuts.reduce((left, cut) => left.flatMap((range) => without(range, cut)), ranges);

/** `ranges` must be merged. */
export const covers = (ranges, { start, end }) =>
  ranges.some((range) => range.start <= start && end <= range.end);

/** The parts of `ranges` that lie within `span`. */
export const clipRanges = (ranges, span) =>
  ranges
    .filter((range) => overlaps(range, span))
    .map(({ start, end }) => ({
      start: Math.max(start, span.start),
      end: Math.min(end, span.end),
    }));

export const lengthWithin = (ranges, span) =>
  clipRanges(ranges, span).reduce((total, { start, end }) => total + end - start, 0);

/** Gives each range the lowest `lane` in which it overlaps no other. Sorted by start. */
export const packIntoLanes = (ranges) => {
  const laneEnds = [];
  return sortedByStart(ranges).map((range) => {
    const free = laneEnds.findIndex((end) => end <= range.start);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = range.end;
    return { ...range, lane };
  });
};
