import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import {
  at,
  HOSPITAL,
  newAgency,
  newEmail,
  newJob,
  newProvider,
  signIn,
} from '../backend/testing/people.js';
import { csv, jobTable, numberedJobs, workbook } from '../backend/testing/spreadsheets.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';

const server = serverForTests();
const open = browserForTests();
let admin;
beforeEach(async () => (admin = await newAgency(server)));

const choose = (device, name, content, button = 'Choose a file') =>
  device.upload(button, content, name);

const downloaded = async (device, button) => {
  const download = device.page.waitForEvent('download');
  await device.press(button);
  return readFile(await (await download).path(), 'utf8');
};

const MESSY = [
  ['Bookings for February'],
  [],
  [' TITLE ', 'Who pays', 'lang', 'Address', 'Date', 'Start', 'End', 'Bill rate (€)', 'Pay rate'],
  [
    'Cardiología',
    'Clínica Peña',
    'spanish ',
    HOSPITAL,
    '03/02/2027',
    '9:00 AM',
    '10:30 am',
    '75,00 €',
    '42,50',
  ],
  [],
  ['Hearing', 'Sample Court', 'ASL', 'Towson, MD', '04/02/2027', '13:00', '12:00', '90', '55'],
  ['Class', 'Sample College', 'ASL', 'Towson, MD', '5 Feb 2027', '1 pm', '3 pm', '80', '50'],
];

test('a messy sheet is mapped, saved, and one of its jobs matched', async () => {
  const provider = await newProvider(admin);
  const desk = await open(admin, { viewport: DESKTOP, path: 'assignments' });
  await desk.press('Import');
  expect(await downloaded(desk, 'Download the template')).toMatch('Title,Client,Service');
  await desk.screenshot('import-start');

  await choose(desk, 'february.csv', iconv.encode(csv(MESSY, ';'), 'win1252'));
  await desk.sees('No column for Client and Service');
  await desk.sees('Say above whether the day or the month comes first.');
  expect(await desk.violations()).toEqual([]);
  await desk.screenshot('import-columns');
  await desk.pick('3 February 2027');
  await desk.select('Who pays', 'Client');
  await desk.pick('Interpreting');
  await desk.press('Change the columns');

  await desk.within('Line 4').sees('Wed 3 Feb 2027, 09:00–10:30 EST');
  await desk.within('Line 4').sees('Clínica Peña · Interpreting · spanish');
  await desk.within('Line 6').sees('End must be after start');
  expect(await desk.byRole('button', 'Import 2 assignments').isDisabled()).toBe(true);
  await desk.screenshot('import-rows');
  await desk.tick('Skip 1 row with problems');
  await desk.press('Import 2 assignments');
  await desk.sees('2 assignments imported');
  await desk.sees(/^Line 6\./);

  await desk.press('See the assignments');
  await desk.text('Cardiología').first().click();
  await desk.press('Match');
  await desk.within(provider.name).tick(/./);
  await desk.press(/^(Offer|Send)/);
  await desk.sees(/^Offered/);
  expect((await provider.get('/offers')).items).toMatchObject([
    { status: 'pending', assignment: { start: at('02-03 09:00'), payRate: '42.50' } },
  ]);
});

test('on a small phone, a roster becomes invites, and a provider confirms a filled-in profile', async () => {
  const email = newEmail();
  const roster = [
    ['Name', 'E-mail', 'Languages', 'Service', 'Rate'],
    ['Zoë Sample', email, 'ASL, Spanish', 'Interpreter', 45],
  ];
  const sheets = [
    { name: 'Jobs', table: jobTable({}) },
    { name: 'People', table: roster },
  ];
  const phone = await open(admin, { path: 'providers', viewport: { width: 320, height: 640 } });
  await phone.press('Import');
  await choose(phone, 'old.xlsx', '%PDF-1.4');
  await phone.sees('This file was not read');
  await choose(phone, 'agency.xlsx', workbook(sheets), 'Choose another file');
  await phone.within('Line 2').sees('Interpreting · American Sign Language, Spanish');
  expect(await phone.violations()).toEqual([]);
  await phone.screenshot('import-roster');
  await phone.setOffline(true);
  await phone.sees("You're offline");
  await phone.setOffline(false);
  await phone.press('Invite 1 provider');
  await phone.sees('1 provider invited');
  await phone.screenshot('import-invited');
  const [code] = (await downloaded(phone, 'Download the invites')).match(/(?<=,)\w{4} \w{4}(?=,)/);

  const newcomer = await signIn(server, email);
  await newcomer.post('/invites/redeem', { code });
  const theirs = await open(newcomer);
  await theirs
    .field('Hourly rate')
    .or(theirs.field(/^Hourly rate/))
    .first()
    .waitFor();
  await theirs.screenshot('import-profile');
  expect(await theirs.field(/^(Your name|Name)/).inputValue()).toBe('Zoë Sample');
  await theirs.press(/^(Save|Continue|Finish)/);
  await theirs.sees('My schedule');
  expect((await admin.get('/providers')).items).toMatchObject([
    { name: 'Zoë Sample', languages: ['ase', 'es'], payRate: '45.00', profileComplete: true },
  ]);
});

test('a long import shows its progress, and a second adds nothing', async () => {
  const content = csv(numberedJobs(5000));
  const phone = await open(admin, { path: 'assignments/import/assignments' });
  await choose(phone, 'year.csv', content);
  await phone.within('Line 2').sees('Visit 1');
  await phone.screenshot('import-phone');
  await Promise.all([phone.sees('Saving the rows'), phone.press('Import 5000 assignments')]);
  await phone.screenshot('import-progress');
  await phone.press('Import another file');
  await choose(phone, 'year.csv', content);
  await phone.sees('There is nothing new in this file.');
});

test("Export gives what the list's filters show", async () => {
  await newJob(admin, { title: 'Wanted' });
  await newJob(admin, { title: 'Other' });
  const desk = await open(admin, { viewport: DESKTOP, path: 'assignments' });
  await desk.fill(/^Search/, 'want');
  await desk.seesNo('Other');
  await desk.screenshot('export-board');
  const lines = (await downloaded(desk, 'Export')).trim().split('\r\n');
  expect(lines.slice(1)).toEqual([expect.stringMatching(/^J-1001,Wanted,/)]);

  for (const [path, heading] of [
    ['providers', 'Name,E-mail'],
    ['credentials?show=all', 'Provider,Type'],
    ['invoices', 'Invoice,Provider'],
  ]) {
    await desk.go(path);
    expect(await downloaded(desk, 'Export')).toMatch(heading);
  }
});
