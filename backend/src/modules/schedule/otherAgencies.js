// A person's job here is busy time on their calendar at each of their other agencies.
import { HELD_STATUSES } from '#domain/assignments/states.js';
import { unique } from '#domain/records.js';
import { adminsRoom, userRoom } from '../../runtime/createRuntime.js';

const holderOf = (job) => (HELD_STATUSES.includes(job.status) ? job.providerId : null);
const busyTimeOf = (job) => [holderOf(job), job.start, job.end, job.status === 'completed'].join();

/** Tells the person there, and those admins with whom they share their busy times. */
export const announceBusyTime = async (ctx, { before, after }) => {
  const holders = unique([holderOf(before), holderOf(after)].filter(Boolean));
  if (!holders.length || busyTimeOf(before) === busyTimeOf(after)) return;
  const memberships = await ctx.db
    .selectFrom('users as here')
    .innerJoin('users as there', 'there.authId', 'here.authId')
    .innerJoin('providerProfiles', 'providerProfiles.userId', 'there.id')
    .select(['there.id', 'there.agencyId', 'sharesBusyTimes'])
    .where('here.id', 'in', holders)
    .where('there.agencyId', '!=', ctx.agency.id)
    .where('there.active', '=', true)
    .execute();
  for (const { id, agencyId, sharesBusyTimes } of memberships) {
    const rooms = [userRoom(id), ...(sharesBusyTimes ? [adminsRoom(agencyId)] : [])];
    ctx.afterCommit(() =>
      ctx.live.emit('emit', rooms, 'record:changed', { kind: 'availability', id }),
    );
  }
};
