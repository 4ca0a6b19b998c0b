// Every write of an offer's row, and what closing one means for its job.
import { isOfferOpen } from '#domain/assignments/offers.js';
import { statusAfter } from '#domain/assignments/states.js';
import { newId } from '../../db/rows.js';
import { activeAdminIds } from '../accounts/membershipService.js';
import { userNames } from '../accounts/userNames.js';
import { changeAssignment, findAssignment } from '../assignments/assignmentStore.js';
import { notifyAboutJobs } from '../notifications/notificationService.js';

export const offersOf = ({ db }, job) =>
  db.selectFrom('offers').selectAll().where('assignmentId', '=', job.id).orderBy('id').execute();

export const pendingOffersOf = async (ctx, job) =>
  (await offersOf(ctx, job)).filter(({ status }) => status === 'pending');

export const insertOffers = (ctx, job, providerIds, fields) =>
  ctx.db
    .insertInto('offers')
    .values(
      providerIds.map((providerId) => ({
        id: newId(),
        agencyId: job.agencyId,
        assignmentId: job.id,
        providerId,
        sentAt: ctx.now,
        ...fields,
      })),
    )
    .execute();

const closeOffers = (ctx, fields) =>
  ctx.db
    .updateTable('offers')
    .set({ ...fields, closedAt: ctx.now })
    .returningAll();

export const markAccepted = (ctx, offer) =>
  closeOffers(ctx, { status: 'accepted' }).where('id', '=', offer.id).execute();

const withdraw = (status) => (ctx, job, withdrawnReason, onlyProviderId) =>
  closeOffers(ctx, { status: 'withdrawn', withdrawnReason })
    .where('assignmentId', '=', job.id)
    .where('status', '=', status)
    .$if(Boolean(onlyProviderId), (offers) => offers.where('providerId', '=', onlyProviderId))
    .execute();

/** Both leave the job's own status to the caller, and return the offers that they closed. */
export const withdrawPendingOffers = withdraw('pending');
export const releaseAcceptedOffer = withdraw('accepted');

/** Closes one pending offer. The job opens again if that was its last, and is returned as it now is. */
export const endOffer = async (ctx, job, offer, fields, { automatic, reason, quietly } = {}) => {
  await closeOffers(ctx, fields).where('id', '=', offer.id).execute();
  const wasLast = !(await pendingOffersOf(ctx, job)).length;
  const unanswered = fields.status !== 'withdrawn';
  const changes = wasLast
    ? { status: statusAfter(job, 'reopen'), unfilledReason: unanswered ? 'declined' : null }
    : {};
  const nameOf = await userNames(ctx, [offer.providerId]);
  const after = await changeAssignment(ctx, job, changes, {
    action: `offer-${fields.status}`,
    details: { names: [nameOf(offer.providerId)], reason },
    automatic,
  });
  if (wasLast && (unanswered || automatic) && !job.autoOffer && !quietly)
    await notifyAboutJobs(ctx, await activeAdminIds(ctx), 'unfilled', [job]);
  return after;
};

/** Closes the job's offers whose time has passed, and returns it as it now is. */
export const expireLapsedOffers = async (ctx, job) => {
  let current = job;
  for (const offer of await pendingOffersOf(ctx, job)) {
    if (!isOfferOpen(offer, ctx.now))
      current = await endOffer(ctx, current, offer, { status: 'expired' }, { automatic: true });
  }
  return current;
};

export const findSettled = async (ctx, id) =>
  expireLapsedOffers(ctx, await findAssignment(ctx, id));
