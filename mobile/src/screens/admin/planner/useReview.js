// A proposal with the dispatcher's edits. A pin or a drop shows at once; a new provider, or a job
// that comes back without one, needs the rest planned around it.
import { useMemo } from 'react';
import { groupBy, indexBy, pick } from '#domain/records.js';
import { useStartPlan } from '../../../hooks/usePlan';
import { usePlanEdits } from '../../../hooks/usePlanEdits';

const pinOf = (proposal) => pick(proposal, ['assignmentId', 'providerId']);

export const useReview = ({ id: planId, request, proposal: { proposals, jobs, leftovers } }) => {
  const [{ pins, dropped }, edit] = usePlanEdits(planId, () => ({
    pins: proposals.filter(({ pinned }) => pinned).map(pinOf),
    dropped: request.dropped,
  }));
  const start = useStartPlan();

  const view = useMemo(() => {
    const [jobsById, pinned, droppedIds] = [
      indexBy(jobs, 'id'),
      indexBy(pins, 'assignmentId'),
      new Set(dropped),
    ];
    const proposed = proposals
      .filter(({ assignmentId }) => !droppedIds.has(assignmentId))
      .map((each) => ({
        ...jobsById.get(each.assignmentId),
        ...each,
        status: 'proposed',
        pinned: pinned.has(each.assignmentId),
      }));
    const leftOver = leftovers.map((leftover) => ({
      ...jobsById.get(leftover.assignmentIds[0]),
      ...leftover,
      status: 'open',
    }));
    return {
      proposed,
      proposedFor: groupBy(proposed, 'providerId'),
      leftOver: leftOver.sort((a, b) => a.start.localeCompare(b.start)),
      droppedJobs: jobs.filter(({ id }) => droppedIds.has(id)),
    };
  }, [proposals, jobs, leftovers, pins, dropped]);

  const teamOf = ({ id, teamId }) =>
    jobs.filter((job) => job.id === id || (teamId && job.teamId === teamId)).map((job) => job.id);
  const otherPins = ({ id }) => pins.filter(({ assignmentId }) => assignmentId !== id);
  const planAgain = (changes) => start.run({ ...request, pins, dropped, ...changes });

  return {
    ...view,
    dropped,
    start,
    planAgain,
    isEdited: dropped.length !== request.dropped.length,
    togglePin: (job) => edit({ pins: job.pinned ? otherPins(job) : [pinOf(job), ...pins] }),
    giveTo: (job, providerId) =>
      planAgain({ pins: [{ assignmentId: job.id, providerId }, ...otherPins(job)] }),
    drop: (job) => edit({ dropped: [...dropped, ...teamOf(job)] }),
    putBack: (job) => {
      const team = teamOf(job);
      const rest = dropped.filter((id) => !team.includes(id));
      if (request.dropped.includes(job.id)) planAgain({ dropped: rest });
      else edit({ dropped: rest });
    },
  };
};
