// E-mails personal invites. The next try is booked before sending, so a crash or an outage only delays one.
import { isInviteUsable } from '#domain/accounts/policy.js';
import { emailRetryAt } from '#domain/notifications/email.js';
import { inviteEmail } from '#domain/spreadsheets/inviteEmail.js';
import { publicAddress } from '../appSettings/publicAddress.js';
import { noteMailFailure } from '../notifications/mailFailure.js';

const AT_ONCE = 5;

/** Returns false when the mail server itself is at fault, not this one address. */
const deliver = async ({ db, gateways, settings, logger }, invite, now) => {
  const update = (changes) =>
    db.updateTable('invites').set(changes).where('code', '=', invite.code);
  const { emailTries, email, name, timeZone } = invite;
  const won = await update({
    emailDueAt: emailRetryAt(emailTries, now),
    emailTries: emailTries + 1,
  })
    .where('emailDueAt', '<=', now)
    .returning('code')
    .executeTakeFirst();
  if (!won) return true;

  const wanted = isInviteUsable(invite, now);
  try {
    const message = inviteEmail(invite, { name, timeZone }, publicAddress(settings, '/app/'));
    if (wanted) await gateways.mail.send({ to: email, ...message });
  } catch (error) {
    return noteMailFailure(logger, error, 'an invite was not e-mailed, and will be tried again');
  }
  await update({ emailDueAt: null, emailedAt: wanted ? now : null }).execute();
  return true;
};

export const emailInvites = async (runtime, signal) => {
  const { db, clock, gateways } = runtime;
  while (gateways.mail && !signal?.aborted) {
    const now = clock.now();
    const due = await db
      .selectFrom('invites')
      .innerJoin('agencies', 'agencies.id', 'invites.agencyId')
      .selectAll('invites')
      .select(['agencies.name', 'agencies.timeZone'])
      .where('emailDueAt', '<=', now)
      .orderBy('emailDueAt')
      .limit(AT_ONCE)
      .execute();
    const outcomes = await Promise.all(due.map((invite) => deliver(runtime, invite, now)));
    if (!due.length || outcomes.includes(false)) return;
  }
};
