// Reads sample tables as an import does.
import { openSheet, readRows } from '../sheetReading.js';

const AGENCY = { timeZone: 'America/New_York', currency: 'USD', customLanguages: [] };
export const JOB = {
  Title: 'Visit',
  Client: 'Sample Hospital',
  Service: 'interpreting',
  Language: 'Spanish',
  Address: 'Baltimore, MD',
  Date: '2027-01-13',
  Start: '09:00',
  End: '11:00',
  'Bill rate': '75',
  'Pay rate': '40',
};

export const readTable = (
  table,
  { kind = 'assignments', usualDecimalMark = '.', ...options } = {},
) => {
  const rows = table.map((cells, index) => ({ line: index + 1, cells }));
  const given = { mapping: {}, fill: {}, ...options };
  const sheet = { ...openSheet(kind, { rows, usualDecimalMark }, given, AGENCY), clientNamed() {} };
  return { ...sheet, rows: readRows(sheet.body, sheet).map((row) => row.toJSON()) };
};

export const read = (changes, options) => {
  const records = changes.map((change) => ({ ...JOB, ...change }));
  const headings = Object.keys(records[0]).filter((name) => records[0][name] !== undefined);
  return readTable(
    [headings, ...records.map((each) => headings.map((name) => each[name]))],
    options,
  );
};

export const rowOf = (change, options) => read([change], options).rows[0];
