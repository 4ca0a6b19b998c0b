import { signIn } from '../../testing/people.js';
import { serverForTests } from '../../testing/testServer.js';
import { fillDemo } from './fillDemo.js';

const server = serverForTests({ now: '2027-03-12T15:10:00.000Z' });

test('the sample agency has jobs in every status, and something for each person to do', async () => {
  await fillDemo(server.runtime);
  const admin = await signIn(server, 'dispatcher@example.org');
  const { byStatus } = await admin.get('/assignment-counts');
  expect(Object.keys(byStatus).filter((status) => !byStatus[status])).toEqual([]);
  expect((await admin.get('/providers')).total).toBeGreaterThanOrEqual(40);
  expect((await admin.get('/attention')).items.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining([
      'returned',
      'everyone-declined',
      'unfilled',
      'unacknowledged',
      'correction-requested',
    ]),
  );

  const provider = await signIn(server, 'ana@example.org');
  expect((await provider.get('/offers')).items.map(({ status }) => status)).toContain('pending');
  for (const when of ['past', 'upcoming'])
    expect((await provider.get(`/assignments?when=${when}`)).items).not.toEqual([]);
}, 180_000);
