import { newAgency } from '../../../backend/testing/people.js';
import { willPick } from '../../testing/devices/pickers';
import { openApp } from '../../testing/phone';
import { serverForTests } from '../../testing/phoneServer';

const server = serverForTests();

const SHEET = [
  'Title;Client;Service;Language;Address;Date;Time;Bill rate;Pay rate',
  'Hearing;Sample Court;Interpreter;ASL;Towson, MD;03/02/2027;1-3 pm;90;55,50',
].join('\n');

test('a dispatcher imports a sheet on a phone', async () => {
  const admin = await newAgency(server);
  const phone = await openApp(admin);
  await phone.tab('Assignments');
  await phone.press('Import');
  willPick(Buffer.from(SHEET), 'bookings.csv', 'text/csv');
  await phone.press('Choose a file');
  await phone.pick('3 February 2027');
  await phone.sees('Wed 3 Feb 2027, 13:00–15:00 EST');
  await phone.press('Import 1 assignment');
  await phone.sees('1 assignment imported');
  await phone.press('See the assignments');
  await phone.sees('Hearing');
  expect((await admin.get('/assignments')).items).toMatchObject([{ payRate: '55.50' }]);
});
