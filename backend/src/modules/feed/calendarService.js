// The iCalendar file behind a feed's address.
import ical, { foldLines, ICalEventStatus, ICalEventTransparency } from 'ical-generator';
import { isOnSite } from '#domain/assignments/kinds.js';
import { found } from '#domain/problems.js';
import { indexBy, pick } from '#domain/records.js';
import { addHours } from '#domain/time/instants.js';
import { digest } from '../../middleware/authenticate.js';
import { publicAddress } from '../appSettings/publicAddress.js';

const PAST_DAYS = 60;
const REFRESH_SECONDS = 15 * 60;
const LINE_BYTES = 75;
const END = 'END:VCALENDAR';
const EVENT_FIELDS = ['reference', 'start', 'end', 'revision'];

/** Keeps a returned or reassigned job in its last holder's calendar, as it stood then. */
export const rememberRelease = async ({ db }, { before, after }) => {
  if (!before.providerId || before.providerId === after.providerId) return;
  const event = { ...pick(before, EVENT_FIELDS), revision: after.revision };
  await db
    .insertInto('releasedJobs')
    .values({ providerId: before.providerId, assignmentId: before.id, ...event })
    .onConflict((conflict) => conflict.columns(['providerId', 'assignmentId']).doUpdateSet(event))
    .execute();
};

const findFeed = async (db, secret) =>
  found(
    await db
      .selectFrom('calendarFeeds')
      .innerJoin('users', 'users.id', 'userId')
      .innerJoin('agencies', 'agencies.id', 'users.agencyId')
      .select(['userId', 'includeAddress', 'revision', 'agencies.name as agencyName'])
      .where('secretHash', '=', digest(secret))
      .where('users.active', '=', true)
      .executeTakeFirst(),
  );

const jobsOf = async (db, { userId }, since) => {
  const recent = (table, columns) =>
    db
      .selectFrom(table)
      .select([...EVENT_FIELDS, ...columns])
      .where('providerId', '=', userId)
      .where('start', '>=', since)
      .execute();
  const released = await recent('releasedJobs', ['assignmentId as id']);
  const held = await recent('assignments', ['id', 'status', 'mode', 'address']);
  // A job that came back to the provider replaces its cancellation.
  return indexBy([...released.map((job) => ({ ...job, status: 'cancelled' })), ...held], 'id');
};

const eventOf = (job, feed, { now, settings }) => ({
  id: `${job.id}@interpreter-scheduling`,
  sequence: job.revision + feed.revision,
  stamp: new Date(now),
  start: new Date(job.start),
  end: new Date(job.end),
  // Some calendars ignore STATUS in a subscription, so the title says it too.
  ...(job.status === 'cancelled'
    ? {
        summary: `Cancelled: ${job.reference}`,
        status: ICalEventStatus.CANCELLED,
        transparency: ICalEventTransparency.TRANSPARENT,
      }
    : {
        summary: `Assignment ${job.reference}`,
        status: ICalEventStatus.CONFIRMED,
        location: feed.includeAddress && isOnSite(job) ? job.address : null,
        url: publicAddress(settings, '/app/'),
      }),
});

const folded = (line) => (Buffer.byteLength(line) > LINE_BYTES ? foldLines(line) : line);

export const calendarText = async (ctx, secret) => {
  const feed = await findFeed(ctx.db, secret);
  const jobs = await jobsOf(ctx.db, feed, addHours(ctx.now, -PAST_DAYS * 24));
  const calendar = ical({
    // The library writes the name as it is, so a line break would start a property.
    name: feed.agencyName.replace(/\s+/g, ' '),
    prodId: { company: 'Interpreter Scheduling', product: 'Calendar feed' },
    ttl: REFRESH_SECONDS,
  });
  // The calendar's own toString folds every line at great cost, so it is given no events.
  const head = calendar.toString().slice(0, -END.length);
  const events = [...jobs.values()].map((job) => calendar.createEvent(eventOf(job, feed, ctx)));
  const lines = events.flatMap((event) => event.toString().trimEnd().split('\r\n'));
  return head + [...lines.map(folded), END, ''].join('\r\n');
};
