// A notification is stored in the transaction that causes it, and pushed after the commit.
import { assignmentMessage } from '#domain/notifications/messages.js';
import { pick } from '#domain/records.js';
import { insertAll, newId, pageOf } from '../../db/rows.js';

const FIELDS = ['id', 'kind', 'message', 'assignmentId', 'record', 'createdAt', 'seenAt'];

/** `message` may show on a locked phone, so it names no client, consumer or place. `record` is `{kind, id}`. */
export const notify = async (
  ctx,
  userIds,
  { kind, message, assignmentId = null, record = null },
) => {
  const rows = userIds.map((userId) => ({
    id: newId(),
    agencyId: ctx.agency.id,
    userId,
    kind,
    message,
    assignmentId,
    record,
    createdAt: ctx.now,
    seenAt: null,
  }));
  await insertAll(ctx.db, 'notifications', rows);
  for (const row of rows) {
    ctx.announce('notification', row.id, [row.userId], { admins: false });
    ctx.afterCommit(() => ctx.gateways.push.send(row.userId, pick(row, FIELDS)));
  }
};

/** One notification for a job, or for several dates of a series. */
export const notifyAboutJobs = (ctx, userIds, kind, [job, ...others]) =>
  notify(ctx, userIds, {
    kind,
    message: assignmentMessage(kind, job, ctx.agency.timeZone, others.length),
    assignmentId: job.id,
    record: { kind: 'assignment', id: job.id },
  });

export const listNotifications = ({ db, user }, page) =>
  pageOf(
    db.selectFrom('notifications').select(FIELDS).where('userId', '=', user.id),
    page,
    ['id'],
    'desc',
  );
