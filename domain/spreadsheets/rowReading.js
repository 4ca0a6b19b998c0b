// What every kind of import does with a row: take its cells by field, and gather its problems.
import { Problem } from '../problems.js';
import { labelOf, SHEETS } from './columns.js';
import { Unreadable } from './problems.js';
import { withoutGuard } from './textGuard.js';
import { isFormulaError, isPlaceholder } from './wordings.js';

const FREE_TEXT = new Set(['notes', 'privateNotes', 'arrivalNotes']);
// In these, full-width letters and digits become plain ones. Names stay as they were typed.
const PARSED = /^(date|start|end|due|duration|minutes|service|mode|email|phone|postcode)|Rate$/;
// A rule drawn with dashes, or a unit under a heading, as "(USD)".
const DECORATION = /^([^\p{L}\p{N}]+|\(\D*\)|\[\D*\])$/u;
const TOTAL = /^(sub-? ?|grand )?totals?\b/i;
const MOST_CELLS_IN_TOTAL = 4;

class RowReading {
  values = {};
  problems = [];
  notes = [];
  #leftOut = false;
  #blamed = new Set();

  constructor(line) {
    this.line = line;
  }

  /** Only a field's first problem is kept: the later ones follow from it. */
  blame(field, message) {
    if (!this.#blamed.has(field)) this.problems.push({ field, message });
    this.excuse(field);
  }

  excuse(field) {
    this.#blamed.add(field);
  }

  /** The result of `read`, unless it meets a cell that it cannot read or one of the editor's refusals. */
  attempt(field, read) {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Unreadable || error instanceof Problem)) throw error;
      return this.blame(field, error.message);
    }
  }

  /** Keeps `input` as the row's values: cleaned by `schema`, or as they are with its complaints. */
  check(schema, input) {
    const given = {};
    for (const field in input)
      if (input[field] != null && input[field] !== '') given[field] = input[field];
    const { data, error } = schema.safeParse(given);
    for (const { path, message } of error?.issues ?? []) this.blame(path[0], message);
    this.values = data ?? given;
  }

  leaveOut(reason) {
    Object.assign(this, { notes: [reason], problems: [] });
    this.#leftOut = true;
  }

  toJSON() {
    const { line, values, problems, notes } = this;
    const sound = this.#leftOut ? 'left-out' : 'new';
    return { line, outcome: problems.length ? 'problem' : sound, values, problems, notes };
  }
}

const tidy = (field, cell) => {
  const text = withoutGuard(cell);
  if (FREE_TEXT.has(field)) return text;
  const plain = PARSED.test(field) ? text.normalize('NFKC') : text;
  return isPlaceholder(plain) ? '' : plain.replace(/\s+/g, ' ');
};

/** A row's text by field. A field with no column is undefined, and an empty cell is ''. */
export const cellsByField = (cells, { mapped, fill }) => {
  const byField = { ...fill };
  for (const { index, field } of mapped)
    byField[field] = tidy(field, cells[index] ?? '') || (fill[field] ?? '');
  return byField;
};

/** Reads `{line, cells}` with `read(cells by field, sheet, row)`, after the checks that all kinds share. */
export const readRow = ({ line, cells }, sheet, read) => {
  const row = new RowReading(line);
  const byField = cellsByField(cells, sheet);
  const filled = cells.filter(Boolean);
  if (cells.slice(sheet.headerWidth).some(Boolean))
    row.blame('row', 'This row has more cells than headings. Put quotes around text with a comma');
  for (const { field } of sheet.mapped) {
    if (isFormulaError(byField[field]))
      row.blame(field, `${labelOf(sheet.kind, field)} shows the error ${byField[field]}`);
  }
  read(byField, sheet, row);

  if (filled.includes(Object.values(SHEETS[sheet.kind].example)[0]))
    row.leaveOut("The template's example");
  if (row.problems.length && TOTAL.test(filled[0]) && filled.length <= MOST_CELLS_IN_TOTAL)
    row.leaveOut('A row of totals');
  if (filled.every((cell) => DECORATION.test(cell))) row.leaveOut('Holds no data');
  return row;
};

export const joinAddress = (street, { city, state, postcode }) =>
  [...street, city, [state, postcode].filter(Boolean).join(' ')].filter(Boolean).join(', ');

/** The values of those `readers` whose field has a filled cell. */
export const readCells = (readers, cells, sheet, row) => {
  const values = {};
  for (const field in readers)
    if (cells[field]) values[field] = row.attempt(field, () => readers[field](cells[field], sheet));
  return values;
};

/** Gives a row that has been read a problem that only the server could find. */
export const refuseRow = (row, field, message) => {
  row.outcome = 'problem';
  row.problems.push({ field, message });
};

export const markDuplicate = (row, reason) =>
  Object.assign(row, { outcome: 'duplicate', notes: [reason] });
