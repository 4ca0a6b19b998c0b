// A notification is stored in the transaction that causes it, with what must still be done about it.
import { emailDueAt } from '#domain/notifications/email.js';
import { assignmentMessage } from '#domain/notifications/messages.js';
import { insertAll, newId } from '../../db/rows.js';
import { push } from './pushDelivery.js';

/** Stores and pushes notifications that differ from person to person, in one insert. */
export const notifyEach = async (ctx, notices) => {
  const rows = notices.map(({ userId, kind, message, assignmentId = null, record = null }) => ({
    id: newId(),
    agencyId: ctx.agency.id,
    userId,
    kind,
    message,
    assignmentId,
    record,
    recordId: record?.id ?? assignmentId,
    createdAt: ctx.now,
    seenAt: null,
    pushPendingSince: ctx.now,
    emailDueAt: ctx.gateways.mail && assignmentId ? emailDueAt(kind, ctx.now) : null,
  }));
  await insertAll(ctx.db, 'notifications', rows);
  for (const row of rows) {
    ctx.announce('notification', row.id, [row.userId], { admins: false });
    ctx.afterCommit(() => push(ctx, row));
  }
};

/** `message` may show on a locked phone, so it names no client, consumer or place. `record` is `{kind, id}`. */
export const notify = (ctx, userIds, notice) =>
  notifyEach(
    ctx,
    userIds.map((userId) => ({ userId, ...notice })),
  );

/** One notification for a job, or for several dates of a series. */
export const notifyAboutJobs = (ctx, userIds, kind, [job, ...others]) =>
  notify(ctx, userIds, {
    kind,
    message: assignmentMessage(kind, job, ctx.agency.timeZone, others.length),
    assignmentId: job.id,
    record: { kind: 'assignment', id: job.id },
  });
