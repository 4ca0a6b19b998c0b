// What an admin should know about the provider they are writing to.
import { BOOKED_STATUSES } from '#domain/assignments/states.js';
import { availabilityWithin } from '#domain/availability/expand.js';
import { pick } from '#domain/records.js';
import { standingDuring, thisMinute } from '#domain/schedule/standing.js';
import { instantsOf } from '#domain/time/instants.js';
import { assignmentRows } from '../assignments/assignmentStore.js';
import { candidatesById } from '../providers/roster.js';
import { findThread } from './threadService.js';

const brief = (job) => (job ? pick(job, ['id', 'reference', 'title', 'start', 'end']) : null);

export const describeStanding = async (ctx, threadId) => {
  const { providerId } = await findThread(ctx, threadId);
  const minute = thisMinute(ctx.now);
  const [provider] = await candidatesById(ctx, [providerId], instantsOf(minute));
  const availability = availabilityWithin(minute, ctx.agency.timeZone)(provider.blocks);
  const [first, second] = await assignmentRows(ctx)
    .where('providerId', '=', providerId)
    .where('status', 'in', BOOKED_STATUSES)
    .where('end', '>', ctx.now)
    .orderBy('start')
    .limit(2)
    .execute();
  const isUnderWay = first?.start <= ctx.now;
  return {
    standing: standingDuring(minute, availability, provider.bookings),
    currentJob: brief(isUnderWay && first),
    nextJob: brief(isUnderWay ? second : first),
  };
};
