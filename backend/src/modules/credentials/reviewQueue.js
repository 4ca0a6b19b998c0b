// Pending credentials, those that unblock upcoming jobs first.
import { BOOKED_STATUSES, isBooked, UNFILLED_STATUSES } from '#domain/assignments/states.js';
import { inReviewOrder, jobsWaitingOn } from '#domain/credentials/compliance.js';
import { indexBy } from '#domain/records.js';
import { sliceOf } from '../../db/rows.js';
import { letOthersRun } from '../../runtime/pacing.js';
import { loadNeeds } from '../matching/matchQueries.js';
import { upcomingJobs } from '../matching/recheckService.js';
import { allProviders } from '../providers/roster.js';
import { presentFromRoster } from './credentialViews.js';

const JOBS_AHEAD = 500;
const PROVIDERS_PER_TURN = 200;

const jobsInNeed = async (ctx) => {
  const ahead = upcomingJobs(ctx)
    .select(['status', 'providerId'])
    .orderBy('start')
    .limit(JOBS_AHEAD);
  const jobs = [
    ...(await ahead
      .where('status', 'in', BOOKED_STATUSES)
      .where('atRiskReason', 'is not', null)
      .execute()),
    ...(await ahead.where('status', 'in', UNFILLED_STATUSES).execute()),
  ];
  const needs = await loadNeeds(ctx, jobs);
  return jobs.map((job, index) => ({
    needs: needs[index],
    reference: job.reference,
    start: job.start,
    holderId: isBooked(job) ? job.providerId : null,
  }));
};

export const reviewQueue = async (ctx, query) => {
  const providers = (await allProviders(ctx)).filter(
    ({ active, credentials }) => active && credentials.some(({ status }) => status === 'pending'),
  );
  const jobs = providers.length
    ? (await jobsInNeed(ctx)).filter(({ needs }) => needs.credentials.length)
    : [];
  const queue = [];
  for (const [index, provider] of providers.entries()) {
    if (index && index % PROVIDERS_PER_TURN === 0) await letOthersRun();
    queue.push(...jobsWaitingOn(provider, jobs));
  }

  const page = sliceOf(queue.sort(inReviewOrder), query);
  const waiting = indexBy(page.items, 'id');
  const items = (await presentFromRoster(ctx, page.items)).map((credential) => {
    const { atRisk, unfilled, next } = waiting.get(credential.id);
    return { ...credential, unblocks: { atRisk, unfilled, next } };
  });
  return { ...page, items };
};
