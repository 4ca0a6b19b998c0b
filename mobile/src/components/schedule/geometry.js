// Where things sit on the timeline.

export const labelWidthIn = (rowWidth) => Math.min(216, Math.round(rowWidth / 5));

export const BLOCK_HEIGHT = 44;
export const BLOCK_GAP = 4;
/** Hours and days have fixed widths, which leave their text only this much room to grow. */
export const GRID_TEXT_GROWTH = 1.3;

/** The style that places `range` along a box that stands for `span`. */
export const placeWithin = (span, range) => {
  const share = (ms) =>
    (100 * (Math.min(Math.max(ms, span.start), span.end) - span.start)) / (span.end - span.start);
  const left = share(range.start);
  return { position: 'absolute', left: `${left}%`, width: `${share(range.end) - left}%` };
};
