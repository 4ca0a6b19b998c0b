// A push goes out straight after its commit, and its row is ticked off at the next sweep, which
// spares each request a second write. What a crash left unticked is pushed again; the app ignores an
// id that it has shown.
import { pick } from '#domain/records.js';
import { addMinutes } from '#domain/time/instants.js';
import { inChunks } from '../../db/rows.js';
import { NOTIFICATION_FIELDS } from './inboxService.js';

// Long enough for another node's sweep to tick off its own.
const GRACE_MINUTES = 0.5;
const RESENDS_PER_SWEEP = 2000;

const ledgerOf = ({ caches }) =>
  caches.get('pushes') ?? caches.set('pushes', { pushedIds: [], hasSwept: false }).get('pushes');

export const push = async (ctx, row) => {
  await ctx.gateways.push.send(row.userId, pick(row, NOTIFICATION_FIELDS));
  ledgerOf(ctx).pushedIds.push(row.id);
};

const tickOff = (runtime) =>
  inChunks(ledgerOf(runtime).pushedIds.splice(0), (ids) =>
    runtime.db
      .updateTable('notifications')
      .set({ pushPendingSince: null })
      .where('id', 'in', ids)
      .execute(),
  );

export const pushUnsent = async (runtime) => {
  await tickOff(runtime);
  const ledger = ledgerOf(runtime);
  const now = runtime.clock.now();
  const unsent = await runtime.db
    .selectFrom('notifications')
    .select([...NOTIFICATION_FIELDS, 'userId'])
    .where('pushPendingSince', '<=', ledger.hasSwept ? addMinutes(now, -GRACE_MINUTES) : now)
    .orderBy('pushPendingSince')
    .orderBy('id')
    .limit(RESENDS_PER_SWEEP)
    .execute();
  ledger.hasSwept = true;
  for (const row of unsent) await push(runtime, row);
  await tickOff(runtime);
};
