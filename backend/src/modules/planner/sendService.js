// Sends a plan as ordinary offers, one to each proposed provider, checking each against the present.
import { hasStarted } from '#domain/assignments/offers.js';
import { statusWords } from '#domain/assignments/states.js';
import { jobsOf } from '#domain/planner/makePlan.js';
import { barsPin, describeObstacle, obstacleJudge } from '#domain/planner/obstacles.js';
import { plannerProblem } from '#domain/planner/problems.js';
import { indexBy, pick, valuesOf } from '#domain/records.js';
import { whereIn } from '../../db/rows.js';
import { inTurns } from '../../runtime/pacing.js';
import { assignmentRows } from '../assignments/assignmentStore.js';
import { tellProviders, writeOffers } from '../offers/offerService.js';
import { candidatesById, spanOf } from '../providers/roster.js';
import { findPlan, updatePlan } from './planStore.js';
import { loadBareSeats } from './seatQueries.js';

// A transaction holds the whole agency, so a large plan goes out in several.
const JOBS_PER_TRANSACTION = 12;

/** What has changed since the proposal was made that rules it out, or null. */
const whyStale = (proposed, { job, seat, provider }, now) => {
  if (job.status !== 'open') return `It is now ${statusWords(job.status)}`;
  if (hasStarted(job, now)) return 'It has started';
  if (job.version !== proposed.version) return 'Its time, place or pay has changed';
  const obstacle = obstacleJudge(seat)(provider);
  const isBarred = proposed.pinned ? barsPin(obstacle) : obstacle;
  return isBarred ? describeObstacle(provider, obstacle) : null;
};

const sendTeams = async (ctx, teams) => {
  const proposed = teams.flat();
  const jobs = await whereIn(
    assignmentRows(ctx),
    'id',
    proposed.map(({ id }) => id),
  );
  const [jobsById, seats] = [indexBy(jobs, 'id'), indexBy(await loadBareSeats(ctx, jobs), 'id')];
  const providerIds = valuesOf(proposed, 'providerId');
  const providers = indexBy(await candidatesById(ctx, providerIds, spanOf(jobs)), 'id');
  const presentOf = ({ id, providerId }) => ({
    job: jobsById.get(id),
    seat: seats.get(id),
    provider: providers.get(providerId),
  });

  const [sent, skipped] = [[], []];
  for (const team of teams) {
    const reasons = team.map((each) => whyStale(each, presentOf(each), ctx.now));
    for (const [index, each] of team.entries()) {
      const { job, provider } = presentOf(each);
      if (reasons.some(Boolean)) {
        const reason = reasons[index] ?? 'Another seat of its team was skipped';
        skipped.push({ assignmentId: job.id, ...pick(job, ['reference', 'title']), reason });
      } else sent.push(...(await writeOffers(ctx, job, [provider])));
    }
  }
  await tellProviders(ctx, 'offer', sent);
  return { sent: sent.length, skipped };
};

/** In order of provider, so that each hears of their jobs in as few notifications as can be. */
const teamsToSend = ({ proposals, jobs }, dropped) => {
  const [jobsById, droppedIds] = [indexBy(jobs, 'id'), new Set(dropped)];
  return jobsOf(proposals.map((each) => ({ ...jobsById.get(each.assignmentId), ...each })))
    .filter((team) => !team.some(({ id }) => droppedIds.has(id)))
    .sort(([a], [b]) => a.providerId.localeCompare(b.providerId));
};

const claim = async (ctx, id) => {
  const plan = await findPlan(ctx, id, { withProposal: true });
  if (plan.status === 'failed') throw plannerProblem('plan_replaced');
  if (plan.status === 'sent') return plan;
  if (plan.status !== 'ready') throw plannerProblem('plan_running');
  await updatePlan(ctx, id, { status: 'sending', progress: 0 });
  return plan;
};

/** Replies `{sent, skipped}`; a repeat gets the same reply, and sends nothing. */
export const sendPlan = async (reading, id, { dropped }, runtime) => {
  const write = (work) => runtime.write(pick(reading, ['agency', 'user']), work);
  const plan = await write((ctx) => claim(ctx, id));
  if (plan.status === 'sent') return plan.outcome;

  const teams = teamsToSend(plan.proposal, dropped);
  const outcome = { sent: 0, skipped: [] };
  const sendSome = async (some, from) => {
    const { sent, skipped } = await write(async (ctx) => {
      await updatePlan(ctx, id, { progress: from / teams.length });
      return sendTeams(ctx, some);
    });
    outcome.sent += sent;
    outcome.skipped.push(...skipped);
  };
  await inTurns(teams, sendSome, JOBS_PER_TRANSACTION);
  await write((ctx) =>
    updatePlan(ctx, id, { status: 'sent', progress: 1, outcome, proposal: null }),
  );
  return outcome;
};
