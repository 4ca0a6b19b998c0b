// Who may take a job. Match, offers, accepting, reassigning, auto-offer, planning and the at-risk
// flag all ask here. A rule's `passes` is its verdict; `explain` words it, only when someone reads.
import { explainNeed, meetsNeed } from '../credentials/clearance.js';
import { languageName } from '../languages/languages.js';
import { formatSpan } from '../time/format.js';
import { overlaps } from '../time/ranges.js';

const isActive = {
  name: 'active',
  passes: (provider) => provider.active,
  explain: ({ active }) => [{ passed: active, text: active ? 'Active' : 'Deactivated' }],
};

const offersService = {
  name: 'service',
  passes: (provider, needs) => provider.serviceTypes.includes(needs.serviceType),
  explain(provider, needs) {
    const passed = this.passes(provider, needs);
    const service = needs.serviceType === 'other' ? 'other services' : needs.serviceType;
    return [{ passed, text: `${passed ? 'Offers' : 'Does not offer'} ${service}` }];
  },
};

const worksInLanguages = {
  name: 'language',
  passes: (provider, needs) => needs.languages.every((code) => provider.languages.includes(code)),
  explain: (provider, needs) =>
    needs.languages.map((code) => {
      const passed = provider.languages.includes(code);
      return {
        passed,
        text: `${passed ? 'Works' : 'Does not work'} in ${languageName(code, needs.agency)}`,
      };
    }),
};

const holdsCredentials = {
  name: 'credential',
  passes: (provider, needs) =>
    needs.credentials.every((need) => meetsNeed(provider.credentials, need)),
  explain: (provider, needs) =>
    needs.credentials.map((need) => explainNeed(provider.credentials, need)),
};

export const findClash = (provider, needs) =>
  provider.bookings.find(
    (booking) => overlaps(booking, needs) && !booking.completed && booking.id !== needs.id,
  );

export const describeClash = (booking, timeZone) =>
  `${booking.reference ? `Overlaps ${booking.reference}` : 'Busy elsewhere'}, ${formatSpan(booking, timeZone)}`;

const isFree = {
  name: 'overlap',
  passes: (provider, needs) => !findClash(provider, needs),
  explain: (provider, needs) => {
    const clash = findClash(provider, needs);
    if (!clash) return [{ passed: true, text: 'No overlapping job' }];
    const fix = clash.id && { kind: 'assignment', id: clash.id };
    return [{ passed: false, text: describeClash(clash, needs.agency.timeZone), fix }];
  },
};

const isNotOnDoNotSendList = {
  name: 'do-not-send',
  passes: (provider, needs) => !needs.doNotSend.has(provider.id),
  explain: (provider, needs) => {
    const owner = needs.doNotSend.get(provider.id);
    const text = owner ? `On the ${owner}'s do-not-send list` : 'Not on a do-not-send list';
    return [{ passed: !owner, text }];
  },
};

const HARD_RULES = [
  isActive,
  offersService,
  worksInLanguages,
  holdsCredentials,
  isFree,
  isNotOnDoNotSendList,
];

export const isEligible = (provider, needs) =>
  HARD_RULES.every((rule) => rule.passes(provider, needs));

/** Returns a quick check that everyone passes who is eligible for any of `dates`, and few others do. */
export const doesWorkOfAny = (dates) => {
  const kinds = new Map(dates.map((needs) => [`${needs.serviceType} ${needs.languages}`, needs]));
  const distinct = [...kinds.values()];
  return (provider) =>
    distinct.some(
      (needs) =>
        isActive.passes(provider) &&
        offersService.passes(provider, needs) &&
        worksInLanguages.passes(provider, needs),
    );
};

export const countFailedRules = (provider, needs) =>
  HARD_RULES.reduce((count, rule) => count + (rule.passes(provider, needs) ? 0 : 1), 0);

const linesOf = (rules, provider, needs) =>
  rules.flatMap((rule) =>
    rule.explain(provider, needs).map((line) => ({ rule: rule.name, ...line })),
  );

/** A line for each rule: `{rule, passed, text, fix?}`. */
export const explainEligibility = (provider, needs) => linesOf(HARD_RULES, provider, needs);

/** The failed lines alone; empty when the provider is eligible. */
export const objectionsTo = (provider, needs) =>
  linesOf(
    HARD_RULES.filter((rule) => !rule.passes(provider, needs)),
    provider,
    needs,
  ).filter((line) => !line.passed);

/** The objections that a provider may read. They never learn of a do-not-send list. */
export const withoutPrivateObjections = (objections) =>
  objections.filter(({ rule }) => rule !== isNotOnDoNotSendList.name);

export const joinObjections = (objections) => objections.map(({ text }) => text).join('; ');
