// Tells the second half of a double tap, which may land on a button that has only just appeared:
// Check out in place of Check in, or the next offer's Accept.
const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

let last;

/** Call it with every press. A key press has no place, and is never a second tap. */
export const isSecondTap = ({ pointerType, detail, pageX, pageY } = {}) => {
  // A mouse counts its clicks itself, at the speed that the person has set.
  if (pointerType === 'mouse') return detail > 1;
  const before = last;
  last = pageX ? { pageX, pageY, at: performance.now() } : undefined;
  return Boolean(
    before &&
    last &&
    last.at - before.at < WITHIN_MS &&
    Math.hypot(pageX - before.pageX, pageY - before.pageY) < WITHIN_POINTS,
  );
};
