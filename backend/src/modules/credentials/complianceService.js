// Who holds what is required: the whole roster for admins, and a provider's own gaps for them.
import { BOOKED_STATUSES } from '#domain/assignments/states.js';
import { meetsNeed, needsFor, shortfallOf } from '#domain/credentials/clearance.js';
import { standingOf } from '#domain/credentials/compliance.js';
import { searchKey } from '#domain/fields.js';
import { resolveLanguages } from '#domain/languages/languages.js';
import { pick } from '#domain/records.js';
import { agencyToday } from '#domain/time/calendar.js';
import { sentenceCase } from '#domain/words.js';
import { sliceOf } from '../../db/rows.js';
import { findClient } from '../clients/clientService.js';
import { loadNeeds } from '../matching/matchQueries.js';
import { upcomingJobs } from '../matching/recheckService.js';
import { allProviders } from '../providers/roster.js';
import { credentialRows } from './credentialStore.js';

const chosenRequirements = async (ctx, { clientId, type }) => [
  ...ctx.agency.requiredCredentials,
  ...(clientId ? (await findClient(ctx, clientId)).requiredCredentials : []),
  ...(type ? [[type]] : []),
];

/** Active providers by requirement on one date. A language also narrows it to those who work in it. */
export const complianceOn = async (ctx, { search, show, language, state, ...query }) => {
  const date = query.date ?? agencyToday(ctx);
  const languages = resolveLanguages(language ? [language] : [], ctx.agency, 'language').filter(
    (code) => code !== ctx.agency.workingLanguage,
  );
  const needs = needsFor(await chosenRequirements(ctx, query), ctx.agency, {
    days: [date],
    languages,
    ...(state && { state }),
  });
  const words = searchKey(search ?? '');
  const columns = needs.map(({ label }) => ({ label, met: 0 }));
  const groups = { all: [], cleared: [], gaps: [] };

  for (const provider of await allProviders(ctx)) {
    const isListed =
      provider.active &&
      provider.searchText.includes(words) &&
      languages.every((code) => provider.languages.includes(code));
    if (!isListed) continue;
    const met = columns.filter((_, index) => meetsNeed(provider.credentials, needs[index]));
    for (const column of met) column.met += 1;
    groups.all.push(provider);
    groups[met.length === needs.length ? 'cleared' : 'gaps'].push(provider);
  }

  const page = sliceOf(groups[show], query);
  return {
    ...page,
    items: page.items.map(({ id, name, credentials }) => {
      const cells = needs.map((need) => standingOf(credentials, need));
      return { providerId: id, name, cleared: cells.every(({ met }) => met), cells };
    }),
    date,
    columns,
    counts: { all: groups.all.length, cleared: groups.cleared.length, gaps: groups.gaps.length },
  };
};

/** What the agency still needs of the caller: for every job today, and for each job that they hold. */
export const outstandingNeeds = async (ctx) => {
  const held = await credentialRows(ctx).execute();
  const jobs = await upcomingJobs(ctx)
    .where('providerId', '=', ctx.user.id)
    .where('status', 'in', BOOKED_STATUSES)
    .where('atRiskReason', 'is not', null)
    .orderBy('start')
    .execute();
  const always = needsFor(ctx.agency.requiredCredentials, ctx.agency, { days: [agencyToday(ctx)] });
  const asked = [
    ...always.map((need) => ({ need })),
    ...(await loadNeeds(ctx, jobs)).flatMap(({ credentials }, index) =>
      credentials.map((need) => ({ need, job: jobs[index] })),
    ),
  ];

  const gaps = new Map();
  for (const { need, job } of asked.filter((each) => !meetsNeed(held, each.need))) {
    if (!gaps.has(need.label)) {
      const { standing, words, credential } = shortfallOf(held, need);
      gaps.set(need.label, {
        ...pick(need, ['label', 'types']),
        standing,
        words: sentenceCase(words),
        credentialId: credential?.id ?? null,
        forEveryJob: !job,
        jobs: [],
      });
    }
    if (job) gaps.get(need.label).jobs.push(pick(job, ['id', 'reference', 'start']));
  }
  return { items: [...gaps.values()], nextCursor: null };
};
