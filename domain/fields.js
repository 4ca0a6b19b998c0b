// Field checks that forms and routes share.
import Big from 'big.js';
import { z } from 'zod';
import { formatAmount } from './money/amounts.js';
import { fieldProblem } from './problems.js';

export const MAX_PAGE_SIZE = 200;

// PostgreSQL cannot store a NUL or half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
export const isStorable = (value) => !UNSTORABLE.test(value);

const isBlank = (value) => value == null || (typeof value === 'string' && !value.trim());

export const text = (label, max = 200) =>
  z
    .string(`${label} is required`)
    .trim()
    .min(1, `${label} is required`)
    .max(max, `${label} can have at most ${max} characters`)
    .refine(isStorable, `${label} has a character that cannot be stored`);

/** A field that may be left out, or cleared with null or an empty box. */
export const optional = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).optional();

export const recordId = (label = 'Record') =>
  z.string(`${label} is required`).regex(/^[\w-]{1,64}$/, `${label} is not valid`);

export const oneOf = (label, values) =>
  z.enum(values, {
    error: ({ input }) =>
      isBlank(input) ? `${label} is required` : `${label} must be one of: ${values.join(', ')}`,
  });

export const listOf = (label, item, { min = 0, max }) =>
  z
    .array(item, `${label} must be a list`)
    .min(min, `${label}: choose at least ${min}`)
    .max(max, `${label}: choose at most ${max}`);

const YEARS = 'must be between 1950 and 2099';
const isInSupportedYears = (value) => value >= '1950' && value < '2100';
const requiredOr =
  (label, expectation) =>
  ({ input }) =>
    isBlank(input) ? `${label} is required` : `${label} must be ${expectation}`;

// ISO 8601 lets the seconds be left out.
const withSeconds = (value) =>
  typeof value === 'string' ? value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00') : value;

export const instant = (label) =>
  z
    .preprocess(
      withSeconds,
      z.iso
        .datetime({
          offset: true,
          error: requiredOr(label, 'a date and time with an offset'),
          abort: true,
        })
        .refine(isInSupportedYears, `${label} ${YEARS}`),
    )
    .transform((value) => new Date(value).toISOString());

export const date = (label) =>
  z.iso
    .date({ error: requiredOr(label, 'a date, as YYYY-MM-DD'), abort: true })
    .refine(isInSupportedYears, `${label} ${YEARS}`);

export const timeOfDay = (label) =>
  z.iso.time({ precision: -1, error: requiredOr(label, 'a time, as HH:mm') });

const numberFromText = (value) =>
  typeof value === 'string' && value.trim() ? Number(value) : value;

export const number = (label, min, max) => {
  const error = requiredOr(label, `a number from ${min} to ${max}`);
  return z.preprocess(numberFromText, z.number({ error }).min(min).max(max));
};

export const wholeNumber = (label, min, max) => {
  const error = requiredOr(label, `a whole number from ${min} to ${max}`);
  return z.preprocess(numberFromText, z.int({ error }).min(min).max(max));
};

/** An exact decimal, taken as text or a number and kept as text. */
export const decimal = (label, places = 3) => {
  const error = requiredOr(label, `a number such as 42.50, with at most ${places} decimals`);
  const digits = new RegExp(`^(\\d{1,7}(\\.\\d{0,${places}})?|\\.\\d{1,${places}})$`);
  // Many phone keypads offer only a comma. "1,250" stays refused: it could be a thousand.
  const asText = (value) =>
    typeof value === 'string' || typeof value === 'number'
      ? String(value)
          .trim()
          .replace(/,(\d{1,2})$/, '.$1')
      : value;
  return z
    .preprocess(asText, z.string({ error }).regex(digits))
    .transform((value) => Big(value).toFixed());
};

export const money = (label) => decimal(label).transform(formatAmount);

export const flag = (label) => z.boolean(`${label} must be true or false`);

export const version = wholeNumber('Version', 0, 2 ** 31 - 1);

/** A run of local days, both included, with the schema's `other` fields. */
export const periodSchema = (other) =>
  z
    .object({ ...other, periodStart: date('First day'), periodEnd: date('Last day') })
    .refine(({ periodStart, periodEnd }) => periodStart <= periodEnd, {
      path: ['periodEnd'],
      message: 'Last day cannot be before the first day',
    });

/** For query strings: `a,b` as a list. */
export const commaList = (item) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? value.split(',') : value),
    z.array(item).max(50),
  );

export const pageQuery = z.object({
  limit: wholeNumber('Limit', 1, MAX_PAGE_SIZE).default(50),
  cursor: text('Cursor', 2000).optional(),
});

/** Where the screens stop counting a history. */
export const COUNT_CAP = 1000;

export const countQuery = z.object({ atMost: wholeNumber('At most', 1, 100_000).optional() });

/** The form of a name under which two spellings count as the same. */
export const nameKey = (name) => name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

/** As `nameKey`, also ignoring accents. */
export const searchKey = (value) =>
  nameKey(value)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

const fieldOf = (path) =>
  typeof path.at(-1) === 'number' ? fieldOf(path.slice(0, -1)) : path.join('.');

/** Returns the clean value, or throws with the first message for each field. */
export const parseFields = (schema, input) => {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const issues = error.issues.slice(0, 100).reverse();
  throw fieldProblem(
    Object.fromEntries(issues.map(({ path, message }) => [fieldOf(path) || 'body', message])),
  );
};
