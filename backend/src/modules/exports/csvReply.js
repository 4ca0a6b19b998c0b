// The one way that a list leaves as a spreadsheet.
import Papa from 'papaparse';
import { NEEDS_GUARD } from '#domain/spreadsheets/textGuard.js';
import { localDate, localTime } from '#domain/time/calendar.js';
import { pageOf } from '../../db/rows.js';
import { letOthersRun } from '../../runtime/pacing.js';
import { streamedReply } from './streamedReply.js';

const PAGE_ROWS = 500;
// Without this mark Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';
// Some spreadsheets also split at semicolons and tabs.
const FORMAT = { escapeFormulae: NEEDS_GUARD, quotes: (cell) => /[;\t]/.test(cell) };

const asCell = (value) => {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return Array.isArray(value) ? value.join(', ') : value;
};

const linesOf = (rows) => `${Papa.unparse(rows, FORMAT)}\r\n`;

async function* csvText(columns, pages) {
  const readers = Object.values(columns).map((column) =>
    typeof column === 'function' ? column : (record) => record[column],
  );
  yield BYTE_ORDER_MARK + linesOf([Object.keys(columns)]);
  for await (const page of pages) {
    for (let from = 0; from < page.length; from += PAGE_ROWS) {
      const records = page.slice(from, from + PAGE_ROWS);
      yield linesOf(records.map((record) => readers.map((read) => asCell(read(record)))));
      await letOthersRun();
    }
  }
}

/**
 * A reply that streams `<name>.csv`. `columns` maps each heading to a field name, or to a function
 * of the record. `pages` yields lists of records: `[records]`, or `pagesOf(...)` for a long query.
 */
export const csvReply = (name, columns, pages) =>
  streamedReply((response) => response.attachment(`${name}.csv`), csvText(columns, pages));

/** The items of each page that `list({limit, cursor})` gives. */
export async function* everyPage(list) {
  let cursor;
  do {
    const page = await list({ limit: PAGE_ROWS, cursor });
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

/** Every row of a query, a page at a time, holding no connection in between. Ordered as by `pageOf`. */
export const pagesOf = (query, columns, direction) =>
  everyPage((page) => pageOf(query, page, columns, direction));

/** An instant as the agency's date and time, in a form that spreadsheets take for one. */
export const localCell = (instant, { timeZone }) =>
  instant && `${localDate(instant, timeZone)} ${localTime(instant, timeZone)}`;
