import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { draftInvoice, threadOf } from '../backend/testing/billing.js';
import { act, newCast, reload } from '../backend/testing/jobs.js';
import { bookedJob, newJob, offer } from '../backend/testing/people.js';
import { eventually } from '../backend/testing/sockets.js';
import { seededRandom } from '../bench/support/random.js';
import { isLong, serve } from './testing/command.js';
import { halfDoneWork, rowCount } from './testing/halfDone.js';
import { persistentFetch, slotIn } from './testing/persistence.js';
import { DATABASES, placesForTests } from './testing/places.js';

const ROUNDS = isLong ? 50 : 5;
const WRITERS = 6;
const bin = fileURLToPath(new URL('testing/serveWithPushLog.js', import.meta.url));

const places = placesForTests();

/** Books, offers, accepts, chats, records past work and invoices it. Returns what was acknowledged. */
const oneOfEachWrite = async ({ admin, provider, rival, thread, began }, turn) => {
  const job = await newJob(admin, slotIn(48 + turn, began));
  await offer(admin, job, provider, rival);
  await act(provider, 'accept', job, { version: job.version });
  const path = `/threads/${thread.id}/messages`;
  const message = await provider.post(path, { clientId: randomUUID(), body: `Turn ${turn}` });
  const past = await bookedJob(admin, provider, slotIn(-48 - turn, began));
  await act(admin, 'times', past, { checkInAt: past.start, checkOutAt: past.end, reason: 'Sheet' });
  const invoice = await draftInvoice(provider, [past]);
  await provider.post(`/invoices/${invoice.id}/submit`);
  return { provider, job, message, invoice };
};

const expectAllKept = async (admin, database, turns) => {
  for (const { provider, job, invoice } of turns) {
    expect(await reload(admin, job)).toMatchObject({ status: 'accepted', providerId: provider.id });
    const kept = await admin.get(`/invoices/${invoice.id}`);
    expect(kept).toMatchObject({ status: 'submitted', total: '40.00' });
  }
  await database.read(async (db) => {
    const messages = await db.selectFrom('messages').select('id').execute();
    expect(messages.map(({ id }) => id).sort()).toEqual(
      turns.map(({ message }) => message.id).sort(),
    );
    expect(await rowCount(db, 'assignments')).toBe(2 * turns.length);
    expect(await rowCount(db, 'invoices')).toBe(turns.length);
    expect(await halfDoneWork(db)).toEqual([]);
  });
};

test.each(DATABASES)(
  `${ROUNDS} rounds of kill -9 under writes lose nothing on %s`,
  async (kind) => {
    const database = await places.database(kind);
    const environment = {
      ...database.environment,
      PUSH_LOG: join(await places.folder(), 'pushes'),
    };
    let server = await serve(environment, { bin });
    const tally = { answered: 0, repeated: 0 };
    const cast = await newCast({ url: server.url, fetch: persistentFetch(tally) }, WRITERS + 1);
    const [admin, rival, ...providers] = cast;
    const began = new Date().toISOString();

    const turns = [];
    let isWriting = true;
    const keepWriting = async (provider) => {
      const writer = { admin, provider, rival, began, thread: await threadOf(provider) };
      for (let turn = 0; isWriting; turn += 1) turns.push(await oneOfEachWrite(writer, turn));
    };
    const keepKilling = async () => {
      const random = seededRandom(10);
      for (let round = 0; round < ROUNDS && isWriting; round += 1) {
        const before = tally.answered;
        await eventually(() => expect(tally.answered).toBeGreaterThan(before + WRITERS), 1000);
        await pause(random.below(500));
        expect((await server.kill()).stdout).not.toContain('"level":50');
        // In the other rounds the server itself is the first to open what the crash left.
        if (round % 2) expect(await database.read(halfDoneWork)).toEqual([]);
        server = await serve({ ...environment, PORT: server.port }, { bin });
      }
    };
    const tasks = [keepKilling(), ...providers.map(keepWriting)];
    await Promise.all(tasks.map((task) => task.finally(() => (isWriting = false))));

    expect(tally.repeated).toBeGreaterThanOrEqual(ROUNDS);
    await expectAllKept(admin, database, turns);
    const stored = await database.read((db) =>
      db.selectFrom('notifications').select('id').execute(),
    );
    await eventually(async () => {
      const pushed = new Set((await readFile(environment.PUSH_LOG, 'utf8')).split('\n'));
      expect(stored.filter(({ id }) => !pushed.has(id))).toEqual([]);
    }, 2400);
    process.stderr.write(
      `${kind}: ${8 * turns.length} writes, ${tally.repeated} repeated, ${stored.length} notifications\n`,
    );
  },
);
