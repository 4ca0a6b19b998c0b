// Assignments: their lists, one of them, and what can be done to one.
import { useQueryClient } from '@tanstack/react-query';
import { useList, useRecord } from './useServerData';
import { useWrite } from './useWrite';

const live = ['assignment'];

export const useAssignments = (params, options) =>
  useList('/assignments', { params, live, ...options });

/** The signed-in provider's "upcoming" or "past" jobs, kept for reading offline. */
export const useOwnJobs = (when) =>
  useAssignments({ when, limit: when === 'upcoming' ? 200 : 50 }, { saved: true });

export const useAssignmentCounts = (params) =>
  useRecord('/assignment-counts', { params, live, placeholderData: (earlier) => earlier });

// The clock alone can bring a job onto this list.
export const useAttention = () =>
  useList('/attention', { params: { limit: 100 }, live, refetchInterval: 60_000 });

const listedCopy = (client, id) =>
  [
    ...client.getQueriesData({ queryKey: ['/assignments'] }),
    ...client.getQueriesData({ queryKey: ['/offers'] }),
  ]
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(({ items }) => items.map((item) => item.assignment ?? item))
    .find((job) => job.id === id);

/**
 * A list's copy stands in until the job loads, and while offline. The job itself is not kept, so
 * its details leave the device as soon as the lists drop it.
 */
export const useAssignment = (id) => {
  const client = useQueryClient();
  const query = useRecord(`/assignments/${id}`, { live: [`assignment:${id}`], gcTime: 0 });
  return query.data ? query : { ...query, data: listedCopy(client, id), isPlaceholderData: true };
};

export const useJobHistory = (id) =>
  useList(`/assignments/${id}/history`, { live: [`assignment:${id}`] });

export const useResolvedAddress = (address) =>
  useRecord('/geocode', { params: { address }, enabled: Boolean(address), gcTime: 60_000 });

/** Posts the input to /assignments/:id/<action>. An `id` in the input overrides the hook's. */
export const useJobAction = (jobId, action, options) =>
  useWrite(({ id = jobId, ...data } = {}) => ({ url: `/assignments/${id}/${action}`, data }), {
    changes: live,
    ...options,
  });

export const useBookJob = () =>
  useWrite((data) => ({ url: '/assignments', data }), {
    changes: [...live, 'client'],
    success: 'Assignment saved',
  });

/** `changesOf(input)` gives the patch. */
export const useEditJob = (id, changesOf) =>
  useWrite((input) => ({ method: 'patch', url: `/assignments/${id}`, data: changesOf(input) }), {
    changes: [...live, 'client'],
    success: 'Changes saved',
  });
