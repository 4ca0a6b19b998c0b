// What happens once a provider holds a job: returning it, working it, and correcting its times.
import { canCheckIn, refuseFutureWork, returnSchemaFor } from '#domain/assignments/holding.js';
import {
  NO_HOLD_FLAGS,
  NO_HOLDER,
  NO_WARNINGS,
  refuseStaleCopy,
} from '#domain/assignments/changes.js';
import { dispatchProblem } from '#domain/assignments/problems.js';
import { isHeldBy, statusAfter } from '#domain/assignments/states.js';
import { parseFields } from '#domain/fields.js';
import { wholeMinute } from '#domain/time/instants.js';
import { newId } from '../../db/rows.js';
import { activeAdminIds } from '../accounts/membershipService.js';
import { writeAboutJob } from '../chat/messageService.js';
import { notifyAboutJobs } from '../notifications/notificationService.js';
import { releaseAcceptedOffer } from '../offers/offerStore.js';
import { changeAssignment, findAssignment } from './assignmentStore.js';
import { findOwnAssignment } from './assignmentViews.js';

const findHeld = async (ctx, id) => {
  const { job } = await findOwnAssignment(ctx, id);
  if (!isHeldBy(job, ctx.user.id))
    throw dispatchProblem(job.status === 'cancelled' ? 'assignment_cancelled' : 'not_holder');
  return job;
};

export const returnAssignment = async (ctx, id, input) => {
  const job = await findHeld(ctx, id);
  const status = statusAfter(job, 'return');
  const { reason = null } = parseFields(returnSchemaFor(job, ctx.now), input);
  await ctx.db
    .insertInto('returnEvents')
    .values({ id: newId(), assignmentId: id, providerId: ctx.user.id, reason, at: ctx.now })
    .execute();
  await releaseAcceptedOffer(ctx, job, 'returned');
  await changeAssignment(
    ctx,
    job,
    { ...NO_HOLDER, status, unfilledReason: 'returned', version: job.version + 1 },
    { action: 'returned', details: { reason } },
  );
  await notifyAboutJobs(ctx, await activeAdminIds(ctx), 'returned', [job]);
};

export const acknowledge = async (ctx, id, copy) => {
  const job = await findHeld(ctx, id);
  refuseStaleCopy(job, copy);
  if (job.awaitingAcknowledgement)
    await changeAssignment(
      ctx,
      job,
      { awaitingAcknowledgement: false },
      { action: 'acknowledged' },
    );
};

export const acknowledgeSeries = async (ctx, _id, { dates }) => {
  for (const date of dates) await acknowledge(ctx, date.id, date);
};

// The first check-in and the first check-out win; a repeat changes nothing.
export const checkIn = async (ctx, id) => {
  const job = await findHeld(ctx, id);
  if (job.checkInAt) return;
  if (!canCheckIn(job, ctx.now)) throw dispatchProblem('too_early_to_check_in');
  await changeAssignment(
    ctx,
    job,
    { status: statusAfter(job, 'checkIn'), checkInAt: wholeMinute(ctx.now) },
    { action: 'checked-in' },
  );
};

export const checkOut = async (ctx, id, { noShow }) => {
  const job = await findHeld(ctx, id);
  if (job.checkOutAt) return;
  await changeAssignment(
    ctx,
    job,
    {
      status: statusAfter(job, 'checkOut'),
      checkOutAt: wholeMinute(ctx.now),
      noShow,
      ...NO_WARNINGS,
    },
    { action: 'checked-out', details: { noShow } },
  );
};

export const requestCorrection = async (ctx, id, times) => {
  const job = await findHeld(ctx, id);
  refuseFutureWork(times, ctx.now);
  await changeAssignment(
    ctx,
    job,
    { correctionRequest: times },
    { action: 'correction-requested', details: times },
  );
  await notifyAboutJobs(ctx, await activeAdminIds(ctx), 'correction-requested', [job]);
};

export const declineCorrection = async (ctx, id, { reason = null }) => {
  const job = await findAssignment(ctx, id);
  if (!job.correctionRequest) return;
  await changeAssignment(
    ctx,
    job,
    { correctionRequest: null },
    { action: 'correction-declined', details: { reason } },
  );
  await notifyAboutJobs(ctx, [job.providerId], 'correction-declined', [job]);
  if (reason) await writeAboutJob(ctx, job, `Time correction declined: ${reason}`);
};

export const setWorkedTimes = async (ctx, id, times) => {
  const job = await findAssignment(ctx, id);
  const changes = {
    status: statusAfter(job, 'setTimes'),
    checkInAt: times.checkInAt,
    checkOutAt: times.checkOutAt,
    noShow: times.noShow ?? job.noShow,
    ...NO_HOLD_FLAGS,
  };
  await changeAssignment(ctx, job, changes, { action: 'times-set', details: times });
  await notifyAboutJobs(ctx, [job.providerId], 'times-set', [job]);
};
