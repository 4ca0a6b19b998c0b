// E-mails what has stayed unseen. A row's next try is booked before sending and cleared after it, so
// a crash or a mail outage delays an e-mail and never loses it.
import { emailRetryAt, isWorthEmailing, unseenEmail } from '#domain/notifications/email.js';
import { groupBy, valuesOf } from '#domain/records.js';
import { inChunks } from '../../db/rows.js';
import { publicAddress } from '../appSettings/publicAddress.js';
import { noteMailFailure } from './mailFailure.js';

const PEOPLE_AT_ONCE = 5;
const ROWS_PER_ROUND = 200;

const hasOpenOffer = ({ exists, selectFrom, or, eb, ref }, now) =>
  exists(
    selectFrom('offers')
      .innerJoin('assignments as offered', 'offered.id', 'offers.assignmentId')
      .select('offers.id')
      .whereRef('offers.providerId', '=', 'notifications.userId')
      .where('offers.status', '=', 'pending')
      .where('offers.expiresAt', '>', now)
      .where(
        or([
          eb('offered.id', '=', ref('job.id')),
          eb('offered.seriesId', '=', ref('job.seriesId')),
        ]),
      ),
  );

const dueRowsOf = (db, userIds, now) =>
  db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('agencies', 'agencies.id', 'notifications.agencyId')
    .innerJoin('assignments as job', 'job.id', 'notifications.assignmentId')
    .select((builder) => [
      'notifications.id',
      'notifications.userId',
      'notifications.kind',
      'notifications.message',
      'notifications.createdAt',
      'notifications.emailTries',
      'users.email',
      'users.active',
      'agencies.name as agencyName',
      'job.end as jobEnd',
      'job.seriesId',
      hasOpenOffer(builder, now).as('hasOpenOffer'),
    ])
    .where('notifications.userId', 'in', userIds)
    .where('emailDueAt', '<=', now)
    .orderBy('notifications.id')
    .limit(ROWS_PER_ROUND)
    .execute();

const idsOf = (rows) => rows.map(({ id }) => id);

/** The rows that this node won, and that nobody has seen meanwhile. */
const claim = async (db, rows, now) => {
  const tries = Math.min(...rows.map(({ emailTries }) => emailTries));
  const won = await db
    .updateTable('notifications')
    .set({ emailDueAt: emailRetryAt(tries, now), emailTries: tries + 1 })
    .where('id', 'in', idsOf(rows))
    .where('emailDueAt', '<=', now)
    .returning('id')
    .execute();
  return rows.filter(({ id }) => idsOf(won).includes(id));
};

/** Returns false when the mail server itself is at fault, not this one address. */
const emailPerson = async ({ db, gateways, settings, logger }, rows, now) => {
  const claimed = await claim(db, rows, now);
  const wanted = claimed.filter((row) => row.active && isWorthEmailing(row, now));
  try {
    if (wanted.length) {
      const messages = wanted.map(({ message }) => message);
      await gateways.mail.send({
        to: wanted[0].email,
        ...unseenEmail(messages, wanted[0].agencyName, publicAddress(settings, '/app/')),
      });
    }
  } catch (error) {
    return noteMailFailure(logger, error, 'an e-mail was not sent, and will be tried again');
  }
  await inChunks(idsOf(claimed), (ids) =>
    db.updateTable('notifications').set({ emailDueAt: null }).where('id', 'in', ids).execute(),
  );
  return true;
};

export const emailUnseen = async (runtime, shutdown) => {
  const { db, clock, gateways } = runtime;
  while (gateways.mail && !shutdown?.aborted) {
    const now = clock.now();
    const oldest = await db
      .selectFrom('notifications')
      .select('userId')
      .where('emailDueAt', '<=', now)
      .orderBy('emailDueAt')
      .limit(PEOPLE_AT_ONCE)
      .execute();
    if (!oldest.length) return;
    const due = await dueRowsOf(db, valuesOf(oldest, 'userId'), now);
    const outcomes = await Promise.all(
      [...groupBy(due, 'userId').values()].map((rows) => emailPerson(runtime, rows, now)),
    );
    if (outcomes.includes(false)) return;
  }
};
