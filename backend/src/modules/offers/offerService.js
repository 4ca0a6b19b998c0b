// Sending and withdrawing offers.
import {
  checkOfferable,
  hasStarted,
  MAX_PENDING_OFFERS,
  offerExpiry,
} from '#domain/assignments/offers.js';
import { dispatchProblem } from '#domain/assignments/problems.js';
import { statusAfter } from '#domain/assignments/states.js';
import { isEligible, joinObjections, objectionsTo } from '#domain/matching/eligibility.js';
import { takeableDates } from '#domain/matching/seriesRanking.js';
import { found, problem } from '#domain/problems.js';
import { groupBy } from '#domain/records.js';
import { changeAssignment, findAssignment } from '../assignments/assignmentStore.js';
import { loadNeeds } from '../matching/matchQueries.js';
import { offerableDates, suggestProviders } from '../matching/matchService.js';
import { notifyAboutJobs } from '../notifications/notificationService.js';
import { candidatesById, spanOf } from '../providers/roster.js';
import {
  endOffer,
  expireLapsedOffers,
  insertOffers,
  pendingOffersOf,
  withdrawPendingOffers,
} from './offerStore.js';

export const findCandidates = async (ctx, providerIds, jobs, options) => {
  const providers = await candidatesById(ctx, providerIds, spanOf(jobs), options);
  if (providers.length < providerIds.length)
    throw problem('not_found', { message: 'That provider was not found.' });
  return providers;
};

export const notEligible = (provider, needs) =>
  dispatchProblem('not_eligible', {
    message: `${provider.name} is not eligible. ${joinObjections(objectionsTo(provider, needs))}.`,
  });

/** Writes offers to those of `providers` who have none pending. Returns a `{...job, providerId}` for each. */
const writeOffers = async (ctx, job, providers, { automatic } = {}) => {
  const pending = await pendingOffersOf(ctx, job);
  const fresh = providers.filter(({ id }) => !pending.some(({ providerId }) => providerId === id));
  checkOfferable(job, pending.length + fresh.length, ctx.now);
  if (!fresh.length) return [];
  await insertOffers(
    ctx,
    job,
    fresh.map(({ id }) => id),
    { status: 'pending', expiresAt: offerExpiry(job, ctx.now, job.autoOffer?.waitMinutes) },
  );
  await changeAssignment(
    ctx,
    job,
    { status: statusAfter(job, 'offer'), unfilledReason: null },
    { action: 'offered', details: { names: fresh.map(({ name }) => name) }, automatic },
  );
  return fresh.map(({ id }) => ({ ...job, providerId: id }));
};

const pushOffers = async (ctx, sent) => {
  for (const [providerId, jobs] of groupBy(sent, 'providerId'))
    await notifyAboutJobs(ctx, [providerId], 'offer', jobs);
};

/** Offers a job to all of `providerIds`, or to none if one is not eligible. */
export const offerTo = async (ctx, id, providerIds, options) => {
  const job = await expireLapsedOffers(ctx, await findAssignment(ctx, id));
  checkOfferable(job, providerIds.length, ctx.now);
  const providers = await findCandidates(ctx, providerIds, [job]);
  const [needs] = await loadNeeds(ctx, [job]);
  const refused = providers.find((provider) => !isEligible(provider, needs));
  if (refused) throw notEligible(refused, needs);
  await pushOffers(ctx, await writeOffers(ctx, job, providers, options));
};

const findOfferableDates = async (ctx, id) => {
  const job = await findAssignment(ctx, id);
  if (!job.seriesId) throw dispatchProblem('not_in_series');
  const jobs = [];
  for (const date of await offerableDates(ctx, job)) jobs.push(await expireLapsedOffers(ctx, date));
  if (!jobs.length) checkOfferable(job, 0, ctx.now);
  return jobs;
};

/** Offers each provider every unfilled date, from this one on, that they can take. */
export const offerSeriesTo = async (ctx, id, providerIds) => {
  const jobs = await findOfferableDates(ctx, id);
  const providers = await findCandidates(ctx, providerIds, jobs);
  const dates = await loadNeeds(ctx, jobs);
  const takeable = takeableDates(dates);
  const datesOf = new Map(providers.map((provider) => [provider, new Set(takeable(provider))]));
  const refused = providers.find((provider) => !datesOf.get(provider).size);
  if (refused)
    throw dispatchProblem('not_eligible', {
      message: `${refused.name} can take none of these dates.`,
    });

  const sent = [];
  for (const [index, job] of jobs.entries())
    sent.push(
      ...(await writeOffers(
        ctx,
        job,
        providers.filter((provider) => datesOf.get(provider).has(dates[index])),
      )),
    );
  await pushOffers(ctx, sent);
};

/** Fills the job's free offer places with the best providers who have not been asked. */
export const offerToBest = async (ctx, id, { dates }) => {
  const jobs =
    dates === 'later'
      ? await findOfferableDates(ctx, id)
      : [await expireLapsedOffers(ctx, await findAssignment(ctx, id))];
  const pendingCount = (await pendingOffersOf(ctx, jobs[0])).length;
  checkOfferable(jobs[0], pendingCount + 1, ctx.now);
  const providerIds = await suggestProviders(ctx, jobs, MAX_PENDING_OFFERS - pendingCount);
  if (!providerIds.length) throw dispatchProblem('nobody_to_offer');
  await (dates === 'later' ? offerSeriesTo : offerTo)(ctx, id, providerIds);
  return { offered: providerIds.length };
};

export const withdrawOffer = async (ctx, id, { providerId }) => {
  const job = await findAssignment(ctx, id);
  const offer = found(
    (await pendingOffersOf(ctx, job)).find((pending) => pending.providerId === providerId),
  );
  await endOffer(ctx, job, offer, { status: 'withdrawn', withdrawnReason: 'withdrawn' });
  await notifyAboutJobs(ctx, [providerId], 'offer-withdrawn', [job]);
};

/** After a change of terms: withdraws the pending offers, and sends new ones to those still eligible. */
export const reissueOffers = async (ctx, jobs) => {
  const sent = [];
  for (const edited of jobs) {
    const job = await expireLapsedOffers(ctx, edited);
    const withdrawn = await withdrawPendingOffers(ctx, job, 'changed');
    if (!withdrawn.length) continue;
    const [needs] = await loadNeeds(ctx, [job]);
    const asked = hasStarted(job, ctx.now)
      ? []
      : await candidatesById(
          ctx,
          withdrawn.map(({ providerId }) => providerId),
          job,
        );
    const eligible = asked.filter((provider) => isEligible(provider, needs));
    if (eligible.length) sent.push(...(await writeOffers(ctx, job, eligible, { automatic: true })));
    else
      await changeAssignment(
        ctx,
        job,
        { status: statusAfter(job, 'reopen') },
        { action: 'reopened', automatic: true },
      );
  }
  await pushOffers(ctx, sent);
};
