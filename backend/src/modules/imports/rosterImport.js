// A roster from a spreadsheet: each row becomes a personal invite that carries a profile.
import { accountProblem } from '#domain/accounts/problems.js';
import { nameKey } from '#domain/fields.js';
import { findLanguage } from '#domain/languages/languages.js';
import { markDuplicate, refuseRow } from '#domain/spreadsheets/rowReading.js';
import { whereIn } from '../../db/rows.js';
import { createInvite, openInvites } from '../accounts/inviteService.js';
import { locateHome, saveProvider } from '../providers/providerService.js';
import { placeFinder } from './placeFinder.js';

export const openPersonalInvites = (ctx) => openInvites(ctx).where('email', 'is not', null);

/** Why each of these addresses needs no invite, where it needs none. */
const reasonsAgainst = async (ctx, emails) => {
  const members = ctx.db.selectFrom('users').where('agencyId', '=', ctx.agency.id);
  const among = async (query, reason) =>
    (await whereIn(query.select('email'), 'email', emails)).map(({ email }) => [email, reason]);
  return new Map([
    ...(await among(openPersonalInvites(ctx), 'Already invited')),
    ...(await among(members, 'Already a member')),
  ]);
};

/** Returns a function that checks a batch of one file's rows and gives what to save of them. */
export const checker = (ctx, places) => {
  const homeOf = placeFinder('homeAddress', places, (values) => locateHome(ctx, values));
  const firstRows = new Map();

  const checkRepeat = (row) => {
    const { email, name } = row.values;
    const first = firstRows.get(email);
    if (!first) firstRows.set(email, row);
    else if (JSON.stringify(first.values) === JSON.stringify(row.values))
      markDuplicate(row, `The same as line ${first.line}`);
    else if (nameKey(first.values.name) === nameKey(name))
      refuseRow(row, 'email', `Line ${first.line} has this person too. Join the two rows`);
    else refuseRow(row, 'email', `Line ${first.line} has this e-mail address for someone else`);
  };

  return async (rows) => {
    const emails = rows
      .filter(({ outcome }) => outcome === 'new')
      .map(({ values }) => values.email);
    const reasons = await reasonsAgainst(ctx, emails);
    const entries = [];
    for (const row of rows) {
      const { email, ...profile } = row.values;
      const home = await homeOf(row);
      if (row.outcome === 'new') checkRepeat(row);
      if (row.outcome !== 'new') continue;
      if (reasons.has(email)) markDuplicate(row, reasons.get(email));
      else entries.push({ email, profile: { ...profile, home } });
    }
    return entries;
  };
};

/** Returns how many were invited. Another import of the same file may have come first. */
export const save = async (ctx, entries) => {
  const reasons = await reasonsAgainst(
    ctx,
    entries.map(({ email }) => email),
  );
  const fresh = entries.filter(({ email }) => !reasons.has(email));
  const emailDueAt = ctx.gateways.mail ? ctx.now : null;
  for (const entry of fresh) await createInvite(ctx, { role: 'provider', ...entry, emailDueAt });
  return fresh.length;
};

/** Fills in the profile of someone who joins by a personal invite. They still have to confirm it. */
export const startFromInvite = async (ctx, { invite, user }) => {
  if (!invite.email) return;
  // A code passed to the wrong person must not give them another's details and languages.
  if (invite.email !== user.email) throw accountProblem('invite_not_valid');
  const { home, languages, ...profile } = invite.profile;
  // The agency may have dropped one of its own languages since.
  const known = languages?.filter((name) => findLanguage(name, ctx.agency));
  const { name, phone } = await saveProvider(ctx, user.id, { ...profile, languages: known }, home);
  Object.assign(user, { name, phone });
};
