import { edit } from '../../../testing/jobs.js';
import { newAgency, newJob } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin;
beforeEach(async () => (admin = await newAgency(server)));

const query = (search) => new URLSearchParams({ search, limit: 200 });
const titles = async (search) =>
  (await admin.get(`/assignments?${query(search)}`)).items.map(({ title }) => title);

test('any part of the words is found, and search syntax is only text', async () => {
  const title = 'Clínica "Sol" 通訳者 100%_* OR (near)';
  await newJob(admin, { title });
  await newJob(admin, { title: 'Other' });
  await newJob(await newAgency(server), { title });
  for (const search of ['LINICA', '"sol"', 'a "s', '通訳者', '訳', '0%_*', 'or (near'])
    expect([search, await titles(search)]).toEqual([search, [title]]);
  for (const search of ['sol OR other', 'cli*', '"""', 'words: sol'])
    expect([search, await titles(search)]).toEqual([search, []]);
});

test('an edit is found by its new words alone', async () => {
  await edit(admin, await newJob(admin, { title: 'Deposition' }), { title: 'Mediation' });
  expect(await titles('deposition')).toEqual([]);
  expect(await titles('mediation')).toEqual(['Mediation']);
});

test('a word on hundreds of jobs finds and counts them all', async () => {
  const repeat = { weekdays: [1, 2, 3, 4, 5], until: '2027-05-18' };
  await newJob(admin, { title: 'Trial', repeat, extraSeats: [{}, {}, {}, {}] });
  await newJob(admin, { title: 'Other' });
  const countOf = async (search) =>
    (await admin.get(`/assignment-counts?${query(search)}&atMost=1000`)).byStatus.open;
  expect([await countOf('trial'), await countOf('other')]).toEqual([450, 1]);
  expect(await titles('trial')).toEqual(Array(200).fill('Trial'));
});
