import { z } from 'zod';
import { oneOf, text, wholeNumber } from '../fields.js';
import { SHEETS } from './columns.js';

const DATE_ORDERS = ['day-first', 'month-first'];

const parsedOrSame = (value) => {
  try {
    return JSON.parse(value);
  } catch {
    return value;
  }
};

const jsonObject = (label, key, value) =>
  z.preprocess(
    parsedOrSame,
    z.partialRecord(key, value, `${label} must be a JSON object with known columns and fields`),
  );

const switchOf = (label) => z.stringbool(`${label} must be true or false`).default(false);

/**
 * `mapping` is {column letter: field, or null to leave the column out}. `fill` is {field: text} for
 * empty cells. A `headerLine` of 0 says that the file has no headings.
 */
export const importOptions = (kind) => {
  const field = oneOf('Field', Object.keys(SHEETS[kind].fields));
  return z.object({
    commit: switchOf('commit'),
    skipBadRows: switchOf('skipBadRows'),
    dateOrder: oneOf('dateOrder', DATE_ORDERS).optional(),
    sheet: z.string().max(100).optional(),
    headerLine: wholeNumber('headerLine', 0, 1_048_576).optional(),
    mapping: jsonObject('mapping', z.string().regex(/^[A-Z]{1,2}$/), field.nullable()).default({}),
    fill: jsonObject('fill', field, text('Value', 300)).default({}),
  });
};
