// Providers' jobs and availability over a run of days: one person's calendar, or rows of the board.
import { availabilityWithin } from '#domain/availability/expand.js';
import { byStart, groupBy } from '#domain/records.js';
import { addDays, agencyToday, spanOfDays } from '#domain/time/calendar.js';
import { rangeOf, toInstant } from '#domain/time/instants.js';
import { clipRanges } from '#domain/time/ranges.js';
import { whereIn } from '../../db/rows.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { blockRows } from '../availability/availabilityQueries.js';
import { providerRows, withWorkElsewhere } from '../providers/providerQueries.js';
import { heldJobsOf, offeredJobsOf } from './scheduleQueries.js';

/** The days that a query names, as `{from, to, start, end}`. They begin today unless it says. */
export const periodOf = (ctx, { from = agencyToday(ctx), days }) => {
  const to = addDays(from, days - 1);
  return { from, to, ...spanOfDays(from, to, ctx.agency.timeZone) };
};

export const calendarsOf = async (ctx, providers, period) => {
  const ids = providers.map(({ id }) => id);
  const blocks = groupBy(
    await whereIn(blockRows(ctx, period.from), 'providerId', ids),
    'providerId',
  );
  const jobs = groupBy(
    [...(await heldJobsOf(ctx, ids, period)), ...(await offeredJobsOf(ctx, ids, period))],
    'providerId',
  );
  const withOtherWork = await withWorkElsewhere(
    ctx,
    providers.map(({ authId, sharesBusyTimes }) => ({ authId, sharesBusyTimes, bookings: [] })),
    period,
    ({ sharesBusyTimes }) => sharesBusyTimes || !isAdmin(ctx),
  );

  const range = rangeOf(period);
  const expand = availabilityWithin(range, ctx.agency.timeZone);
  // Most rows share a few times of day, and writing an instant is slow.
  const written = new Map();
  const write = (ms) => written.get(ms) ?? written.set(ms, toInstant(ms)).get(ms);
  const shown = (ranges) =>
    clipRanges(ranges, range).map(({ start, end }) => ({ start: write(start), end: write(end) }));
  return providers.map(({ id, name, active, languages }, index) => {
    const { available, unavailable } = expand(blocks.get(id) ?? []);
    return {
      id,
      name,
      active,
      languages,
      available: shown(available),
      unavailable: shown(unavailable),
      elsewhere: shown(withOtherWork[index].bookings),
      jobs: (jobs.get(id) ?? []).sort(byStart),
    };
  });
};

export const showCalendar = async (ctx, providerId, query) => {
  const period = periodOf(ctx, query);
  const providers = await providerRows(ctx).where('users.id', '=', providerId).execute();
  const [calendar] = await calendarsOf(ctx, providers, period);
  return { ...calendar, from: period.from, to: period.to };
};
