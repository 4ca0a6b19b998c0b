// Sample spreadsheets, and calls to import and export them.
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { columnLetter } from '#domain/spreadsheets/layout.js';
import { HOSPITAL } from './people.js';

const JOB = {
  Title: 'Cardiology visit',
  Client: 'Sample Hospital',
  Service: 'interpreting',
  Language: 'Spanish',
  Address: HOSPITAL,
  Date: '2027-01-13',
  Start: '09:00',
  End: '11:00',
  'Bill rate': '75.00',
  'Pay rate': '40.00',
};

/** Headings and rows for `records`. A heading whose value is undefined in all of them is left out. */
export const tableOf = (records) => {
  const headings = [...new Set(records.flatMap(Object.keys))].filter((heading) =>
    records.some((record) => record[heading] !== undefined),
  );
  return [headings, ...records.map((record) => headings.map((heading) => record[heading] ?? ''))];
};

/** A table with a sound job for each of `changes`. */
export const jobTable = (...changes) => tableOf(changes.map((change) => ({ ...JOB, ...change })));

export const numberedJobs = (count, fields = () => ({})) =>
  tableOf(
    Array.from({ length: count }, (_, index) => ({
      ...JOB,
      Title: `Visit ${index + 1}`,
      ...fields(index),
    })),
  );

export const csv = (table, delimiter = ',') => Papa.unparse(table, { delimiter });

const STYLES = { date: 1, time: 2, dateTime: 3 };
const EXCEL_DAY_ZERO = Date.parse('1899-12-30');

/** A workbook cell that Excel shows as a 'date', 'time' or 'dateTime'. */
export const serialCell = (style, days) => ({ attributes: `s="${STYLES[style]}"`, value: days });
export const dateCell = (local, style = 'date') =>
  serialCell(style, (Date.parse(local.length > 10 ? `${local}Z` : local) - EXCEL_DAY_ZERO) / 864e5);
export const errorCell = (value) => ({ attributes: 't="e"', value });

const escaped = (text) => text.replace(/[<>&"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const cellXml = (cell, address) => {
  if (cell === '') return '';
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${escaped(cell)}</t></is></c>`;
  return `<c r="${address}" ${cell.attributes ?? 't="n"'}><v>${cell.value ?? cell}</v></c>`;
};

const sheetXml = ({ table, merged = [] }) => {
  const rows = table.map((cells, row) => {
    const filled = cells.map((cell, column) => cellXml(cell, columnLetter(column) + (row + 1)));
    return `<row r="${row + 1}">${filled.join('')}</row>`;
  });
  const merges = merged.map((range) => `<mergeCell ref="${range}"/>`).join('');
  return `<worksheet><sheetData>${rows.join('')}</sheetData><mergeCells>${merges}</mergeCells></worksheet>`;
};

/** An XLSX of `sheets`, each `{name, table, merged?, state?}`. `parts` adds or replaces its files. */
export const workbook = (sheets, { date1904 = 'false', parts } = {}) => {
  const listed = (describe) => sheets.map((sheet, index) => describe(sheet, index + 1)).join('');
  const entry = ({ name, state = 'visible' }, id) =>
    `<sheet name="${escaped(name)}" sheetId="${id}" state="${state}" r:id="r${id}"/>`;
  const relation = (_, id) =>
    `<Relationship Id="r${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet${id}.xml"/>`;
  const formats = [0, 14, 20, 22].map((id) => `<xf numFmtId="${id}"/>`).join('');
  const files = {
    'xl/workbook.xml': `<workbook><workbookPr date1904="${date1904}"/><sheets>${listed(entry)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${listed(relation)}</Relationships>`,
    'xl/styles.xml': `<styleSheet><cellXfs>${formats}</cellXfs></styleSheet>`,
    ...Object.fromEntries(
      sheets.map((sheet, index) => [`xl/worksheets/sheet${index + 1}.xml`, sheetXml(sheet)]),
    ),
    ...parts,
  };
  const bytes = Object.entries(files).map(([name, text]) => [name, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(bytes), { level: 1 }));
};

export const xlsx = (table, options) => workbook([{ name: 'Sheet1', table }], options);

/** Sends `content` to an import, and gives `{status, body}`. */
export const sendSheet = (person, content, { kind = 'assignments', headers, ...options } = {}) => {
  const form = new FormData();
  form.append('file', new Blob([content]), 'sheet');
  const query = Object.entries(options).map(([name, value]) => [
    name,
    typeof value === 'object' ? JSON.stringify(value) : value,
  ]);
  return person.attempt.post(`/imports/${kind}?${new URLSearchParams(query)}`, form, headers);
};

export const preview = async (...call) => {
  const { status, body } = await sendSheet(...call);
  if (status >= 400) throw new Error(`The import gave ${status}: ${JSON.stringify(body)}`);
  return body;
};

export const commit = (person, content, options) =>
  preview(person, content, { commit: true, ...options });

/** An export's rows, by heading. */
export const exported = async (person, path) =>
  Papa.parse((await person.get(`/exports/${path}`)).toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
