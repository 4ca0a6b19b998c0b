import { HEADER_REACH, MAX_COLUMNS, MAX_ROWS } from '#domain/spreadsheets/limits.js';
import { sheetProblem } from '#domain/spreadsheets/problems.js';

/** A file with more filled rows than this is too long wherever its headings are. */
export const MOST_FILLED_ROWS = MAX_ROWS + HEADER_REACH;

// Marks of no width, which come along when text is pasted from a web page or an address book.
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** Gathers a file's filled rows as `{line, cells}`, and stops at a limit. */
export const rowCollector = () => {
  const rows = [];
  const add = (line, texts) => {
    const lastFilled = texts.findLastIndex((text) => text.trim());
    if (lastFilled < 0) return;
    if (lastFilled >= MAX_COLUMNS) throw sheetProblem('too_many_columns');
    if (rows.length >= MOST_FILLED_ROWS) throw sheetProblem('too_many_rows');
    const cells = texts.slice(0, MAX_COLUMNS).map((text) => text.replace(INVISIBLE, '').trim());
    rows.push({ line, cells });
  };
  return { rows, add };
};
