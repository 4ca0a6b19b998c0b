// Amounts as people write them: "$1,250.00", "42,50 €", "USD 75/hr".
import currencies from 'currency-codes';
import { Unreadable } from './problems.js';

const SIGN = `[A-Z]{0,2}\\p{Sc}|${currencies.codes().join('|')}|kr\\.?|Fr\\.?|zł|Kč`;
const AMOUNT = new RegExp(
  `^(?<before>${SIGN})? ?(?<digits>[\\d.,][\\d.,'’ ]*?)(?:[.,]-)? ?(?<after>${SIGN})?` +
    ' ?(?:(?:/|per |an |p/?) ?(?:h|hr|hour)\\.?)?$',
  'iu',
);
// One mark before three digits, which could part either thousands or decimals.
const EITHER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const WITH_MARK = {
  '.': /^(\d*|\d{1,3}([,'’ ]\d{3})+)(\.\d*)?$/,
  ',': /^(\d*|\d{1,3}([.'’ ]\d{3})+)(,\d*)?$/,
};

const partsOf = (cell) => cell.match(AMOUNT)?.groups;

const possibleMarks = (digits) => ['.', ','].filter((mark) => WITH_MARK[mark].test(digits));

export const currencySignOf = (cell) => {
  const parts = partsOf(cell);
  return parts?.before ?? parts?.after;
};

/** The decimal mark that a file's amounts prove, or else `usual`; null when they prove both. */
export const decimalMarkOf = (cells, usual) => {
  const proven = new Set();
  for (const cell of cells) {
    const marks = possibleMarks(partsOf(cell)?.digits ?? '');
    if (marks.length === 1) proven.add(marks[0]);
  }
  return { mark: proven.size === 1 ? [...proven][0] : null, usual: proven.has(',') ? null : usual };
};

/** Plain decimal text, for the editor's own check. */
export const readAmount = (cell, { mark, usual }) => {
  const digits = partsOf(cell)?.digits ?? '';
  const marks = possibleMarks(digits);
  if (!/\d/.test(digits) || !marks.length)
    throw new Unreadable(cell, 'is not an amount such as 42.50');
  const settled = EITHER.test(digits) ? (mark ?? (digits.includes(usual) && usual)) : marks[0];
  if (!settled) {
    const [whole, rest] = digits.split(/[.,]/);
    throw new Unreadable(
      cell,
      `could be ${whole}${rest} or about ${whole}. Write it as ${whole}${rest}.00 or ${whole}.${rest}0`,
    );
  }
  const [whole, fraction = ''] = digits.split(settled);
  return `${whole.replace(/\D/g, '') || 0}.${fraction.replace(/0+$/, '') || 0}`;
};
