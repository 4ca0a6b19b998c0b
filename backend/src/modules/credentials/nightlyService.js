// Expires credentials and sends reminders, once each agency's own midnight has passed. All progress is
// in the rows, and each batch reads them again under the agency's lock, so any node may repeat it.
import { setTimeout as pause } from 'node:timers/promises';
import { catalogueOf } from '#domain/credentials/catalogue.js';
import {
  EXPIRING_DAYS,
  expiryNotices,
  hasLapsed,
  isRenewed,
  LIVE_STATUSES,
  noticeDue,
  wasNoticed,
} from '#domain/credentials/expiry.js';
import { groupBy, valuesOf } from '#domain/records.js';
import { addDays, agencyToday, localDate } from '#domain/time/calendar.js';
import { countOf } from '#domain/words.js';
import { activeAdminIds } from '../accounts/membershipService.js';
import { notify, notifyEach } from '../notifications/notificationService.js';
import { providerChanged } from '../providers/roster.js';
import { clearanceRows, keptCredentials } from './credentialStore.js';

const PROVIDERS_PER_BATCH = 20;
// A request takes several turns of the event loop, and must not meet a batch at each one.
const PAUSE_MS = 2;

const heldBy = (ctx, providerIds) =>
  clearanceRows(ctx)
    .innerJoin('users', 'users.id', 'providerId')
    .select(['active', 'noticeFor', 'noticeDays'])
    .where('providerId', 'in', providerIds)
    .execute();

const updateAll = ({ db }, credentials, changes) =>
  credentials.length &&
  db
    .updateTable('credentials')
    .set(changes)
    .where(
      'id',
      'in',
      credentials.map(({ id }) => id),
    )
    .execute();

const sendNotices = async (ctx, live, held) => {
  const today = agencyToday(ctx);
  const catalogue = catalogueOf(ctx.agency);
  const byProvider = groupBy(held, 'providerId');
  const due = live
    .map((credential) => Object.assign(credential, { due: noticeDue(credential, today) }))
    .filter((each) => each.active && each.due !== undefined && !wasNoticed(each, each.due))
    .filter((each) => !isRenewed(each, byProvider.get(each.providerId), catalogue));
  for (const [noticeDays, credentials] of groupBy(due, 'due'))
    await updateAll(ctx, credentials, ({ ref }) => ({ noticeDays, noticeFor: ref('expiresOn') }));
  const notices = [...groupBy(due, 'providerId')].flatMap(([userId, credentials]) =>
    expiryNotices(credentials, today).map((notice) => ({ userId, ...notice })),
  );
  await notifyEach(ctx, notices);
  return due;
};

const sweepProviders = async (ctx, providerIds) => {
  const today = agencyToday(ctx);
  const held = await heldBy(ctx, providerIds);
  const live = held.filter(({ status, expiresOn }) => expiresOn && LIVE_STATUSES.includes(status));
  const noticed = await sendNotices(ctx, live, held);

  const lapsed = live.filter((credential) => hasLapsed(credential, today));
  await updateAll(ctx, lapsed, { status: 'expired' });
  for (const { id, providerId } of lapsed) ctx.announce('credential', id, [providerId]);
  if (lapsed.length) await providerChanged(ctx, valuesOf(lapsed, 'providerId'));

  const unrenewed = noticed.filter((credential) => hasLapsed(credential, today)).length;
  return { expired: lapsed.length, unrenewed, reminded: noticed.length - unrenewed };
};

const finishNight = async (ctx, today, { unrenewed, reminded }) => {
  await ctx.db
    .updateTable('agencies')
    .set({ nightlyOn: today })
    .where('id', '=', ctx.agency.id)
    .execute();
  const news = [
    unrenewed && `${countOf(unrenewed, 'credential')} expired with no renewal`,
    reminded && `${countOf(reminded, 'credential')} will expire within ${EXPIRING_DAYS} days`,
  ].filter(Boolean);
  if (news.length)
    await notify(ctx, await activeAdminIds(ctx), {
      kind: 'credentials-digest',
      message: news.join('; '),
    });
};

const addUp = (totals, counts) => {
  for (const name of Object.keys(totals)) totals[name] += counts[name] ?? 0;
};

const sweepAgency = async (runtime, agency, signal) => {
  const today = localDate(runtime.clock.now(), agency.timeZone);
  const holders = await keptCredentials(runtime)
    .clearSelect()
    .select('providerId')
    .distinct()
    .where('agencyId', '=', agency.id)
    .where('status', 'in', LIVE_STATUSES)
    .where('expiresOn', '<=', addDays(today, EXPIRING_DAYS))
    .execute();
  // Neighbours share index pages, so each commit writes fewer.
  const waiting = holders.map(({ providerId }) => providerId).sort();
  const totals = { expired: 0, unrenewed: 0, reminded: 0 };
  while (waiting.length) {
    await pause(PAUSE_MS);
    // The night is not marked done, so the next start goes on from here.
    if (signal?.aborted) return totals;
    const ids = waiting.splice(0, PROVIDERS_PER_BATCH);
    addUp(totals, await runtime.write({ agency }, (ctx) => sweepProviders(ctx, ids)));
  }
  await runtime.write({ agency }, (ctx) => finishNight(ctx, today, totals));
  return totals;
};

/** Sweeps each agency whose day has turned since its last run, or with `always`, every agency. */
export const runNightly = async (runtime, { always = false, signal } = {}) => {
  const now = runtime.clock.now();
  const isDue = ({ nightlyOn, createdAt, timeZone }) =>
    (nightlyOn ?? localDate(createdAt, timeZone)) !== localDate(now, timeZone);
  const agencies = await runtime.db
    .selectFrom('agencies')
    .select(['id', 'timeZone', 'nightlyOn', 'createdAt'])
    .execute();

  const totals = { agencies: 0, expired: 0, reminded: 0, failed: 0 };
  for (const agency of always ? agencies : agencies.filter(isDue)) {
    if (signal?.aborted) break;
    try {
      addUp(totals, { agencies: 1, ...(await sweepAgency(runtime, agency, signal)) });
    } catch (error) {
      totals.failed += 1;
      runtime.logger.error({ err: error, agencyId: agency.id }, 'the nightly job failed');
    }
  }
  return totals;
};
