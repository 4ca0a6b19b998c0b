import { HELD_STATUSES } from '#domain/assignments/states.js';
import { needsOf } from '#domain/matching/needs.js';
import { indexBy, valuesOf } from '#domain/records.js';
import { whereIn } from '../../db/rows.js';

const RECENT_JOBS_OF_CONSUMER = 50;

/** What each of `jobs` asks of a provider, in the same order. */
export const loadNeeds = async ({ db, agency }, jobs) => {
  const clientIds = valuesOf(jobs, 'clientId');
  const consumerKeys = valuesOf(jobs, 'consumerKey');
  const clients = indexBy(
    await whereIn(db.selectFrom('clients').selectAll(), 'id', clientIds),
    'id',
  );
  const entries = db
    .selectFrom('listEntries')
    .select(['providerId', 'list', 'clientId', 'consumerKey'])
    .where('agencyId', '=', agency.id);
  const listEntries = [
    ...(await whereIn(entries, 'clientId', clientIds)),
    ...(await whereIn(entries, 'consumerKey', consumerKeys)),
  ];
  return jobs.map((job) =>
    needsOf(job, { agency, client: clients.get(job.clientId), listEntries }),
  );
};

/** Who has worked with this job's consumer, or holds another date of its series. */
export const loadContinuity = async ({ db, agency }, job) => {
  const held = db
    .selectFrom('assignments')
    .select('providerId')
    .where('status', 'in', HELD_STATUSES)
    .where('id', '!=', job.id);
  const withConsumer = job.consumerKey
    ? await held
        .where('agencyId', '=', agency.id)
        .where('consumerKey', '=', job.consumerKey)
        .orderBy('start', 'desc')
        .limit(RECENT_JOBS_OF_CONSUMER)
        .execute()
    : [];
  const inSeries = job.seriesId ? await held.where('seriesId', '=', job.seriesId).execute() : [];
  return new Map([
    ...withConsumer.map(({ providerId }) => [providerId, 'consumer']),
    ...inSeries.map(({ providerId }) => [providerId, 'series']),
  ]);
};
