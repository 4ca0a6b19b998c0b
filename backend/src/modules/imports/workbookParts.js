// Opens an XLSX within the limits, before the library that reads its cells sees it.
import { zipSync } from 'fflate';
import { Parser } from 'saxen';
import { Open } from 'unzipper-esm';
import { MAX_CELLS, MAX_COLUMNS, MAX_UNPACKED_MB } from '#domain/spreadsheets/limits.js';
import { sheetProblem } from '#domain/spreadsheets/problems.js';
import { MOST_FILLED_ROWS } from './rowCollector.js';

const WORKBOOK = 'xl/workbook.xml';
const RELATIONS = 'xl/_rels/workbook.xml.rels';
const NEEDED_PART = /^xl\/(worksheets\/|_rels\/)?[^/]+\.xml(\.rels)?$/;
const FILLED_CELL = /<(?:\w+:)?c r="([A-Z]+)(\d+)"[^>]*(?<!\/)><(?!\/)/g;
const MERGED_RANGE = /<(?:\w+:)?mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

/** Counts the bytes as they come, since an archive can misstate its sizes. */
export const unpack = async (bytes) => {
  const parts = {};
  let room = MAX_UNPACKED_MB * 1024 * 1024;
  const entries = (await Open.buffer(bytes)).files.filter(({ path }) => NEEDED_PART.test(path));
  if (entries.reduce((sum, { uncompressedSize }) => sum + uncompressedSize, 0) > room)
    throw sheetProblem('workbook_too_large');
  for (const entry of entries) {
    const chunks = [];
    for await (const chunk of entry.stream()) {
      room -= chunk.length;
      if (room < 0) throw sheetProblem('workbook_too_large');
      chunks.push(chunk);
    }
    // Latin-1 keeps every byte as it is.
    parts[entry.path] = Buffer.concat(chunks).toString('latin1');
  }
  return parts;
};

const elementsOf = (part, tag) => {
  const found = [];
  const parser = new Parser();
  parser.on('openTag', (name, attributesOf, decode) => {
    if (name.split(':').at(-1) !== tag) return;
    const attributes = Object.entries(attributesOf());
    found.push(
      Object.fromEntries(attributes.map(([key, text]) => [key.split(':').at(-1), decode(text)])),
    );
  });
  parser.parse(Buffer.from(part, 'latin1').toString());
  return found;
};

/** The sheets that a person sees, as `{name, number, path}`. */
export const visibleSheets = (parts) => {
  const relations = elementsOf(parts[RELATIONS], 'Relationship');
  return elementsOf(parts[WORKBOOK], 'sheet')
    .map(({ name, id, state = 'visible' }, index) => {
      const { Target } = relations.find(({ Id }) => Id === id);
      const path = Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`;
      return { name, number: index + 1, path, state };
    })
    .filter(({ state, path }) => state === 'visible' && parts[path]);
};

const columnIndex = (letters) =>
  [...letters].reduce((index, letter) => index * 26 + letter.charCodeAt(0) - 64, 0) - 1;

/** Refuses in a fraction of the time that reading the cells would take. */
export const checkExtent = (sheetXml) => {
  let [rowCount, lastLine, widest] = [0, '0', 'A'];
  for (const [, letters, line] of sheetXml.matchAll(FILLED_CELL)) {
    if (line !== lastLine) rowCount += 1;
    if (rowCount > MOST_FILLED_ROWS) throw sheetProblem('too_many_rows');
    if ((letters.length - widest.length || letters > widest) > 0) widest = letters;
    lastLine = line;
  }
  const width = columnIndex(widest) + 1;
  if (width > MAX_COLUMNS) throw sheetProblem('too_many_columns');
  if (width * Number(lastLine) > MAX_CELLS) throw sheetProblem('too_many_cells');
};

/** Cells merged downwards, as indexes from 0. */
export const mergedRanges = (sheetXml) =>
  [...sheetXml.matchAll(MERGED_RANGE)].map(([, letters, first, last]) => ({
    column: columnIndex(letters),
    first: first - 1,
    last: last - 1,
  }));

/**
 * An archive of what was measured, with one sheet. It evens out two habits of read-excel-file, which
 * reads a failed formula as an empty cell, and misses the 1904 calendar as LibreOffice writes it.
 */
export const packSheet = (parts, { path }) => {
  const kept = {
    ...Object.fromEntries(Object.entries(parts).filter(([name]) => !name.includes('worksheets/'))),
    [WORKBOOK]: parts[WORKBOOK].replace('date1904="true"', 'date1904="1"'),
    [path]: parts[path].replace(/ t="e"(?=[^<>]*>)/g, ' t="str"'),
  };
  const files = Object.entries(kept).map(([name, text]) => [name, Buffer.from(text, 'latin1')]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }).buffer);
};
