// An agency's providers, kept in memory so that Match reads few rows. Each write that changes a
// provider stamps them with the agency's next revision; any node then reloads just those.
import { LRUCache } from 'lru-cache';
import { indexBy } from '#domain/records.js';
import { addHours } from '#domain/time/instants.js';
import { inChunks, whereIn } from '../../db/rows.js';
import { lockPerson } from '../../runtime/createRuntime.js';
import { providerRows, withMatchFacts, withWorkElsewhere } from './providerQueries.js';

// A job's fit looks at its whole week.
const MARGIN_HOURS = 8 * 24;
const KEPT_PAST_HOURS = 10 * 24;
const MAX_CACHED_PROVIDERS = 20_000;
const RELOAD_MS = 24 * 3_600_000;

const byName = new Intl.Collator('en').compare;
const inRosterOrder = (a, b) => byName(a.name, b.name) || (a.id < b.id ? -1 : 1);

const widened = ({ start, end }) => ({
  start: addHours(start, -MARGIN_HOURS),
  end: addHours(end, MARGIN_HOURS),
});

/** The instants that bound these jobs. */
export const spanOf = (jobs) =>
  jobs.reduce((span, { start, end }) => ({
    start: start < span.start ? start : span.start,
    end: end > span.end ? end : span.end,
  }));

/** Call after changing anything of a provider that Match shows: bookings and availability too. */
export const markRosterStale = async (ctx, providerIds) => {
  const rosterRevision = ctx.agency.rosterRevision + 1;
  await ctx.db
    .updateTable('agencies')
    .set({ rosterRevision })
    .where('id', '=', ctx.agency.id)
    .execute();
  await inChunks(providerIds, (ids) =>
    ctx.db.updateTable('users').set({ rosterRevision }).where('id', 'in', ids).execute(),
  );
  Object.assign(ctx, { agency: { ...ctx.agency, rosterRevision }, rosterUncommitted: true });
};

/** Call after a change that can alter what providers are eligible for. Their jobs are checked again. */
export const providerChanged = async (ctx, providerIds) => {
  await markRosterStale(ctx, providerIds);
  for (const id of providerIds) ctx.announce('provider', id, [id]);
  await ctx.emit('providers.changed', { providerIds });
};

const cacheOf = ({ caches }) => {
  if (!caches.has('roster')) {
    caches.set(
      'roster',
      new LRUCache({
        maxSize: MAX_CACHED_PROVIDERS,
        ttl: RELOAD_MS,
        noUpdateTTL: true,
        sizeCalculation: ({ providers }) => providers.length + 1,
      }),
    );
  }
  return caches.get('roster');
};

const withChanged = (known, changed) => {
  const unplaced = indexBy(changed, 'id');
  let renamed = false;
  const providers = known.map((provider) => {
    const fresh = unplaced.get(provider.id);
    if (!fresh) return provider;
    unplaced.delete(provider.id);
    renamed ||= fresh.name !== provider.name;
    return fresh;
  });
  // Most changes are bookings, which leave the order as it was.
  return renamed || unplaced.size
    ? [...providers, ...unplaced.values()].sort(inRosterOrder)
    : providers;
};

const refreshRoster = async (ctx) => {
  const { id, rosterRevision: revision } = ctx.agency;
  const cache = cacheOf(ctx);
  const known = cache.get(id) ?? {
    revision: -1,
    providers: [],
    since: addHours(ctx.now, -KEPT_PAST_HOURS),
  };
  if (known.revision >= revision) return known;

  const rows = await providerRows(ctx).where('rosterRevision', '>', known.revision).execute();
  const changed = await withMatchFacts(ctx, rows, { start: known.since });
  const providers = withChanged(known.providers, changed);
  const roster = { revision, providers, since: known.since };
  if (!ctx.rosterUncommitted && revision > (cache.peek(id)?.revision ?? -1)) cache.set(id, roster);
  return roster;
};

// Requests that arrive together after a start share the first load. A transaction cannot wait for it,
// since on SQLite it holds the only connection.
const currentRoster = async (ctx) => {
  const key = `first-roster:${ctx.agency.id}`;
  const { caches } = ctx;
  if (ctx.db.isTransaction || cacheOf(ctx).has(ctx.agency.id)) return refreshRoster(ctx);
  if (!caches.has(key))
    caches.set(
      key,
      refreshRoster(ctx).finally(() => caches.delete(key)),
    );
  await caches.get(key);
  return refreshRoster(ctx);
};

const sharesBusyTimes = (provider) => provider.sharesBusyTimes;

/** Every provider by name. The records are shared between requests: never change them. */
export const allProviders = async (ctx) => (await currentRoster(ctx)).providers;

/** Every provider, as the agency may see them, ready to be judged for jobs within `span`. */
export const candidatesFor = async (ctx, span) => {
  const window = widened(span);
  const { providers, since } = await currentRoster(ctx);
  const complete = window.start >= since ? providers : await withMatchFacts(ctx, providers, window);
  return withWorkElsewhere(ctx, complete, window, sharesBusyTimes);
};

/**
 * A provider of `candidatesById` as they see themselves, with all their other agencies' work. Holds
 * the person until the transaction ends, since they may be accepting elsewhere in this same moment.
 */
export const holdPerson = async (ctx, provider, span) => {
  await lockPerson(ctx.db, provider.authId);
  const here = { ...provider, bookings: provider.bookings.filter(({ id }) => id) };
  return (await withWorkElsewhere(ctx, [here], widened(span), () => true))[0];
};

/** The named providers, fresh from the database. With `ownView`, all their other agencies' work counts. */
export const candidatesById = async (ctx, ids, span, { ownView = false } = {}) => {
  const window = widened(span);
  const providers = await withMatchFacts(
    ctx,
    await whereIn(providerRows(ctx), 'users.id', ids),
    window,
  );
  return withWorkElsewhere(ctx, providers, window, ownView ? () => true : sharesBusyTimes);
};
