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
import { takeableChecks } from '#domain/matching/seriesRanking.js';
import { found, Problem, problem } from '#domain/problems.js';
import { groupBy } from '#domain/records.js';
import { formatInstant } from '#domain/time/format.js';
import { changeAssignment, findAssignment } from '../assignments/assignmentStore.js';
import { loadNeeds } from '../matching/matchQueries.js';
import { offerableDates, suggestProviders } from '../matching/matchService.js';
import { notifyAboutJobs } from '../notifications/notificationService.js';
import { candidatesById, spanOf } from '../providers/roster.js';
import {
  endOffer,
  expireLapsedOffers,
  findSettled,
  insertOffers,
  pendingOffersOf,
  withdrawPendingOffers,
} from './offerStore.js';

export const findCandidates = async (ctx, providerIds, jobs) => {
  const providers = await candidatesById(ctx, providerIds, spanOf(jobs));
  if (providers.length < providerIds.length)
    throw problem('not_found', { message: 'That provider was not found.' });
  return providers;
};

export const notEligible = (provider, needs) =>
  dispatchProblem('not_eligible', {
    message: `${provider.name} is not eligible. ${joinObjections(objectionsTo(provider, needs))}.`,
  });

/** Writes offers to those of `providers` who have none pending. Returns a `{...job, providerId}` for each. */
export const writeOffers = async (ctx, job, providers, { automatic } = {}) => {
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

/** One notification for each provider among `jobs`, which are `{...job, providerId}`. */
export const tellProviders = async (ctx, kind, jobs) => {
  for (const [providerId, theirs] of groupBy(jobs, 'providerId'))
    await notifyAboutJobs(ctx, [providerId], kind, theirs);
};

/** Offers a job to providers who are known to be eligible. */
export const sendOffers = async (ctx, job, providers, options) =>
  tellProviders(ctx, 'offer', await writeOffers(ctx, job, providers, options));

/** Offers a job to all of `providerIds`, or to none if one is not eligible. */
export const offerTo = async (ctx, id, providerIds) => {
  const job = await findSettled(ctx, id);
  checkOfferable(job, providerIds.length, ctx.now);
  const providers = await findCandidates(ctx, providerIds, [job]);
  const [needs] = await loadNeeds(ctx, [job]);
  const refused = providers.find((provider) => !isEligible(provider, needs));
  if (refused) throw notEligible(refused, needs);
  await sendOffers(ctx, job, providers);
};

const findOfferableDates = async (ctx, id) => {
  const job = await findAssignment(ctx, id);
  if (!job.seriesId) throw dispatchProblem('not_in_series');
  const jobs = [];
  for (const date of await offerableDates(ctx, job)) jobs.push(await expireLapsedOffers(ctx, date));
  if (!jobs.length) checkOfferable(job, 0, ctx.now);
  return jobs;
};

const naming =
  (job, { timeZone }) =>
  (error) => {
    if (error instanceof Problem)
      error.message = `${formatInstant(job.start, timeZone)}: ${error.message}`;
    throw error;
  };

const sendSeriesOffers = async (ctx, jobs, providers) => {
  const checks = takeableChecks(await loadNeeds(ctx, jobs));
  const refused = providers.find((provider) => !checks.some((canTake) => canTake(provider)));
  if (refused)
    throw dispatchProblem('not_eligible', {
      message: `${refused.name} can take none of these dates.`,
    });

  const sent = [];
  for (const [index, job] of jobs.entries()) {
    const takers = providers.filter(checks[index]);
    sent.push(...(await writeOffers(ctx, job, takers).catch(naming(job, ctx.agency))));
  }
  await tellProviders(ctx, 'offer', sent);
};

/** Offers each provider every unfilled date, from this one on, that they can take. */
export const offerSeriesTo = async (ctx, id, providerIds) => {
  const jobs = await findOfferableDates(ctx, id);
  await sendSeriesOffers(ctx, jobs, await findCandidates(ctx, providerIds, jobs));
};

/** Fills the job's free offer places with the best providers who have not been asked. */
export const offerToBest = async (ctx, id, { dates }) => {
  const jobs = dates === 'later' ? await findOfferableDates(ctx, id) : [await findSettled(ctx, id)];
  let mostPending = 0;
  for (const job of jobs)
    mostPending = Math.max(mostPending, (await pendingOffersOf(ctx, job)).length);
  checkOfferable(jobs[0], mostPending + 1, ctx.now);
  const providers = await suggestProviders(ctx, jobs, MAX_PENDING_OFFERS - mostPending);
  if (!providers.length) throw dispatchProblem('nobody_to_offer');
  if (jobs.length > 1) await sendSeriesOffers(ctx, jobs, providers);
  else await sendOffers(ctx, jobs[0], providers);
  return { offered: providers.length };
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
  const dropped = [];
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
    for (const { providerId } of withdrawn)
      if (!eligible.some(({ id }) => id === providerId)) dropped.push({ ...job, providerId });
    if (eligible.length) sent.push(...(await writeOffers(ctx, job, eligible, { automatic: true })));
    else
      await changeAssignment(
        ctx,
        job,
        { status: statusAfter(job, 'reopen') },
        { action: 'reopened', automatic: true },
      );
  }
  await tellProviders(ctx, 'offer', sent);
  await tellProviders(ctx, 'offer-withdrawn', dropped);
};
