// Keeps each booked job's `duringTimeOff` flag true, and warns both sides when it is raised.
import { fallsInTimeOff } from '#domain/availability/timeOff.js';
import { pick } from '#domain/records.js';
import { activeAdminIds } from '../accounts/membershipService.js';
import { assignmentRows, changeAssignment } from '../assignments/assignmentStore.js';
import { endingAfter } from '../assignments/jobSpans.js';
import { notifyAboutJobs } from '../notifications/notificationService.js';
import { blocksFrom } from './availabilityQueries.js';

// Someone who has checked in is there, and may well tap "busy" for that very reason.
const allComingJobs = (ctx) =>
  assignmentRows(ctx).where('status', '=', 'accepted').$call(endingAfter(ctx.now));

const comingJobs = (ctx, providerId) =>
  allComingJobs(ctx).where('providerId', '=', providerId).orderBy('start');

const summarise = (job) => pick(job, ['id', 'reference', 'title', 'start', 'end']);

export const jobsInTimeOff = async (ctx, providerId) =>
  (await comingJobs(ctx, providerId).where('duringTimeOff', '=', true).execute()).map(summarise);

/** Returns the jobs that it flagged. Only one that `isUnagreed` can be, though a flag that is up stays so. */
const flagJobs = async (ctx, providerId, blocks, isUnagreed) => {
  const raised = [];
  for (const job of await comingJobs(ctx, providerId).execute()) {
    const duringTimeOff =
      fallsInTimeOff(job, blocks, ctx.agency.timeZone) && (job.duringTimeOff || isUnagreed(job));
    if (duringTimeOff === job.duringTimeOff) continue;
    const action = duringTimeOff ? 'time-off-clash' : 'time-off-cleared';
    await changeAssignment(ctx, job, { duringTimeOff }, { action });
    if (duringTimeOff) raised.push(job);
  }
  if (raised.length)
    await notifyAboutJobs(
      ctx,
      [providerId, ...(await activeAdminIds(ctx))],
      'time-off-clash',
      raised,
    );
  return raised.map(summarise);
};

/**
 * Returns the jobs that this change of blocks put in time off. A job that was taken while its time
 * was already marked unavailable is a choice that both sides confirmed, and is left unflagged.
 */
export const flagJobsInTimeOff = (ctx, providerId, before, after) =>
  flagJobs(ctx, providerId, after, (job) => !fallsInTimeOff(job, before, ctx.agency.timeZone));

/** Nobody has confirmed a job's new time against its holder's time off. */
export const flagMovedJobs = async (ctx, { providerId, assignmentIds }) =>
  flagJobs(ctx, providerId, await blocksFrom(ctx, providerId), ({ id }) =>
    assignmentIds.includes(id),
  );

/** Blocks are on the wall clock and jobs are not, so a new time zone moves one against the other. */
export const flagJobsInNewZone = async (ctx, { before: { timeZone } }) => {
  if (timeZone === ctx.agency.timeZone) return;
  const holders = await allComingJobs(ctx).clearSelect().select('providerId').distinct().execute();
  for (const { providerId } of holders) {
    const blocks = await blocksFrom(ctx, providerId);
    await flagJobs(ctx, providerId, blocks, (job) => !fallsInTimeOff(job, blocks, timeZone));
  }
};

/** Lowers the flag of a job that has moved out of the time off, or away from its holder. */
export const settleTimeOff = async (ctx, { before, after }) => {
  if (!before.duringTimeOff || !after.duringTimeOff) return;
  const stands =
    after.status === 'accepted' &&
    after.providerId === before.providerId &&
    fallsInTimeOff(after, await blocksFrom(ctx, after.providerId), ctx.agency.timeZone);
  // Part of the change that is being recorded and announced, so it makes no entry of its own.
  if (!stands)
    await ctx.db
      .updateTable('assignments')
      .set({ duringTimeOff: false })
      .where('id', '=', after.id)
      .execute();
};
