import { apiClient } from '../backend/src/demo/apiClient.js';
import { accept, newCast } from '../backend/testing/jobs.js';
import { newJob, offer } from '../backend/testing/people.js';
import { eventually } from '../backend/testing/sockets.js';
import { seededRandom } from '../bench/support/random.js';
import { isLong, serve } from './testing/command.js';
import { halfDoneWork } from './testing/halfDone.js';
import { holdersOf, liveBoard } from './testing/liveBoard.js';
import { persistentFetch, slotIn } from './testing/persistence.js';
import { placesForTests } from './testing/places.js';

const JOBS = isLong ? 200 : 60;
const RIVALS = 5;
const JOBS_PER_SLOT = 4;
const PATIENCE = 1200;

const places = placesForTests();

const twoNodes = async (providerCount) => {
  const database = await places.database('postgres');
  // Starting together on an empty database, they also race to migrate it.
  const nodes = await Promise.all([serve(database.environment), serve(database.environment)]);
  const tally = { answered: 0, repeated: 0 };
  const fetch = persistentFetch(tally);
  const [admin, ...providers] = await newCast({ url: nodes[0].url, fetch }, providerCount);
  const on = (node, { token }) => apiClient(node.url, token, fetch);
  const boards = nodes.map((node) => liveBoard(on(node, admin)));
  await eventually(() => expect(boards.map(({ connections }) => connections)).toEqual([1, 1]));
  const closeBoards = () => Promise.all(boards.map((board) => board.close()));
  places.later(() => void closeBoards());
  return { database, nodes, tally, admin, providers, on, boards, closeBoards };
};

test(`${JOBS * RIVALS} contested accepts, while a node is killed and PostgreSQL crashes`, async () => {
  const { database, nodes, tally, admin, providers, on, boards, closeBoards } = await twoNodes(8);
  const random = seededRandom(2);
  const began = new Date().toISOString();
  const slots = Array.from({ length: JOBS / JOBS_PER_SLOT }, () => []);
  for (let number = 0; number < JOBS; number += 1) {
    const slot = Math.floor(number / JOBS_PER_SLOT);
    const job = await newJob(admin, slotIn(48 + slot, began));
    const first = random.below(providers.length);
    const asked = [...providers, ...providers].slice(first, first + RIVALS);
    await offer(admin, job, ...asked);
    slots[slot].push(...asked.map((provider) => ({ job, provider })));
  }

  const faults = new Map([
    [Math.floor(slots.length / 3), () => database.postgres.crashAndRestart()],
    [
      Math.floor((2 * slots.length) / 3),
      async () => {
        expect((await nodes[1].kill()).status).toBeNull();
        nodes[1] = await serve({ ...database.environment, PORT: nodes[1].port });
      },
    ],
  ]);
  const [winners, refusals] = [{}, new Set()];
  for (const [index, contenders] of slots.entries()) {
    const tries = contenders.map(async ({ job, provider }, position) => {
      const reply = await accept(on(nodes[position % 2], provider), job);
      if (reply.code) return refusals.add(reply.code);
      expect(winners[job.id]).toBeUndefined();
      winners[job.id] = provider.id;
    });
    await Promise.all([...tries, Promise.race(tries).then(faults.get(index))]);
  }

  expect(tally.repeated).toBeGreaterThan(0);
  expect([...refusals].sort()).toEqual(['already_taken', 'overlapping_assignment']);
  // Five were asked and at most three of them won another job of its slot, so each job is taken.
  expect(await holdersOf(admin)).toEqual(winners);
  expect(await database.read(halfDoneWork)).toEqual([]);
  for (const board of boards)
    await eventually(() => expect(board.holders).toEqual(winners), PATIENCE);
  await closeBoards();
  for (const node of nodes) expect((await node.stop()).status).toBe(0);
});

test('a change that a killed node never announced still reaches the screens of the other', async () => {
  const { database, nodes, admin, providers, boards } = await twoNodes(1);
  const job = await newJob(admin, slotIn(48));
  await eventually(() =>
    expect(boards.map(({ holders }) => holders[job.id])).toEqual([null, null]),
  );
  // The first node looks for its peers twice a second, and must have seen this one.
  await new Promise((resolve) => setTimeout(resolve, 2000));

  const providerId = providers[0].id;
  await database.read((db) => db.updateTable('assignments').set({ providerId }).execute());
  await nodes[1].kill();
  await eventually(() => expect(boards[0].holders[job.id]).toBe(providerId), PATIENCE);
});
