// How a job gets its holder: a provider accepts, or an admin assigns.
import { NO_HOLDER } from '#domain/assignments/changes.js';
import { checkAcceptable, isOfferOpen } from '#domain/assignments/offers.js';
import { dispatchProblem } from '#domain/assignments/problems.js';
import { isHeldBy, statusAfter } from '#domain/assignments/states.js';
import {
  describeClash,
  findClash,
  isEligible,
  joinObjections,
  objectionsTo,
  withoutPrivateObjections,
} from '#domain/matching/eligibility.js';
import { Problem } from '#domain/problems.js';
import {
  changeAssignment,
  findAssignment,
  thisAndLaterDates,
} from '../assignments/assignmentStore.js';
import { findOwnAssignment, ownOffers } from '../assignments/assignmentViews.js';
import { loadNeeds } from '../matching/matchQueries.js';
import { notifyAboutJobs } from '../notifications/notificationService.js';
import { holdPerson } from '../providers/roster.js';
import { advanceOffers } from './autoOfferService.js';
import { findCandidates, notEligible } from './offerService.js';
import {
  endOffer,
  insertOffers,
  markAccepted,
  releaseAcceptedOffer,
  withdrawPendingOffers,
} from './offerStore.js';

const heldBy = (ctx, job, providerId, action) => ({
  ...NO_HOLDER,
  status: statusAfter(job, action),
  providerId,
  acceptedAt: ctx.now,
  unfilledReason: null,
  autoOffer: null,
  version: job.version + 1,
});

/** Makes every check before its first write, so a refusal leaves the transaction untouched. */
export const acceptOffer = async (ctx, id, { version }) => {
  const { job, offer } = await findOwnAssignment(ctx, id);
  if (isHeldBy(job, ctx.user.id)) return;
  checkAcceptable(job, offer, version, ctx.now);

  const [member] = await findCandidates(ctx, [ctx.user.id], [job]);
  const provider = await holdPerson(ctx, member, job);
  const [needs] = await loadNeeds(ctx, [job]);
  const clash = findClash(provider, needs);
  if (clash)
    throw dispatchProblem('overlapping_assignment', {
      detail: describeClash(clash, ctx.agency.timeZone),
    });
  if (!isEligible(provider, needs)) {
    throw dispatchProblem('not_eligible', {
      message: 'You cannot take this job.',
      detail: joinObjections(withoutPrivateObjections(objectionsTo(provider, needs))) || undefined,
    });
  }

  await markAccepted(ctx, offer);
  await withdrawPendingOffers(ctx, job, 'taken');
  await changeAssignment(ctx, job, heldBy(ctx, job, provider.id, 'accept'), { action: 'accepted' });
};

/** Accepts each of `dates` that fits, and says why not for the rest. */
export const acceptSeries = async (ctx, id, { dates }) => {
  await findOwnAssignment(ctx, id);
  const skipped = [];
  for (const date of dates) {
    try {
      await acceptOffer(ctx, date.id, date);
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      skipped.push({ assignmentId: date.id, ...error.toJSON() });
    }
  }
  return { accepted: dates.length - skipped.length, skipped };
};

export const declineOffer = async (ctx, id, { reason = null, dates }) => {
  const { job: first, offer } = await findOwnAssignment(ctx, id);
  if (offer.status === 'declined') return;
  if (!isOfferOpen(offer, ctx.now)) throw dispatchProblem('offer_closed');
  const jobs = dates === 'later' ? await thisAndLaterDates(ctx, first) : [first];
  const offers = await ownOffers(ctx, jobs);
  for (const job of jobs.filter((date) => offers.get(date.id)?.status === 'pending')) {
    await endOffer(
      ctx,
      job,
      offers.get(job.id),
      { status: 'declined', declineReason: reason },
      { reason, quietly: job !== first },
    );
    await advanceOffers(ctx, job.id);
  }
};

export const reassign = async (ctx, id, { providerId }) => {
  const job = await findAssignment(ctx, id);
  const changes = heldBy(ctx, job, providerId, 'reassign');
  if (job.providerId === providerId) return;
  const [provider] = await findCandidates(ctx, [providerId], [job]);
  const [needs] = await loadNeeds(ctx, [job]);
  if (!isEligible(provider, needs)) throw notEligible(provider, needs);

  // The agency may not see the person's other work, so a clash with it goes to them to settle.
  const clashes = Boolean(findClash(await holdPerson(ctx, provider, job), needs));

  await releaseAcceptedOffer(ctx, job, 'reassigned');
  await withdrawPendingOffers(ctx, job, 'assigned', providerId);
  await withdrawPendingOffers(ctx, job, 'taken');
  await insertOffers(ctx, job, [providerId], {
    status: 'accepted',
    direct: true,
    expiresAt: ctx.now,
    closedAt: ctx.now,
  });
  await changeAssignment(
    ctx,
    job,
    { ...changes, awaitingAcknowledgement: clashes },
    { action: 'assigned', details: { names: [provider.name] } },
  );
  await notifyAboutJobs(ctx, [providerId], clashes ? 'assigned-with-clash' : 'assigned', [job]);
  if (job.providerId) await notifyAboutJobs(ctx, [job.providerId], 'reassigned', [job]);
};
