import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { at, HOSPITAL, newAgency } from '../../../testing/people.js';
import {
  csv,
  dateCell,
  errorCell,
  jobTable,
  numberedJobs,
  preview,
  sendSheet,
  serialCell,
  workbook,
  xlsx,
} from '../../../testing/spreadsheets.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin;
beforeAll(async () => (admin = await newAgency(server)));

const table = jobTable(
  { Client: 'Clínica Peña', Notes: 'Ask for Zoë’s "annex"; fee €5,\nsecond line' },
  { Title: 'Hearing', Date: '2027-01-14', Start: '13:30', End: '15:00', 'Pay rate': '42.50' },
);
const SHARED = { serviceType: 'interpreting', languagePair: 'Spanish', address: HOSPITAL };
const VALUES = [
  {
    ...SHARED,
    title: 'Cardiology visit',
    clientName: 'Clínica Peña',
    start: at('01-13 09:00'),
    end: at('01-13 11:00'),
    billRate: '75.00',
    payRate: '40.00',
    notes: 'Ask for Zoë’s "annex"; fee €5,\nsecond line',
  },
  {
    ...SHARED,
    title: 'Hearing',
    clientName: 'Sample Hospital',
    start: at('01-14 13:30'),
    end: at('01-14 15:00'),
    billRate: '75.00',
    payRate: '42.50',
  },
];
const [headings, ...body] = table;
const encoded = (encoding, addBOM, text = csv(table)) => iconv.encode(text, encoding, { addBOM });
const messy = [
  ['Bookings, January; all clients'],
  [],
  headings,
  body[0],
  ['', '', ''],
  body[1],
  [],
];

test.each([
  ['commas', csv(table)],
  ['semicolons', csv(table, ';')],
  ['tabs', csv(table, '\t')],
  ['UTF-8 with a byte-order mark', encoded('utf8', true)],
  ["Excel's Unicode text", encoded('utf16le', true, csv(table, '\t'))],
  ['big-endian UTF-16', encoded('utf16be', true)],
  ['UTF-16 with no mark', encoded('utf16le', false)],
  ['windows-1252', encoded('win1252', false, csv(table, ';'))],
  ['old Mac line ends', csv(table).replaceAll('\r\n', '\r')],
  ['a delimiter hint', `sep=;\r\n${csv(table, ';')}`],
  ['upper-case headings', csv([headings.map((heading) => heading.toUpperCase()), ...body])],
  ['stray spaces', csv(table.map((cells) => cells.map((cell) => `\u00a0 ${cell} `)))],
  ['spaces around the commas', Papa.unparse(table, { delimiter: ' , ', quotes: true })],
  ['empty columns on both sides', csv(table.map((cells) => ['', ...cells, '', '']))],
  ['columns in another order', csv(table.map((cells) => cells.toReversed()))],
  ['an XLSX of text', xlsx(table)],
])('%s gives the same rows as a clean file', async (_form, content) => {
  const { rows } = await preview(admin, content);
  expect(rows.map(({ values }) => values)).toEqual(VALUES);
  expect(rows.map(({ line, problems }) => [line, problems])).toEqual([
    [2, []],
    [3, []],
  ]);
});

test.each([
  ['CSV', csv(messy)],
  ['semicolon file', csv(messy, ';')],
  ['XLSX', xlsx(messy)],
])(
  'a title and empty rows in a %s keep the lines that a spreadsheet shows',
  async (_form, content) => {
    const { rows, headerLine } = await preview(admin, content);
    expect(rows.map(({ values }) => values)).toEqual(VALUES);
    expect([headerLine, ...rows.map(({ line }) => line)]).toEqual([3, 4, 6]);
  },
);

test.each(['utf8', 'win1252'])('one accent far down a long %s file is read right', async (name) => {
  const long = numberedJobs(2000, (index) => index === 1999 && { Consumer: 'Muñoz' });
  const { rows } = await preview(admin, encoded(name, false, csv(long)));
  expect(rows.at(-1).values.consumerName).toBe('Muñoz');
});

test('repeated headings and a row of totals are no jobs', async () => {
  const total = ['Total', '', '', '', '', '', '', '', '150', '82.50'];
  const { rows } = await preview(admin, csv([headings, body[0], headings, body[1], total]));
  expect(rows.map(({ line, outcome }) => `${line} ${outcome}`)).toEqual([
    '2 new',
    '4 new',
    '5 left-out',
  ]);
});

test('a comma without quotes is named, not read into the next columns', async () => {
  const { rows } = await preview(admin, csv(jobTable({})).replaceAll('"', ''));
  expect(rows[0].problems[0].message).toMatch('more cells than headings');
});

test('an unclosed quote names its line instead of swallowing the rows below', async () => {
  const content = csv(jobTable({}, { Title: 'BROKEN' }, {})).replace('BROKEN', '"Big meeting');
  const { status, body: refusal } = await sendSheet(admin, content);
  expect([status, refusal.message]).toEqual([400, expect.stringMatching(/^Line 3 /)]);
});

describe('workbooks', () => {
  const timesOf = async (content) =>
    (await preview(admin, content)).rows.map(({ values }) => [values.start, values.end]);

  test('date, time and number cells are read as Excel shows them', async () => {
    const cells = {
      Date: dateCell('2027-02-03'),
      Start: serialCell('time', 0.388888888888889),
      End: serialCell('time', 0.4583333333333333),
      'Bill rate': 42.3 * 3,
      'Pay rate': 1.125,
    };
    const { rows, dateQuestion } = await preview(admin, xlsx(jobTable(cells)));
    expect(dateQuestion).toBeNull();
    expect(rows[0].values).toMatchObject({
      start: at('02-03 09:20'),
      end: at('02-03 11:00'),
      billRate: '126.90',
      payRate: '1.125',
    });
  });

  test('cells with both date and time may end at midnight', async () => {
    const [Start, End] = ['2027-01-13T22:00', '2027-01-14T00:00'].map((local) =>
      dateCell(local, 'dateTime'),
    );
    expect(await timesOf(xlsx(jobTable({ Date: undefined, Start, End })))).toEqual([
      [at('01-13 22:00'), at('01-14 00:00')],
    ]);
  });

  test.each(['1', 'true'])('the 1904 calendar, marked %s', async (date1904) => {
    const days = dateCell('2027-01-13').value - 1462;
    const cells = { Date: serialCell('date', days), Start: serialCell('time', 0.375) };
    expect(await timesOf(xlsx(jobTable(cells), { date1904 }))).toEqual([
      [at('01-13 09:00'), at('01-13 11:00')],
    ]);
  });

  test('a failed formula is a problem, not an empty cell', async () => {
    const { rows } = await preview(admin, xlsx(jobTable({ Credential: errorCell('#N/A') })));
    expect(rows[0].problems).toEqual([
      { field: 'requiredCredentialType', message: 'Required credential shows the error #N/A' },
    ]);
  });

  test('a cell merged over several rows counts for each', async () => {
    const sheet = { name: 'Jobs', table: jobTable({}, { Language: '' }), merged: ['D2:D3'] };
    const { rows } = await preview(admin, workbook([sheet]));
    expect(rows[1].values.languagePair).toBe('Spanish');
  });

  test('the sheet with the headings is found, and another can be chosen', async () => {
    const content = workbook([
      { name: 'Old', table: jobTable({ Title: 'Hidden' }), state: 'hidden' },
      { name: 'Read me', table: [['How to fill this in']] },
      { name: 'Jan & Feb', table: jobTable({ Title: 'Winter' }) },
      { name: 'März', table: jobTable({ Title: 'Spring' }) },
    ]);
    const found = await preview(admin, content);
    expect(found).toMatchObject({ sheet: 'Jan & Feb', sheets: ['Read me', 'Jan & Feb', 'März'] });
    expect(found.rows[0].values.title).toBe('Winter');
    expect((await preview(admin, content, { sheet: 'März' })).rows[0].values.title).toBe('Spring');
    expect((await sendSheet(admin, content, { sheet: 'Old' })).body.code).toBe('no_such_sheet');
  });
});

describe('files that are refused', () => {
  const oneColumn = (count) => [['Title'], ...Array.from({ length: count }, () => ['x'])];
  const padded = () => xlsx(table, { parts: { 'xl/sharedStrings.xml': ' '.repeat(51 * 2 ** 20) } });
  const understated = () => {
    const bytes = padded();
    const directoryEntry = bytes.lastIndexOf('PK\x01\x02');
    bytes.writeUInt32LE(100, directoryEntry + 24);
    return bytes;
  };
  const withStrayCell = (address) => {
    const cell = `<row><c r="${address}"><v>1</v></c></row>`;
    const xml = `<worksheet><sheetData>${cell}</sheetData></worksheet>`;
    return xlsx(table, { parts: { 'xl/worksheets/sheet1.xml': xml } });
  };
  const oldWorkbook = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');

  test.each([
    ['over 10 MB', () => Buffer.alloc(10 * 2 ** 20 + 1, 'a'), 413, '10 MB'],
    ['one row too many', () => csv(oneColumn(20_001)), 413, '20,000 rows'],
    ['millions of rows', () => 'x\n'.repeat(4_000_000), 413, '20,000 rows'],
    ['a workbook of too many rows', () => xlsx(oneColumn(21_000)), 413, '20,000 rows'],
    ['too many columns', () => 'x,'.repeat(201), 413, '200 columns'],
    ['a workbook that unpacks too large', padded, 413, '50 MB'],
    ['one that understates its size', understated, 413, '50 MB'],
    ['a cell far to the right', () => withStrayCell('XFD1'), 413, '200 columns'],
    ['a cell far down', () => withStrayCell('Z1048576'), 413, '4,000,000 cells'],
    ['an empty file', () => '', 400, 'no rows'],
    ['headings alone', () => csv([headings]), 400, 'no rows'],
    ['a cut-off workbook', () => xlsx(table).subarray(0, 600), 400, 'could not be read'],
    ['a PDF', () => '%PDF-1.4\nTitle,Client\na,b', 400, 'could not be read'],
    ['a NUL', () => `${csv(table)}\0`, 400, 'not text'],
    ['an .xls', () => oldWorkbook, 400, 'older .xls'],
  ])('%s', async (_name, make, status, words) => {
    const reply = await sendSheet(admin, make());
    expect([reply.status, reply.body.message]).toEqual([status, expect.stringContaining(words)]);
  });
});
