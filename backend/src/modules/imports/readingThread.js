// Runs on a thread of its own: from a file's bytes to rows that the editor's schemas have checked.
import { nameKey } from '#domain/fields.js';
import { Problem } from '#domain/problems.js';
import { indexBy, pick } from '#domain/records.js';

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

// Each part loads when first needed, so that a file past a limit is refused without delay.
const understand = async ({ kind, format, bytes, options, agency, clients }) => {
  const { readTable } = await import(
    format === 'text' ? './readDelimited.js' : './readWorkbook.js'
  );
  const table = await readTable(kind, Buffer.from(bytes), options.sheet);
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
