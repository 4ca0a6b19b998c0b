// Why a job is left over, and what would fix it.
import { languageName } from '../languages/languages.js';
import { joinObjections, objectionsTo, findClash } from '../matching/eligibility.js';
import { byNearestMiss } from '../matching/ranking.js';
import { groupBy, unique } from '../records.js';
import { formatTime } from '../time/format.js';
import { MINUTE_MS, toMs } from '../time/instants.js';
import { countOf, joinWords } from '../words.js';
import { fitJudge, isQualified, obstacleJudge, OBSTACLES, tooCloseTo } from './obstacles.js';

const TRADES = {
  interpreting: 'interpreter',
  translation: 'translator',
  'co-navigation': 'co-navigator',
  'note-taking': 'note-taker',
  other: 'provider',
};
const MOVES_IN_MINUTES = [30, -30, 60, -60, 90, -90, 120, -120, 180, -180, 240, -240];
const MOST_PROVIDERS_TRIED = 40;
const MOST_JOBS_NAMED = 3;

/** "Somali interpreters with court" */
const whoIsNeeded = ({ languages, serviceType, credentials, agency }, count) => {
  const names = joinWords(languages.map((code) => languageName(code, agency)));
  const trade = `${names} ${TRADES[serviceType]}${count === 1 ? '' : 's'}`.trim();
  if (credentials.length > 2) return `qualified ${trade}`;
  return credentials.length
    ? `${trade} with ${joinWords(credentials.map(({ label }) => label))}`
    : trade;
};

const nobodyQualifies = ({ needs }, providers) => {
  const reason = `There is no ${whoIsNeeded(needs, 1)} who may take it.`;
  const calendarsAside = providers.map((provider) => ({ ...provider, bookings: [] }));
  const [nearest] = byNearestMiss(calendarsAside, needs);
  const objections = nearest ? objectionsTo(nearest, needs) : [];
  if (objections.length !== 1)
    return { reason, remedy: 'Invite one, or check what the job requires.' };
  return {
    reason,
    remedy: `${nearest.name} comes closest. ${joinObjections(objections)}.`,
    fix: objections[0].fix ?? { kind: 'provider', id: nearest.id },
  };
};

const whyAllAreTaken = ({ needs }, judged) => {
  const { length } = judged;
  const who = whoIsNeeded(needs, length);
  const groups = [...groupBy(judged, 'obstacle')];
  const wordsFor = ([obstacle, { length: count }]) => {
    const words = OBSTACLES[obstacle][count === 1 ? 0 : 1];
    return obstacle === 'busy'
      ? `${words} at ${formatTime(needs.start, needs.agency.timeZone)}`
      : words;
  };
  if (groups.length > 1)
    return `Of the ${length} ${who}, ${joinWords(groups.map((group) => `${group[1].length} ${wordsFor(group)}`))}`;
  const subject = ['The only', 'The only two'][length - 1] ?? `All ${length}`;
  return `${subject} ${who} ${wordsFor(groups[0])}`;
};

const jobsInTheWay = ({ needs }, judged) => {
  const references = unique(
    judged
      .filter(({ obstacle }) => obstacle === 'busy' || obstacle === 'tight')
      .map(
        ({ provider }) => (findClash(provider, needs) ?? tooCloseTo(provider, needs)[0]).reference,
      )
      .filter(Boolean),
  );
  return references.length && references.length <= MOST_JOBS_NAMED
    ? ` (${references.join(', ')})`
    : '';
};

/** The nearest other start at which enough of `providers` have said that they are available. */
const anotherTime = (seat, providers, { count, now }) => {
  const { needs } = seat;
  for (const minutes of MOVES_IN_MINUTES) {
    const [start, end] = [needs.start, needs.end].map((ms) => ms + minutes * MINUTE_MS);
    if (start <= toMs(now)) continue;
    const moved = { ...seat, needs: { ...needs, start, end } };
    const judge = fitJudge(moved);
    const free = providers
      .slice(0, MOST_PROVIDERS_TRIED)
      .filter((provider) => !findClash(provider, moved.needs))
      .map(judge)
      .filter(({ obstacle, availability }) => !obstacle && availability === 'covered')
      .slice(0, count);
    if (free.length === count) {
      const names = joinWords(free.map(({ provider }) => provider.name));
      return `${names} could take it at ${formatTime(start, needs.agency.timeZone)}.`;
    }
  }
  return null;
};

const remedyFor = (team, { seat, judged }, now) => {
  const qualified = judged.map(({ provider }) => provider);
  const later = anotherTime(seat, qualified, { count: team.length, now });
  if (later) return `Ask the client to move it: ${later}`;
  const worthAsking = judged.find(({ obstacle }) =>
    ['far', 'tight', 'unavailable'].includes(obstacle),
  );
  return worthAsking
    ? `Ask ${worthAsking.provider.name} directly, who ${OBSTACLES[worthAsking.obstacle][0]}.`
    : `One more ${whoIsNeeded(seat.needs, 1)} would be needed.`;
};

/** `team` is a job's open seats; the calendars of `providers` include the plan. */
export const explainLeftover = (team, providers, now) => {
  const surveys = team.map((seat) => {
    const judge = obstacleJudge(seat);
    const judged = providers
      .filter((provider) => isQualified(provider, seat.needs))
      .map((provider) => ({ provider, obstacle: judge(provider) }));
    return { seat, judged, free: judged.filter(({ obstacle }) => !obstacle) };
  });
  const hardest = surveys.reduce((a, b) =>
    (b.free.length - a.free.length || b.judged.length - a.judged.length) < 0 ? b : a,
  );
  const { seat, judged, free } = hardest;
  if (!judged.length) return nobodyQualifies(seat, providers);

  const verb = free.length === 1 ? 'is' : 'are';
  const reason = free.length
    ? `The team needs ${countOf(team.length, 'provider')} together, and only ${free.length} ${whoIsNeeded(seat.needs, free.length)} ${verb} free.`
    : `${whyAllAreTaken(seat, judged)}${jobsInTheWay(seat, judged)}.`;
  return { reason, remedy: remedyFor(team, hardest, now) };
};
