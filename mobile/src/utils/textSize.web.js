// A browser's font size setting reaches only what is measured in rem.
const USUAL_REM = 16;

export const roomFor = (length) => `${length / USUAL_REM}rem`;

export const fontSizeOf = (size, most) =>
  most ? `min(${roomFor(size)}, ${size * most}px)` : roomFor(size);
