import { defineProblems } from '../problems.js';
import { MAX_CELLS, MAX_COLUMNS, MAX_ROWS, MAX_UNPACKED_MB } from './limits.js';

const grouped = (count) => count.toLocaleString('en-US');

export const sheetProblem = defineProblems({
  not_a_spreadsheet: [400, 'That file could not be read. Save it as XLSX or CSV, and try again.'],
  not_text: [400, 'That file holds bytes that are not text. Save it again as XLSX or CSV.'],
  old_or_locked_workbook: [
    400,
    'That is an older .xls workbook, or one with a password. Save it as XLSX with no password, or as CSV.',
  ],
  unclosed_quote: [400, 'A cell opens a quotation mark and does not close it.'],
  no_such_sheet: [400, 'The workbook has no sheet of that name.'],
  no_rows: [400, 'The file has no rows below its headings.'],
  date_order_needed: [400, 'Say whether the day or the month comes first. Nothing was saved.'],
  rows_have_problems: [400, 'Some rows have problems. Nothing was saved.'],
  import_stopped: [409, 'The import stopped part of the way through.'],
  too_many_rows: [413, `A file can have at most ${grouped(MAX_ROWS)} rows. Split it in parts.`],
  too_many_columns: [413, `A file can have at most ${MAX_COLUMNS} columns.`],
  too_many_cells: [
    413,
    `A sheet can spread over at most ${grouped(MAX_CELLS)} cells. Delete stray cells far from the table.`,
  ],
  workbook_too_large: [
    413,
    `A workbook can unpack to at most ${MAX_UNPACKED_MB} MB. Save the one sheet as CSV.`,
  ],
});

/** A cell that cannot be understood. It costs its row, and never the file. */
export class Unreadable {
  constructor(cell, reason) {
    this.message = `"${cell.length > 60 ? `${cell.slice(0, 60)}…` : cell}" ${reason}`;
  }
}
