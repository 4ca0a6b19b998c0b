// CSV and TSV files.
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { findHeader } from '#domain/spreadsheets/layout.js';
import { HEADER_REACH } from '#domain/spreadsheets/limits.js';
import { sheetProblem } from '#domain/spreadsheets/problems.js';
import { rowCollector } from './rowCollector.js';

const includeEncodings = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
// Excel's hint at the delimiter, which it does not count as a row.
const DELIMITER_HINT = /^"?sep=(.)"?\n/i;

const textOf = (bytes) => {
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length });
  const text = encoding && iconv.decode(bytes, encoding.replace(/-sig$/i, ''));
  if (text === null || text.includes('\0')) throw sheetProblem('not_text');
  return text.replace(/\r\r\n|\r\n?/g, '\n');
};

/** The delimiter under which most headings are known; failing that, the one that makes most cells. */
const delimiterOf = (kind, text) =>
  DELIMITERS.map((delimiter) => {
    const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
    const rows = Papa.parse(sample, { delimiter, newline: '\n', skipEmptyLines: 'greedy' })
      .data.slice(0, HEADER_REACH)
      .map((cells) => ({ cells }));
    const cellCount = rows.reduce((count, { cells }) => count + cells.length, 0);
    return { delimiter, known: findHeader(kind, rows).known, cellCount };
  }).sort((a, b) => b.known - a.known || b.cellCount - a.cellCount)[0].delimiter;

// Papa takes a quote for the start of a quoted cell only when no space comes before it.
const withoutSpaceAroundQuotes = (text, delimiter) =>
  text.replace(
    new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`, 'gm'),
    '$1$2',
  );

export const readTable = (kind, bytes) => {
  const whole = textOf(bytes);
  const text = whole.replace(DELIMITER_HINT, '');
  const delimiter = delimiterOf(kind, text);
  const { rows, add } = rowCollector();
  let line = 0;
  Papa.parse(/ "|" /.test(text) ? withoutSpaceAroundQuotes(text, delimiter) : text, {
    delimiter,
    newline: '\n',
    // The fast mode would split the whole file before the first limit is checked.
    fastMode: false,
    step: ({ data, errors }) => {
      line += 1;
      if (errors.length) {
        const message = `Line ${line} has a cell that starts with a quotation mark and does not end with one. Remove the mark, or save the file from a spreadsheet.`;
        throw sheetProblem('unclosed_quote', { message });
      }
      add(line, data);
    },
  });
  return { rows, usualDecimalMark: delimiter === ',' ? '.' : null };
};
