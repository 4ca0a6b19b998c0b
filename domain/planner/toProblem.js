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
  const lists = providers.map(() => ({ seats: [], penalties: [], weekMinutes: 0 }));
  const inOrder = [...seats.keys()].sort((a, b) => byStart(seats[a].needs, seats[b].needs));
  inOrder.forEach((seat, done) => {
    const { needs } = seats[seat];
    const judge = fitJudge(seats[seat]);
    const takers = [];
    providers.forEach((provider, index) => {
      const fit = isEligible(provider, needs) && judge(provider);
      if (!fit || fit.obstacle) return;
      takers.push({ list: lists[index], penalty: penaltyOf(fit, needs) });
      lists[index].weekMinutes = fit.weekMinutes;
    });
    // A penalty that every candidate bears is no reason to leave the job open.
    const least = takers.reduce((lowest, { penalty }) => Math.min(lowest, penalty), Infinity);
    for (const { list, penalty } of takers) {
      list.seats.push(seat);
      list.penalties.push(penalty - least);
    }
    report(done / seats.length);
  });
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
      own.seats.map((seat) => seats[seat].needs),
    ).map(({ from, to, first, last }) => ({
      provider,
      from,
      to,
      seats: Int32Array.from(own.seats.slice(first, last)),
      penalties: Float32Array.from(own.penalties.slice(first, last)),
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
