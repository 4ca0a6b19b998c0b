// Puts an agency's jobs and providers into the solver's terms.
import { isEligible } from '../matching/eligibility.js';
import { travelMinutesBetween } from '../matching/travel.js';
import { MINUTE_MS } from '../time/instants.js';
import { byStart, fitJudge } from './obstacles.js';
import { HANDOVER_COST, penaltyOf, SPREAD_COST } from './policy.js';
import { shiftsOf } from './shifts.js';

/** Returns a function that numbers keys from 0 as it first meets them, and lists their values. */
const numbering = () => {
  const numbers = new Map();
  const values = [];
  const numberOf = (key, value) => {
    if (!numbers.has(key)) numbers.set(key, values.push(value) - 1);
    return numbers.get(key);
  };
  return { numberOf, values };
};

/** For each provider, the seats that they may take in order of start, and the penalty for each. */
const findCandidates = (seats, providers, report) => {
  const inOrder = seats
    .map((seat, number) => ({ number, needs: seat.needs, judge: fitJudge(seat) }))
    .sort((a, b) => byStart(a.needs, b.needs));
  const leastPenalty = new Float32Array(seats.length).fill(Infinity);

  // Provider by provider: a large roster does not fit the processor's cache, and the seats do.
  const lists = providers.map((provider, done) => {
    const [own, penalties] = [[], []];
    let weekMinutes = 0;
    for (const { number, needs, judge } of inOrder) {
      const fit = isEligible(provider, needs) && judge(provider);
      if (!fit || fit.obstacle) continue;
      const penalty = penaltyOf(fit, needs);
      own.push(number);
      penalties.push(penalty);
      leastPenalty[number] = Math.min(leastPenalty[number], penalty);
      weekMinutes = fit.weekMinutes;
    }
    report(done / providers.length);
    return { seats: Int32Array.from(own), penalties: Float32Array.from(penalties), weekMinutes };
  });
  // A penalty that every candidate bears is no reason to leave the job open.
  for (const { seats: own, penalties } of lists)
    own.forEach((number, index) => (penalties[index] -= leastPenalty[number]));
  return lists;
};

/** `jobs` are lists of seats. The problem's seats are `jobs.flat()`, in that order. */
export const toProblem = ({ jobs, weights, providers }, report = () => {}) => {
  const seats = jobs.flat();
  const [sites, series] = [numbering(), numbering()];
  const candidates = findCandidates(seats, providers, report);
  const layOut = ({ needs: { start, end, site }, seriesId }, job) => ({
    job,
    start: start / MINUTE_MS,
    end: end / MINUTE_MS,
    site: sites.numberOf(site && `${site.lat},${site.lng}`, site),
    series: seriesId ? series.numberOf(seriesId) : null,
  });
  const shiftsFor = (own, provider) =>
    shiftsOf(
      providers[provider],
      Array.from(own.seats, (seat) => seats[seat].needs),
    ).map(({ from, to, first, last }) => ({
      provider,
      from,
      to,
      seats: own.seats.subarray(first, last),
      penalties: own.penalties.subarray(first, last),
    }));

  return {
    weights,
    seats: jobs.flatMap((team, job) => team.map((seat) => layOut(seat, job))),
    sites: sites.values,
    shifts: candidates.flatMap(shiftsFor),
    minutesBetween: travelMinutesBetween,
    bookedMinutes: candidates.map(({ weekMinutes }) => weekMinutes),
    spreadCost: SPREAD_COST,
    handoverCost: HANDOVER_COST,
  };
};
