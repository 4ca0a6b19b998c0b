// An agency's settings.
import { EDITABLE_STATUSES } from '#domain/assignments/states.js';
import {
  checkAddedLanguages,
  findLanguage,
  resolveLanguages,
} from '#domain/languages/languages.js';
import { fieldProblem } from '#domain/problems.js';
import { differences } from '#domain/records.js';
import { assignmentRows } from '../assignments/assignmentStore.js';
import { recheckJobs } from '../matching/recheckService.js';
import { allProviders } from '../providers/roster.js';
import { presentAgency } from './membershipService.js';

const BEARS_ON_ELIGIBILITY = ['timeZone', 'workingLanguage', 'requiredCredentials'];

const refuseRemovingUsedLanguages = async (ctx, after) => {
  const removed = ctx.agency.customLanguages
    .filter((name) => !findLanguage(name, after))
    .map((name) => findLanguage(name, ctx.agency));
  if (!removed.length) return;
  const jobs = await assignmentRows(ctx).where('status', 'in', EDITABLE_STATUSES).execute();
  const users = [
    { name: 'the working language', languages: [after.workingLanguage] },
    ...(await allProviders(ctx)),
    ...jobs,
  ];
  for (const { code, name } of removed) {
    const user = users.find(({ languages }) => languages.includes(code));
    if (user)
      throw fieldProblem({
        customLanguages: `${name} cannot be removed while ${user.name ?? user.reference} has it`,
      });
  }
};

// Amounts carry no currency of their own, so a change would relabel what is owed.
const refuseNewCurrency = async (ctx) => {
  const agreed = assignmentRows(ctx).where('status', '!=', 'open').limit(1);
  if (await agreed.executeTakeFirst())
    throw fieldProblem({ currency: 'The currency cannot change once jobs have been offered' });
};

export const editAgency = async (ctx, fields) => {
  const after = { ...ctx.agency, ...fields };
  checkAddedLanguages(after.customLanguages);
  if (fields.workingLanguage)
    [after.workingLanguage] = resolveLanguages([fields.workingLanguage], after, 'workingLanguage');
  const changes = differences(ctx.agency, after);
  if (!Object.keys(changes).length) return presentAgency(after);
  if (changes.currency) await refuseNewCurrency(ctx);
  await refuseRemovingUsedLanguages(ctx, after);

  await ctx.db.updateTable('agencies').set(changes).where('id', '=', after.id).execute();
  const before = ctx.agency;
  ctx.agency = after;
  ctx.announce(
    'agency',
    after.id,
    (await allProviders(ctx)).map(({ id }) => id),
  );
  if (BEARS_ON_ELIGIBILITY.some((name) => name in changes)) await recheckJobs(ctx, {});
  await ctx.emit('agency.changed', { before });
  return presentAgency(after);
};
