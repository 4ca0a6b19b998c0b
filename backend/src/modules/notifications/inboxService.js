// Reading the inbox, and marking it seen.
import { remindersFor, MAX_REMINDERS } from '#domain/notifications/reminders.js';
import { indexBy } from '#domain/records.js';
import { countRows, pageOf, whereIn } from '../../db/rows.js';

export const NOTIFICATION_FIELDS = [
  'id',
  'kind',
  'message',
  'assignmentId',
  'record',
  'createdAt',
  'seenAt',
];

export const countUnread = async ({ db, user }) => ({
  unread: await countRows(
    db.selectFrom('notifications').where('userId', '=', user.id).where('seenAt', 'is', null),
  ),
});

// Each provider numbers their own invoices, and a push names nobody, so the inbox says whose it is.
const withAuthors = async ({ db }, items) => {
  const invoices = db
    .selectFrom('invoices')
    .innerJoin('users', 'users.id', 'invoices.providerId')
    .select(['invoices.id', 'users.name']);
  const submitted = items.filter(({ kind }) => kind === 'invoice-submitted');
  const ids = submitted.map(({ record }) => record.id);
  const authors = indexBy(await whereIn(invoices, 'invoices.id', ids), 'id');
  return items.map((item) => ({ ...item, from: authors.get(item.record?.id)?.name }));
};

export const listNotifications = async (ctx, { unread, ...page }) => {
  const inbox = ctx.db
    .selectFrom('notifications')
    .select(NOTIFICATION_FIELDS)
    .where('userId', '=', ctx.user.id)
    .$if(Boolean(unread), (query) => query.where('seenAt', 'is', null));
  const { items, nextCursor } = await pageOf(inbox, page, ['id'], 'desc');
  return { items: await withAuthors(ctx, items), nextCursor, ...(await countUnread(ctx)) };
};

/** Marks the caller's notifications that `narrow` selects, which also calls off their e-mail. */
export const markSeenWhere = async (ctx, narrow) => {
  const [first] = await ctx.db
    .updateTable('notifications')
    .set({ seenAt: ctx.now, emailDueAt: null, pushPendingSince: null })
    .where('userId', '=', ctx.user.id)
    .where('seenAt', 'is', null)
    .$call(narrow)
    .returning('id')
    .execute();
  // One hint makes the person's other devices fetch the whole inbox again.
  if (first) ctx.announce('notification', first.id, [ctx.user.id], { admins: false });
};

export const markSeen = async (ctx, { ids, recordId, upToId }) => {
  await markSeenWhere(ctx, (query) => {
    if (ids) return query.where('id', 'in', ids);
    return recordId ? query.where('recordId', '=', recordId) : query.where('id', '<=', upToId);
  });
  return countUnread(ctx);
};

/** Covers all the person's agencies, so that switching between them silences nothing. */
export const listReminders = async ({ db, user, now }) => {
  const rows = await db
    .selectFrom('users')
    .innerJoin('agencies', 'agencies.id', 'users.agencyId')
    .innerJoin('assignments', 'assignments.providerId', 'users.id')
    .select(['assignments.id', 'providerId', 'reference', 'mode', 'start'])
    .select(['agencies.name', 'agencies.timeZone'])
    .where('users.authId', '=', user.authId)
    .where('users.active', '=', true)
    .where('status', '=', 'accepted')
    .where('start', '>', now)
    .orderBy('start')
    .limit(MAX_REMINDERS)
    .execute();
  const jobs = rows.map((row) => ({ ...row, otherAgency: row.providerId !== user.id && row.name }));
  return { items: remindersFor(jobs, now), nextCursor: null };
};
