// Sending and reading messages. `sequence` counts a thread's messages, and is their order.
import { sql } from 'kysely';
import { chatProblem } from '#domain/chat/problems.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { newId } from '../../db/rows.js';
import { adminsRoom, lockRow } from '../../runtime/createRuntime.js';
import { activeAdminIds } from '../accounts/membershipService.js';
import { findAssignment } from '../assignments/assignmentStore.js';
import { findOwnAssignment } from '../assignments/assignmentViews.js';
import {
  findThread,
  tellUnread,
  threadLock,
  threadOfProvider,
  threadRoom,
} from './threadService.js';

const messageRows = ({ db }, threadId) =>
  db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'senderId')
    .selectAll('messages')
    .select('users.name as senderName')
    .where('threadId', '=', threadId);

const presentMessage = (row) => ({ ...row, state: 'sent' });

export const listMessages = async (ctx, threadId, { limit, cursor }) => {
  await findThread(ctx, threadId);
  const rows = await messageRows(ctx, threadId)
    .$if(Boolean(cursor), (query) => query.where('sequence', '<', cursor))
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();
  const oldest = rows.at(-1)?.sequence;
  return { items: rows.map(presentMessage), nextCursor: oldest > 1 ? String(oldest) : null };
};

const countAsUnread = async (ctx, thread) => {
  const readers = await ctx.db
    .insertInto('threadReaders')
    .values(
      [thread.providerId, ...(await activeAdminIds(ctx))]
        .filter((userId) => userId !== ctx.user.id)
        .map((userId) => ({ userId, threadId: thread.id, unread: 1 })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'threadId'])
        .doUpdateSet({ unread: sql`"threadReaders".unread + 1` }),
    )
    .returningAll()
    .execute();
  readers.forEach((reader) => tellUnread(ctx, reader));
  return readers;
};

const sideOf = (thread, userId) => (userId === thread.providerId ? 'provider' : 'agency');

const lastSideToWrite = async (ctx, thread) => {
  const last = await messageRows(ctx, thread.id)
    .where('sequence', '=', thread.lastSequence)
    .executeTakeFirst();
  return last && sideOf(thread, last.senderId);
};

// One push for a run of unread messages from the other side. The count alone cannot tell where a run
// starts, since an admin's count takes in what colleagues wrote.
const pushFirstUnread = async (ctx, thread, message, readers) => {
  const side = sideOf(thread, message.senderId);
  const continuesRun = side === (await lastSideToWrite(ctx, thread));
  for (const { userId, unread } of readers) {
    if (sideOf(thread, userId) === side || (continuesRun && unread > 1)) continue;
    ctx.afterCommit(() =>
      ctx.gateways.push.send(userId, {
        id: message.id,
        kind: 'message',
        message: 'New message',
        record: { kind: 'thread', id: thread.id },
        createdAt: ctx.now,
      }),
    );
  }
};

/** A repeated `clientId` gives the first message again, and tells nobody. */
export const sendMessage = async (ctx, { threadId, clientId, body, assignmentId = null }) => {
  const { db, user, now } = ctx;
  const thread = await findThread(ctx, threadId);
  const earlier = await messageRows(ctx, threadId)
    .where('senderId', '=', user.id)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  if (earlier) return presentMessage(earlier);
  if (!thread.providerActive) throw chatProblem('thread_closed');
  if (assignmentId) await (isAdmin(ctx) ? findAssignment : findOwnAssignment)(ctx, assignmentId);

  const sequence = thread.lastSequence + 1;
  const row = {
    id: newId(),
    threadId,
    sequence,
    senderId: user.id,
    clientId,
    body,
    assignmentId,
    sentAt: now,
  };
  await db.insertInto('messages').values(row).execute();
  await db
    .updateTable('threads')
    .set({ lastSequence: sequence, lastMessageAt: now })
    .where('id', '=', threadId)
    .execute();

  const message = presentMessage({ ...row, senderName: user.name });
  // The admins' room too: one who connected while the thread was being made is not in its room.
  const rooms = [threadRoom(threadId), adminsRoom(thread.agencyId)];
  ctx.afterCommit(() => ctx.live.emit('emit', rooms, 'message:new', message));
  await pushFirstUnread(ctx, thread, message, await countAsUnread(ctx, thread));
  return message;
};

/** Writes to a job's holder in the calling admin's name, unless they can no longer read it. */
export const writeAboutJob = async (ctx, job, body) => {
  const thread = await threadOfProvider(ctx, job.providerId);
  if (!thread.providerActive) return;
  await lockRow(ctx.db, threadLock(thread.id));
  await sendMessage(ctx, { threadId: thread.id, clientId: newId(), body, assignmentId: job.id });
};
