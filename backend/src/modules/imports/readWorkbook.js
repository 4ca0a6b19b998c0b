// XLSX files. Every cell becomes the text that a CSV of it would have in its plainest form.
import { readSheet } from 'read-excel-file/node';
import { Problem } from '#domain/problems.js';
import { findHeader } from '#domain/spreadsheets/layout.js';
import { sheetProblem } from '#domain/spreadsheets/problems.js';
import { DAY_MS, MINUTE_MS, toInstant } from '#domain/time/instants.js';
import { rowCollector } from './rowCollector.js';
import { checkExtent, mergedRanges, packSheet, unpack, visibleSheets } from './workbookParts.js';

const MOST_SHEETS_TRIED = 12;
// A cell with only a time falls on the first day of the workbook's calendar, in 1899 or 1904.
const FIRST_REAL_DATE = Date.parse('1905-01-01');
const SECOND_MS = 1000;

// Excel keeps 09:20 as a fraction that is a hair short of it.
const msOf = (date) => Math.round(date / SECOND_MS) * SECOND_MS;
const hasDateAndTime = (value) =>
  value instanceof Date && value >= FIRST_REAL_DATE && msOf(value) % DAY_MS >= MINUTE_MS;

/** A date alone and a date at midnight are the same number; the cells around tell them apart. */
const dateText = (date, amongTimes) => {
  if (Number.isNaN(date.getTime())) return '#NUM!';
  const [day, time] = toInstant(msOf(date)).slice(0, -8).split('T');
  if (date < FIRST_REAL_DATE) return time;
  return time === '00:00' && !amongTimes ? day : `${day} ${time}`;
};

const cellText = (value, amongTimes) => {
  if (value instanceof Date) return dateText(value, amongTimes);
  // Excel shows 15 digits, which hides what binary arithmetic leaves in the 17th.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return String(value ?? '');
};

const rowsOf = async (parts, sheet) => {
  checkExtent(parts[sheet.path]);
  const grid = await readSheet(packSheet(parts, sheet), sheet.number);
  for (const { column, first, last } of mergedRanges(parts[sheet.path])) {
    for (const row of grid.slice(first + 1, last + 1))
      if (column < row.length) row[column] = grid[first][column];
  }
  const timedColumns = (grid[0] ?? []).map((_, index) =>
    grid.some((row) => hasDateAndTime(row[index])),
  );
  const { rows, add } = rowCollector();
  grid.forEach((values, index) => {
    const timedRow = values.some(hasDateAndTime);
    add(
      index + 1,
      values.map((value, column) => cellText(value, timedRow || timedColumns[column])),
    );
  });
  return rows;
};

/** The first sheet with every heading that is needed, or else the one with most. */
const bestSheet = async (kind, parts, sheets) => {
  let best;
  for (const sheet of sheets.slice(0, MOST_SHEETS_TRIED)) {
    const rows = await rowsOf(parts, sheet);
    const { known, complete } = findHeader(kind, rows);
    const score = rows.length ? known : -1;
    if (complete || !best || score > best.score) best = { sheet, rows, score };
    if (complete) break;
  }
  return best;
};

export const readTable = async (kind, bytes, wanted) => {
  try {
    const parts = await unpack(bytes);
    const sheets = visibleSheets(parts);
    const choices = sheets.filter(({ name }) => wanted === undefined || name === wanted);
    if (!choices.length) throw sheetProblem('no_such_sheet');
    const { sheet, rows } = await bestSheet(kind, parts, choices);
    const names = sheets.map(({ name }) => name);
    return { rows, sheet: sheet.name, sheets: names, usualDecimalMark: '.' };
  } catch (error) {
    throw error instanceof Problem ? error : sheetProblem('not_a_spreadsheet');
  }
};
