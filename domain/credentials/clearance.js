// Whether a provider's credentials clear them for a job.
import { languageName } from '../languages/languages.js';
import { unique } from '../records.js';
import { datesBetween, lastLocalDay, localDate } from '../time/calendar.js';
import { formatDate } from '../time/format.js';
import { catalogueOf } from './catalogue.js';
import { STATE_NAMES } from './states.js';

/** As much of a credential as clearance reads. */
export const CLEARANCE_FIELDS = [
  'id',
  'providerId',
  'typeKey',
  'language',
  'state',
  'status',
  'verifiedAt',
  'issuedOn',
  'expiresOn',
];

/** In place of a state, where the question is not about one job. */
const ANY_STATE = '*';

/**
 * A need for each distinct requirement. It must be met on each of `days` in each of `languages`,
 * though not by one credential: a renewal can take over at midnight.
 */
export const needsFor = (requirements, agency, { days, languages = [], state = ANY_STATE }) => {
  const catalogue = catalogueOf(agency);
  const occasions = days.flatMap((day) =>
    (languages.length ? languages : [null]).map((language) => ({ day, language, state })),
  );
  const needs = new Map();
  for (const item of requirements) {
    const { key, label, types, accepted } = catalogue.resolve(item);
    if (!needs.has(key)) needs.set(key, { label, types, accepted, occasions, agency });
  }
  return [...needs.values()];
};

/** The requirements of the agency, the client and the job together. */
export const credentialNeeds = (job, client, agency) => {
  const requirements = [
    ...agency.requiredCredentials,
    ...client.requiredCredentials,
    ...job.requiredCredentials,
    ...(job.requiredCredentialType ? [[job.requiredCredentialType]] : []),
  ];
  if (!requirements.length) return [];
  return needsFor(requirements, agency, {
    days: datesBetween(localDate(job.start, agency.timeZone), lastLocalDay(job, agency.timeZone)),
    languages: job.languages.filter((code) => code !== agency.workingLanguage),
    state: job.state ?? null,
  });
};

// What a credential of the right type must also be, in the order that a reader wants to hear of it.
const CONDITIONS = [
  {
    standing: 'not-applicable',
    holds: ({ language }, occasion, type) =>
      language ? !occasion.language || language === occasion.language : !type.perLanguage,
    words: ({ language }, occasion, agency) =>
      language
        ? `held for ${languageName(language, agency)}, not ${languageName(occasion.language, agency)}`
        : 'credential names no language',
  },
  {
    standing: 'not-applicable',
    holds: ({ state }, occasion, type) =>
      state ? occasion.state === ANY_STATE || state === occasion.state : !type.perState,
    words: ({ state }, occasion) => {
      if (!state) return 'credential names no state';
      return occasion.state
        ? `held for ${STATE_NAMES[state]}, not ${STATE_NAMES[occasion.state] ?? occasion.state}`
        : `held for ${STATE_NAMES[state]}, and the job's state is not known`;
    },
  },
  {
    standing: 'rejected',
    holds: ({ status }) => status !== 'rejected',
    words: () => 'credential rejected',
  },
  {
    standing: 'expired',
    holds: ({ expiresOn }, { day }) => !expiresOn || expiresOn >= day,
    words: ({ expiresOn }) => `valid only until ${formatDate(expiresOn)}`,
  },
  {
    standing: 'not-yet-valid',
    holds: ({ issuedOn }, { day }) => !issuedOn || issuedOn <= day,
    words: ({ issuedOn }) => `valid only from ${formatDate(issuedOn)}`,
  },
  {
    standing: 'pending',
    // `verifiedAt` outlives expiry, so a credential that has since lapsed still covers earlier work.
    holds: ({ verifiedAt }) => verifiedAt != null,
    words: () => 'credential awaiting review',
  },
];

const clears = (credential, need, occasion) => {
  const type = need.accepted.get(credential.typeKey);
  return type !== undefined && CONDITIONS.every(({ holds }) => holds(credential, occasion, type));
};

const isCovered = (credentials, need, occasion) =>
  credentials.some((credential) => clears(credential, need, occasion));

export const meetsNeed = (credentials, need) =>
  need.occasions.every((occasion) => isCovered(credentials, need, occasion));

export const lastsLonger = (a, b) =>
  Boolean(b.expiresOn) && (!a.expiresOn || a.expiresOn > b.expiresOn);

const longestLasting = (credentials) =>
  credentials.reduce((best, other) => (lastsLonger(other, best) ? other : best));

/** The credentials that meet a need which `meetsNeed` has passed. */
export const coveringCredentials = (credentials, need) =>
  unique(
    need.occasions.map((occasion) =>
      longestLasting(credentials.filter((credential) => clears(credential, need, occasion))),
    ),
  );

/** Why a need is not met, told of the credential that comes closest: `{standing, words, credential?}`. */
export const shortfallOf = (credentials, need) => {
  const occasion = need.occasions.find((each) => !isCovered(credentials, need, each));
  const held = credentials.filter(({ typeKey }) => need.accepted.has(typeKey));
  if (!held.length) return { standing: 'missing', words: 'no credential on file' };

  const firstFailure = (credential) =>
    CONDITIONS.findIndex(
      ({ holds }) => !holds(credential, occasion, need.accepted.get(credential.typeKey)),
    );
  const furthest = Math.max(...held.map(firstFailure));
  const credential = longestLasting(held.filter((each) => firstFailure(each) === furthest));
  const { standing, words } = CONDITIONS[furthest];
  return { standing, words: words(credential, occasion, need.agency), credential };
};

/** Says why the need is met or not. `fix` names a record that a dispatcher can act on. */
export const explainNeed = (credentials, need) => {
  if (meetsNeed(credentials, need)) return { passed: true, text: `${need.label}: verified` };
  const { standing, words, credential } = shortfallOf(credentials, need);
  return {
    passed: false,
    text: `${need.label}: ${words}`,
    ...(standing === 'pending' && { fix: { kind: 'credential', id: credential.id } }),
  };
};
