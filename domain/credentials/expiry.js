// When a credential runs out, and what its holder is told.
import { addDays, daysBetween } from '../time/calendar.js';
import { formatDate } from '../time/format.js';
import { countOf } from '../words.js';
import { lastsLonger } from './clearance.js';

export const EXPIRING_DAYS = 30;
export const URGENT_DAYS = 7;
/** The statuses that the nightly job turns to expired. */
export const LIVE_STATUSES = ['pending', 'verified'];

// A notice is due once this many days or fewer are left. `expiresOn` itself is still a valid day.
const EXPIRED = -1;
const NOTICE_DAYS = [EXPIRED, URGENT_DAYS, EXPIRING_DAYS];

export const daysLeft = ({ expiresOn }, today) =>
  expiresOn ? daysBetween(today, expiresOn) : null;

export const hasLapsed = ({ expiresOn }, today) => Boolean(expiresOn) && expiresOn < today;

/** Returns a test for credentials that are valid on `today` and run out within 30 days of it. */
export const expiringFrom = (today) => {
  const last = addDays(today, EXPIRING_DAYS);
  return ({ status, expiresOn }) =>
    LIVE_STATUSES.includes(status) && Boolean(expiresOn) && expiresOn >= today && expiresOn <= last;
};

/** The latest notice that is due, as one of `NOTICE_DAYS`. Those missed before it are not sent. */
export const noticeDue = (credential, today) => {
  const left = daysLeft(credential, today);
  return NOTICE_DAYS.find((days) => left <= days);
};

export const wasNoticed = ({ expiresOn, noticeFor, noticeDays }, days) =>
  noticeFor === expiresOn && noticeDays <= days;

/**
 * The credential among `held` that takes over from this one, a verified one before a pending one.
 * It may have been added through Renew or by itself.
 */
export const renewalOf = (credential, held, catalogue) => {
  const later = held.filter(
    (other) =>
      other.status !== 'rejected' &&
      lastsLonger(other, credential) &&
      catalogue.identityOf(other.typeKey) === catalogue.identityOf(credential.typeKey) &&
      other.language === credential.language &&
      other.state === credential.state,
  );
  return (
    later.find(({ verifiedAt }) => verifiedAt) ?? later.find(({ status }) => status === 'pending')
  );
};

/** Whether a verified renewal leaves no day uncovered. */
export const isRenewed = (credential, held, catalogue) => {
  const renewal = renewalOf(credential, held, catalogue);
  return (
    Boolean(renewal?.verifiedAt) &&
    (!renewal.issuedOn || renewal.issuedOn <= addDays(credential.expiresOn, 1))
  );
};

export const expiryWords = ({ expiresOn, daysLeft: days }) => {
  if (!expiresOn) return 'Does not expire';
  if (days < 0) return `Expired after ${formatDate(expiresOn)}`;
  return `${days ? `${countOf(days, 'day')} left` : 'Last day'}, until ${formatDate(expiresOn)}`;
};

const expiredMessage = ({ expiresOn }, count) =>
  count > 1
    ? `${count} credentials have expired`
    : `A credential has expired. Its last day was ${formatDate(expiresOn)}`;

const expiringMessage = (first, count, today) => {
  const days = daysLeft(first, today);
  const when = `${days ? `in ${countOf(days, 'day')}` : 'today'}, on ${formatDate(first.expiresOn)}`;
  return count > 1
    ? `${count} credentials expire soon, the first ${when}`
    : `A credential expires ${when}`;
};

/**
 * One person's notices for a night: one of what has expired, and one of what soon will. They may
 * show on a locked phone, and a type can be a medical record, so they never name it.
 */
export const expiryNotices = (credentials, today) => {
  const soonestFirst = [...credentials].sort((a, b) => (a.expiresOn < b.expiresOn ? -1 : 1));
  const lapsed = soonestFirst.filter((credential) => hasLapsed(credential, today));
  return [
    ['credential-expired', lapsed, expiredMessage],
    ['credential-expiring', soonestFirst.slice(lapsed.length), expiringMessage],
  ]
    .filter(([, group]) => group.length)
    .map(([kind, group, messageOf]) => ({
      kind,
      message: messageOf(group[0], group.length, today),
      record: { kind: 'credential', id: group[0].id },
    }));
};
