// A spreadsheet runs a cell that starts like a formula, and rewrites codes made of digits.
// An apostrophe in front keeps such a cell as text; an import takes it off again.

const NEGATIVE_NUMBER = /-\d+(\.\d+)?$/;
const FORMULA = /[\t\r]|\s*[=+\-@＝＋－＠]/;
const DIGIT_CODE = /(0\d+|\d{12,})$/;

export const NEEDS_GUARD = new RegExp(
  `^(?!${NEGATIVE_NUMBER.source})'*(${FORMULA.source}|${DIGIT_CODE.source})`,
);

export const withoutGuard = (cell) =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
