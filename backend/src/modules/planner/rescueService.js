// Suggests a chain of moves that frees someone for a job, and makes it once a dispatcher approves.
import { canBeOffered } from '#domain/assignments/offers.js';
import { isUnfilled } from '#domain/assignments/states.js';
import { obstacleJudge } from '#domain/planner/obstacles.js';
import { plannerProblem } from '#domain/planner/problems.js';
import { findRescue, isAnyoneFree, isMovable } from '#domain/planner/rescue.js';
import { indexBy, pick } from '#domain/records.js';
import { whereIn } from '../../db/rows.js';
import { letOthersRun } from '../../runtime/pacing.js';
import { assignmentRows, findAssignment } from '../assignments/assignmentStore.js';
import { reassign } from '../offers/holdService.js';
import { findCandidates } from '../offers/offerService.js';
import { candidatesFor } from '../providers/roster.js';
import { loadBareSeats, loadSeats } from './seatQueries.js';

/** `needed` is false while someone is free. `moves` is empty if no chain was found. */
export const suggestRescue = async (ctx, id) => {
  const job = await findAssignment(ctx, id);
  if (!canBeOffered(job, ctx.now)) return { needed: false, moves: [] };

  const jobs = new Map([[id, job]]);
  const loadMovable = async (ids) => {
    const held = indexBy(await whereIn(assignmentRows(ctx), 'id', ids), 'id');
    const movable = ids.map((each) => held.get(each)).filter((each) => isMovable(each, ctx.now));
    for (const each of movable) jobs.set(each.id, each);
    return loadSeats(ctx, movable);
  };
  const [seat] = await loadSeats(ctx, [job]);
  const providers = await candidatesFor(ctx, job);
  if (isAnyoneFree(seat, providers)) return { needed: false, moves: [] };

  const chain = await findRescue(seat, providers, loadMovable, letOthersRun);
  const moves = (chain ?? []).map(({ seat: moved, provider, availability }, index) => ({
    assignmentId: moved.id,
    ...pick(jobs.get(moved.id), ['reference', 'title', 'start', 'end', 'version']),
    providerId: provider.id,
    providerName: provider.name,
    fromName: chain[index - 1]?.provider.name ?? null,
    availability,
  }));
  return { needed: true, moves };
};

/** Makes every move by an ordinary reassignment, from the free end of the chain, or makes none. */
export const applyRescue = async (ctx, id, { moves }) => {
  if (moves[0].assignmentId !== id) throw plannerProblem('rescue_out_of_date');
  for (const { assignmentId, providerId, version } of moves.toReversed()) {
    const job = await findAssignment(ctx, assignmentId);
    const [provider] = await findCandidates(ctx, [providerId], [job]);
    const [seat] = await loadBareSeats(ctx, [job]);
    const canMove = assignmentId === id ? isUnfilled(job) : isMovable(job, ctx.now);
    if (!canMove || job.version !== version || obstacleJudge(seat)(provider))
      throw plannerProblem('rescue_out_of_date');
    await reassign(ctx, assignmentId, { providerId });
  }
};
