// Where things sit on the timeline.

export const labelWidthIn = (rowWidth) => Math.min(216, Math.round(rowWidth / 5));

export const BLOCK_HEIGHT = 44;
export const BLOCK_GAP = 4;

/** The style that places `range` along a box that stands for `span`. */
export const placeWithin = (span, range) => {
  const share = (ms) =>
    (100 * (Math.min(Math.max(ms, span.start), span.end) - span.start)) / (span.end - span.start);
  const left = share(range.start);
  return { position: 'absolute', left: `${left}%`, width: `${share(range.end) - left}%` };
};
