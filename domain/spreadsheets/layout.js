// Finds a table's headings, and which field each column holds. A row is `{line, cells}`.
import { searchKey } from '../fields.js';
import { SHEETS } from './columns.js';
import { HEADER_REACH } from './limits.js';

const LONGEST_HEADING = 100;
const SAMPLE_LENGTH = 80;
// A date or an e-mail address, which no row of headings has.
const DATA = /^\d{1,4}[-/.]\w{1,3}[-/.]\d{2}|^\S+@\S+$/;
const REMARK = /\(.*?\)|\[.*?\]|(\/|\bper\b)\s*(hour|hr|h)\b|\b(usd|eur|gbp|cad|aud)\b/gi;

const keyOf = (heading) => searchKey(heading).replace(/\band\b|[^a-z0-9]/g, '');

/** For each heading, the fields that it suits, each with how well: the lower the rank, the better. */
const claimsByKey = (fields) => {
  const claims = new Map();
  for (const [field, { label, headings }] of Object.entries(fields)) {
    const listed = headings.map(keyOf);
    const own = [...new Set([label, field].map(keyOf))].filter((key) => !listed.includes(key));
    [...own, ...listed].forEach((key, rank) =>
      claims.set(key, [...(claims.get(key) ?? []), { field, rank }]),
    );
  }
  return claims;
};

const CLAIMS = Object.fromEntries(
  Object.entries(SHEETS).map(([kind, { fields }]) => [kind, claimsByKey(fields)]),
);

const claimsOf = (kind, heading) =>
  (heading.length <= LONGEST_HEADING &&
    (CLAIMS[kind].get(keyOf(heading)) ?? CLAIMS[kind].get(keyOf(heading.replace(REMARK, ''))))) ||
  [];

/** The field of each column, or null. No field is given twice. */
const recognise = (kind, headings) => {
  const fields = headings.map(() => null);
  const claims = headings.flatMap((heading, index) =>
    claimsOf(kind, heading).map((claim) => ({ ...claim, index })),
  );
  for (const { field, index } of claims.sort((a, b) => a.rank - b.rank))
    if (!fields[index] && !fields.includes(field)) fields[index] = field;
  return fields;
};

export const unmetNeeds = (kind, fields) =>
  SHEETS[kind].needs.filter((need) => !need.some((field) => fields.includes(field)));

const filledCount = (cells) => cells.filter(Boolean).length;
const holdsData = ({ cells }) => cells.some((cell) => DATA.test(cell));

/**
 * The row that reads most like headings; with no known heading, the first that is about as wide as
 * the table. `known` counts its known headings, and `complete` says that it meets every need.
 */
export const findHeader = (kind, rows) => {
  const top = rows.slice(0, HEADER_REACH);
  const [best] = top
    .filter((row) => !holdsData(row))
    .map((row) => ({ row, fields: recognise(kind, row.cells).filter(Boolean) }))
    .sort((a, b) => b.fields.length - a.fields.length);
  if (best?.fields.length > 1) {
    const complete = !unmetNeeds(kind, best.fields).length;
    return { row: best.row, known: best.fields.length, complete };
  }
  const widest = Math.max(...top.map(({ cells }) => filledCount(cells)));
  const first = top.find(({ cells }) => filledCount(cells) * 2 > widest);
  return { row: first && !holdsData(first) ? first : null, known: 0, complete: false };
};

export const columnLetter = (index) =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

const withMapping = (columns, mapping) => {
  const chosen = Object.values(mapping);
  return columns.map((column) => {
    if (column.letter in mapping) return { ...column, field: mapping[column.letter] };
    return chosen.includes(column.field) ? { ...column, field: null } : column;
  });
};

/** Splits `rows` into the columns, as recognised and then mapped by hand, and the rows of data. */
export const layoutOf = (kind, rows, { headerLine, mapping }) => {
  const line = headerLine ?? findHeader(kind, rows).row?.line ?? 0;
  const headings = rows.find((row) => row.line === line)?.cells ?? [];
  const repeatsHeadings = ({ cells }) =>
    headings.length > 0 && headings.every((heading, index) => (cells[index] ?? '') === heading);
  const body = rows.filter((row) => row.line > line && !repeatsHeadings(row));

  const fields = recognise(kind, headings);
  const width = body.reduce((most, { cells }) => Math.max(most, cells.length), headings.length);
  const columns = Array.from({ length: width }, (_, index) => ({
    index,
    letter: columnLetter(index),
    heading: headings[index] ?? '',
    sample: body.find(({ cells }) => cells[index])?.cells[index].slice(0, SAMPLE_LENGTH) ?? '',
    field: fields[index] ?? null,
  })).filter(({ heading, sample }) => heading || sample);

  return {
    headerLine: line,
    topRows: rows.slice(0, HEADER_REACH).map((row) => ({
      line: row.line,
      text: row.cells.filter(Boolean).join(', ').slice(0, SAMPLE_LENGTH),
    })),
    headerWidth: headings.length || width,
    columns: withMapping(columns, mapping),
    body,
  };
};
