// Arithmetic on half-open ranges `{start, end}`.

export const overlaps = (a, b) => a.start < b.end && b.start < a.end;

/** Sorts ranges, and joins those that overlap or touch. */
export const mergeRanges = (ranges) => {
  const merged = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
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
