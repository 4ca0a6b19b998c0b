// Assignments as the caller may see them.
import { offerStatusAt } from '#domain/assignments/offers.js';
import { adminView, providerView } from '#domain/assignments/visibility.js';
import { problem } from '#domain/problems.js';
import { groupBy, indexBy, pick, valuesOf } from '#domain/records.js';
import { whereIn } from '../../db/rows.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { userNames } from '../accounts/userNames.js';
import { findAssignment } from './assignmentStore.js';

export const presentOffer = (offer, now) => ({
  ...pick(offer, [
    'id',
    'assignmentId',
    'providerId',
    'direct',
    'sentAt',
    'expiresAt',
    'seenAt',
    'closedAt',
    'withdrawnReason',
    'declineReason',
  ]),
  status: offerStatusAt(offer, now),
});

/** The calling provider's latest offer of each job, by the job's id. */
export const ownOffers = async ({ db, user }, jobs) => {
  const own = db.selectFrom('offers').selectAll().where('providerId', '=', user.id);
  // Asked for them in order, SQLite would walk all of the provider's offers.
  const offers = await whereIn(own, 'assignmentId', valuesOf(jobs, 'id'));
  return indexBy(
    offers.sort((a, b) => (a.id < b.id ? -1 : 1)),
    'assignmentId',
  );
};

/** A job and the caller's offer of it. A provider who never had one gets a 404; a direct assignment counts as one. */
export const findOwnAssignment = async (ctx, id) => {
  const job = await findAssignment(ctx, id);
  const offer = (await ownOffers(ctx, [job])).get(id);
  if (!offer) throw problem('not_found');
  return { job, offer };
};

const seatsByTeam = async ({ db }, jobs) =>
  groupBy(
    await whereIn(
      db
        .selectFrom('assignments')
        .leftJoin('users', 'users.id', 'providerId')
        .select([
          'assignments.id',
          'teamId',
          'seat',
          'seatLabel',
          'status',
          'users.name as providerName',
        ])
        .where('status', '!=', 'cancelled')
        .orderBy('seat'),
      'teamId',
      valuesOf(jobs, 'teamId'),
    ),
    'teamId',
  );

const teamOf = (seats, fields) =>
  seats
    ? {
        size: seats.length,
        filled: seats.filter((seat) => seat.providerName).length,
        seats: seats.map((seat) => pick(seat, fields)),
      }
    : null;

const presentToAdmin = async (ctx, jobs, teams) => {
  const nameOf = await userNames(ctx, valuesOf(jobs, 'providerId'));
  return jobs.map((job) => ({
    ...adminView(job),
    providerName: nameOf(job.providerId),
    team: teamOf(teams.get(job.teamId), ['id', 'seat', 'seatLabel', 'status', 'providerName']),
  }));
};

const presentToProvider = async (ctx, jobs, teams) => {
  const offers = await ownOffers(ctx, jobs);
  return jobs.map((job) => {
    const offer = offers.get(job.id);
    const view = providerView(job, ctx.user.id, offer, ctx.now);
    const team =
      view.view === 'full'
        ? teamOf(teams.get(job.teamId), ['seat', 'seatLabel', 'providerName'])
        : null;
    return { ...view, team, offer: offer ? presentOffer(offer, ctx.now) : null };
  });
};

export const presentAssignments = async (ctx, jobs) =>
  (isAdmin(ctx) ? presentToAdmin : presentToProvider)(ctx, jobs, await seatsByTeam(ctx, jobs));

export const showAssignment = async (ctx, id) => {
  const [view] = await presentAssignments(ctx, [await findAssignment(ctx, id)]);
  if (!isAdmin(ctx) && !view.offer) throw problem('not_found');
  return view;
};
