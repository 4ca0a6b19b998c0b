// What must be known of a whole table before any one row can be read.
import { resolveLanguagePair } from '../languages/languages.js';
import { fieldProblem } from '../problems.js';
import { groupBy, unique } from '../records.js';
import { joinWords } from '../words.js';
import { currencySignOf, decimalMarkOf, readAmount } from './amounts.js';
import { readAssignment } from './assignmentRow.js';
import { splitClock } from './clockTimes.js';
import { labelOf } from './columns.js';
import { dateOrderOf, looksHalfConverted, splitDate } from './dates.js';
import { layoutOf, unmetNeeds } from './layout.js';
import { MAX_ROWS } from './limits.js';
import { sheetProblem } from './problems.js';
import { readProvider } from './providerRow.js';
import { cellsByField, readRow } from './rowReading.js';

const ROW_READERS = { assignments: readAssignment, providers: readProvider };
const DATE_FIELDS = ['date', 'start', 'end', 'endDate', 'dueOn'];
const AMOUNT_FIELDS = ['billRate', 'payRate'];
// No date, time or amount is longer.
const LONGEST_VALUE = 80;

const HALF_CONVERTED =
  'Dates up to the 12th are date cells, and later ones are text. The spreadsheet may have swapped day and month in the first kind, so check them.';

// A column repeats its values, and working one out costs far more than looking it up.
const remembering = (compute) => {
  const known = new Map();
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key);
  };
};

/** Each different text in these fields, with the first line that has it. */
const distinctCells = (body, mapped, fields) => {
  const wanted = { mapped: mapped.filter(({ field }) => fields.includes(field)), fill: {} };
  const lines = new Map();
  for (const { line, cells } of body) {
    for (const cell of Object.values(cellsByField(cells, wanted)))
      if (cell && cell.length <= LONGEST_VALUE && !lines.has(cell)) lines.set(cell, line);
  }
  return lines;
};

const isSignOf = (currency, sign) => {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  const symbol = format.formatToParts(1).find(({ type }) => type === 'currency').value;
  return sign.toUpperCase() === currency || sign.replace(/\.$/, '').endsWith(symbol);
};

const currencyNotices = (amounts, { currency }) => {
  const signs = unique(amounts.map(currencySignOf)).filter(Boolean);
  const foreign = signs.slice(0, 10).filter((sign) => !isSignOf(currency, sign));
  return foreign.length
    ? [`Rates marked ${joinWords(foreign)} are taken as ${currency}, with no conversion.`]
    : [];
};

// A job needs no language, so a heading that was not recognised would otherwise go unnoticed.
const languageNotices = (kind, given) =>
  kind === 'assignments' && !given.some((field) => /language/i.test(field))
    ? ['No column is read as Language, so Match will not check languages for these jobs.']
    : [];

const twinNotices = (columns) =>
  [...groupBy(columns, 'heading').values()]
    .filter((twins) => twins[0].heading && twins.some(({ field }) => field))
    .filter((twins) => twins.some(({ field }) => !field))
    .map((twins) => {
      const letters = joinWords(twins.map(({ letter }) => letter));
      const read = twins.find(({ field }) => field).letter;
      return `Columns ${letters} are headed "${twins[0].heading}". Only ${read} is read.`;
    });

/** `table` is `{rows, usualDecimalMark}`. The result's `body` is for `readRows`. */
export const openSheet = (kind, table, options, agency) => {
  const layout = layoutOf(kind, table.rows, options);
  const { body, columns } = layout;
  if (!body.length) throw sheetProblem('no_rows');
  if (body.length > MAX_ROWS) throw sheetProblem('too_many_rows');
  const mapped = columns.filter(({ field }) => field);
  const [twice] = [...groupBy(mapped, 'field').values()].find(({ length }) => length > 1) ?? [];
  if (twice) throw fieldProblem({ mapping: `${labelOf(kind, twice.field)} has two columns` });

  const split = remembering((cell) => (cell.length > LONGEST_VALUE ? null : splitDate(cell)));
  const dated = [...distinctCells(body, mapped, DATE_FIELDS)]
    .map(([cell, line]) => ({ line, date: split(cell) }))
    .filter(({ date }) => date);
  const { order, question } = dateOrderOf(dated);
  const amounts = [...distinctCells(body, mapped, AMOUNT_FIELDS).keys()];
  const decimals = decimalMarkOf(amounts, table.usualDecimalMark);
  const given = [...mapped.map(({ field }) => field), ...Object.keys(options.fill)];

  return {
    ...layout,
    kind,
    agency,
    mapped,
    fill: options.fill,
    splitDate: split,
    splitClock: remembering(splitClock),
    readAmount: remembering((cell) => readAmount(cell, decimals)),
    checkLanguages: remembering((pair) => resolveLanguagePair(pair, agency)),
    dateOrder: options.dateOrder ?? order,
    dateQuestion: question,
    missing: unmetNeeds(kind, given).map(([field]) => field),
    notices: [
      ...languageNotices(kind, given),
      ...(looksHalfConverted(dated) ? [HALF_CONVERTED] : []),
      ...twinNotices(columns),
      ...currencyNotices(amounts, agency),
    ],
  };
};

export const readRows = (rows, sheet) =>
  rows.map((row) => readRow(row, sheet, ROW_READERS[sheet.kind]));
