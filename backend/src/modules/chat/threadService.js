// Threads: one for each provider, shared by the agency's admins, with an unread count per person.
import { sql } from 'kysely';
import { found } from '#domain/problems.js';
import { pick } from '#domain/records.js';
import { countRows, newId, pageOf } from '../../db/rows.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { adminsRoom, userRoom } from '../../runtime/createRuntime.js';
import { filterProviders } from '../providers/providerService.js';

export const threadRoom = (id) => `thread:${id}`;

/** Chat holds its thread alone, so that it never waits for the agency's other writes. */
export const threadLock = (id) => ({ table: 'threads', id });

const visibleThreads = (ctx) =>
  ctx.db
    .selectFrom('threads')
    .where('threads.agencyId', '=', ctx.agency.id)
    .$if(!isAdmin(ctx), (query) => query.where('threads.providerId', '=', ctx.user.id));

const threadRows = (ctx) =>
  visibleThreads(ctx)
    .innerJoin('users', 'users.id', 'threads.providerId')
    .selectAll('threads')
    .select(['users.name as providerName', 'users.active as providerActive']);

export const findThread = async (ctx, id) =>
  found(await threadRows(ctx).where('threads.id', '=', id).executeTakeFirst());

export const threadOfProvider = (ctx, providerId) =>
  threadRows(ctx).where('threads.providerId', '=', providerId).executeTakeFirstOrThrow();

const summaryRows = (ctx) =>
  threadRows(ctx)
    .leftJoin('threadReaders', (join) =>
      join.onRef('threadReaders.threadId', '=', 'threads.id').on('userId', '=', ctx.user.id),
    )
    .leftJoin('messages', (join) =>
      join.onRef('messages.threadId', '=', 'threads.id').onRef('sequence', '=', 'lastSequence'),
    )
    .select(['unread', 'body', 'senderId']);

const presentThread = (row) => ({
  ...pick(row, ['id', 'agencyId', 'providerId', 'providerName', 'providerActive', 'lastSequence']),
  externalId: threadRoom(row.id),
  lastMessageAt: row.lastMessageAt || null,
  lastMessage: row.lastSequence ? pick(row, ['body', 'senderId']) : null,
  unread: row.unread ?? 0,
});

export const showThread = async (ctx, id) =>
  presentThread(found(await summaryRows(ctx).where('threads.id', '=', id).executeTakeFirst()));

export const listThreads = async (ctx, { search, providerId, unread, ...page }) => {
  const named = search && (await filterProviders(ctx, { search })).map(({ id }) => id);
  if (named?.length === 0) return { items: [], nextCursor: null };
  const { items, nextCursor } = await pageOf(
    summaryRows(ctx)
      .$if(Boolean(named), (query) => query.where('threads.providerId', 'in', named))
      .$if(Boolean(providerId), (query) => query.where('threads.providerId', '=', providerId))
      .$if(Boolean(unread), (query) => query.where('unread', '>', 0)),
    page,
    ['threads.lastMessageAt', 'threads.id'],
    'desc',
  );
  return { items: items.map(presentThread), nextCursor };
};

export const countUnread = ({ db, user }) =>
  db
    .selectFrom('threadReaders')
    .select(sql`coalesce(sum(unread), 0)`.as('unread'))
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();

export const tellUnread = (ctx, { userId, threadId, unread }) =>
  ctx.afterCommit(() =>
    ctx.live.emit('emit', [userRoom(userId)], 'thread:unread', { threadId, unread }),
  );

/** `sequence` is the last message that the caller saw, so one that crossed with this stays unread. */
export const markRead = async (ctx, id, { sequence }) => {
  const { db, user } = ctx;
  const { lastSequence } = await findThread(ctx, id);
  const later = await countRows(
    db
      .selectFrom('messages')
      .where('threadId', '=', id)
      .where('sequence', '>', sequence ?? lastSequence)
      .where('senderId', '!=', user.id),
  );
  const reader = await db
    .updateTable('threadReaders')
    .set({ unread: later })
    .where('userId', '=', user.id)
    .where('threadId', '=', id)
    .where('unread', '>', later)
    .returningAll()
    .executeTakeFirst();
  if (reader) tellUnread(ctx, reader);
  return showThread(ctx, id);
};

export const openThread = async (ctx, { user }) => {
  if (user.role !== 'provider') return;
  const thread = { id: newId(), agencyId: user.agencyId, providerId: user.id };
  await ctx.db.insertInto('threads').values(thread).execute();
  ctx.afterCommit(() => ctx.live.emit('join', [adminsRoom(user.agencyId)], threadRoom(thread.id)));
  ctx.announce('thread', thread.id, [user.id]);
};

export const joinThreadRooms = async (ctx, socket) =>
  socket.join((await visibleThreads(ctx).select('id').execute()).map(({ id }) => threadRoom(id)));
