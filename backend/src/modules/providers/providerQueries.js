// Loads providers with all that matching needs to know of them.
import { isOnSite } from '#domain/assignments/kinds.js';
import { HELD_STATUSES } from '#domain/assignments/states.js';
import { CLEARANCE_FIELDS } from '#domain/credentials/clearance.js';
import { searchKey } from '#domain/fields.js';
import { groupBy, indexBy } from '#domain/records.js';
import { addDays } from '#domain/time/calendar.js';
import { rangeOf } from '#domain/time/instants.js';
import { whereIn } from '../../db/rows.js';
import { endingAfter } from '../assignments/jobSpans.js';
import { blockRows } from '../availability/availabilityQueries.js';

export const providerRows = ({ db, agency }) =>
  db
    .selectFrom('users')
    .innerJoin('providerProfiles', 'providerProfiles.userId', 'users.id')
    .select(['users.id', 'authId', 'name', 'email', 'phone', 'active', 'profileComplete'])
    .select(['agencyId', 'role'])
    .selectAll('providerProfiles')
    .where('agencyId', '=', agency.id)
    .where('role', '=', 'provider');

/** Held jobs that reach past `start`, and begin before `end` if there is one. */
const heldJobs = (db, { start, end }) =>
  db
    .selectFrom('assignments')
    .select([
      'assignments.id',
      'providerId',
      'reference',
      'start',
      'end',
      'status',
      'mode',
      'lat',
      'lng',
    ])
    .where('status', 'in', HELD_STATUSES)
    .$call(endingAfter(start))
    .$if(Boolean(end), (query) => query.where('start', '<', end))
    .orderBy('start');

const toBooking = (job) => {
  const { start, end } = rangeOf(job);
  const site = isOnSite(job) ? { lat: job.lat, lng: job.lng } : null;
  return {
    id: job.id,
    reference: job.reference,
    start,
    end,
    site,
    completed: job.status === 'completed',
  };
};

/** Adds `credentials`, and the `blocks` and `bookings` that bear on `span`, to rows of `providerRows`. */
export const withMatchFacts = async ({ db }, rows, span) => {
  const ids = rows.map(({ id }) => id);
  const byProvider = async (query) =>
    groupBy(await whereIn(query, 'providerId', ids), 'providerId');
  const credentials = await byProvider(
    db.selectFrom('credentials').select(CLEARANCE_FIELDS).where('deletedAt', 'is', null),
  );
  // The local date can be the day before the UTC one.
  const blocks = await byProvider(
    blockRows({ db }, addDays(span.start.slice(0, 10), -1))
      .clearSelect()
      .select(['providerId', 'weekday', 'date', 'startTime', 'endTime', 'kind']),
  );
  const jobs = await byProvider(heldJobs(db, span));
  // Spread into a literal, each record would get a shape of its own in V8, which slows every read.
  return rows.map((row) =>
    Object.assign({}, row, {
      searchText: searchKey(`${row.name} ${row.email}`),
      credentials: credentials.get(row.id) ?? [],
      blocks: blocks.get(row.id) ?? [],
      bookings: (jobs.get(row.id) ?? []).map(toBooking),
    }),
  );
};

/** Adds the times that the `chosen` providers work for other agencies, and nothing more of those jobs. */
export const withWorkElsewhere = async ({ db, agency }, providers, span, chosen) => {
  // Two queries, since SQLite would start a join from every agency's jobs in the span.
  const memberships = indexBy(
    await whereIn(
      db.selectFrom('users').select(['id', 'authId']).where('agencyId', '!=', agency.id),
      'authId',
      providers.filter(chosen).map(({ authId }) => authId),
    ),
    'id',
  );
  const held = await whereIn(heldJobs(db, span), 'providerId', [...memberships.keys()]);
  const jobs = groupBy(
    held.map((job) => Object.assign(job, { authId: memberships.get(job.providerId).authId })),
    'authId',
  );
  if (!jobs.size) return providers;
  return providers.map((provider) => {
    const busy = jobs
      .get(provider.authId)
      ?.map((job) => ({ ...rangeOf(job), site: null, completed: job.status === 'completed' }));
    return busy
      ? { ...provider, bookings: [...provider.bookings, ...busy].sort((a, b) => a.start - b.start) }
      : provider;
  });
};
