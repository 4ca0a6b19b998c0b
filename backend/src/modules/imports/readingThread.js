// Runs on a thread of its own: from a file's bytes to rows that the editor's schemas have checked.
import { fileTypeFromBuffer } from 'file-type';
import { nameKey } from '#domain/fields.js';
import { Problem } from '#domain/problems.js';
import { indexBy, pick } from '#domain/records.js';
import { sheetProblem } from '#domain/spreadsheets/problems.js';

const ROWS_PER_PIECE = 500;
const SHOWN = [
  'headerLine',
  'topRows',
  'columns',
  'missing',
  'dateOrder',
  'dateQuestion',
  'notices',
];
const ZIP_SIGNATURE = 'PK\x03\x04';

// Each reader loads when first needed, so that a file past a limit is refused without delay.
const readTable = async (kind, bytes, options) => {
  if (!bytes.length) throw sheetProblem('no_rows');
  if (bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE)
    return (await import('./readWorkbook.js')).readWorkbook(kind, bytes, options.sheet);
  const type = await fileTypeFromBuffer(bytes);
  if (type?.ext === 'cfb') throw sheetProblem('old_or_locked_workbook');
  if (['pdf', 'xml', 'rtf', 'png', 'jpg', 'gz'].includes(type?.ext))
    throw sheetProblem('not_a_spreadsheet');
  return (await import('./readDelimited.js')).readDelimited(kind, bytes);
};

const understand = async ({ kind, bytes, options, agency, clients }) => {
  const table = await readTable(kind, Buffer.from(bytes), options);
  const { openSheet, readRows } = await import('#domain/spreadsheets/sheetReading.js');
  const clientsByKey = indexBy(clients, 'nameKey');
  const sheet = {
    ...openSheet(kind, table, options, agency),
    clientNamed: (name) => clientsByKey.get(nameKey(name)),
  };
  // As text in pieces, which the server's thread can take in without a long pause.
  const pieces = [];
  for (let from = 0; from < sheet.body.length; from += ROWS_PER_PIECE)
    pieces.push(JSON.stringify(readRows(sheet.body.slice(from, from + ROWS_PER_PIECE), sheet)));
  return {
    sheet: table.sheet ?? null,
    sheets: table.sheets ?? [],
    ...pick(sheet, SHOWN),
    pieces,
  };
};

// An error loses its class and fields on the way between threads.
export default (task) =>
  understand(task).catch((error) => {
    if (!(error instanceof Problem)) throw error;
    return { refusal: { ...error.toJSON(), status: error.status } };
  });
