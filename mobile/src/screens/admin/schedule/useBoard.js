// The board's state and data, for both of its layouts. The date and view live in the address.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { date as dateField } from '#domain/fields.js';
import { languageName } from '#domain/languages/languages.js';
import { startOfWeek } from '#domain/time/calendar.js';
import { countOf } from '#domain/words.js';
import { useToday } from '../../../hooks/useNow';
import { useBoardRows, useUnfilledJobs } from '../../../hooks/useSchedule';
import { useSession } from '../../../hooks/useSession';

const DATE = dateField('Date');
const NO_ROWS = [];

const noteOn = ({ data, items, error, isPaused, isPlaceholderData, hasNextPage }) => {
  if (!data && error) return 'Could not be loaded. Retry';
  if (!data || isPlaceholderData) return isPaused ? 'Not saved on this device' : 'Loading';
  const { total } = data.pages[0];
  if (hasNextPage) return `The first ${items.length} of ${total}. Show more`;
  return total ? countOf(total, 'job') : 'Nothing to fill';
};

export const useBoard = (wide) => {
  const navigation = useNavigation();
  const params = useRoute().params ?? {};
  const { agency } = useSession();
  const today = useToday();
  const [filters, setFilters] = useState({});
  const [choice, setChoice] = useState({});

  const date = DATE.safeParse(params.date).data ?? today;
  const period =
    wide && params.view === 'week' ? { from: startOfWeek(date), days: 7 } : { from: date, days: 1 };

  const unfilled = useUnfilledJobs(period, filters);
  // A job that someone else fills, or that goes out of view, is no longer selected.
  const selected = unfilled.items.find(({ id }) => id === choice.jobId);
  const list = useBoardRows(period, {
    ...filters,
    ...(selected && { assignmentId: selected.id, takersFirst: choice.takersFirst }),
  });
  // Another period's rows would read as people with no hours and no jobs.
  const [page] = list.data?.pages ?? [];
  const isOfPeriod = page?.from === period.from && (page.to === page.from) === (period.days === 1);
  const rows = isOfPeriod ? list : { ...list, data: undefined, items: NO_ROWS };

  const actions = useMemo(
    () => ({
      show: (view) => navigation.setParams(view),
      filter: (changes) => setFilters((others) => ({ ...others, ...changes })),
      clearFilters: () => setFilters({}),
      select: ({ id }) =>
        setChoice(({ jobId }) => (jobId === id ? {} : { jobId: id, takersFirst: true })),
      // Rows keep their order under a drag.
      lift: ({ id }) => setChoice((known) => (known.jobId === id ? known : { jobId: id })),
      give: (providerId) => setChoice((known) => ({ ...known, providerId })),
      keepLooking: () => setChoice((known) => ({ ...known, providerId: undefined })),
      deselect: () => setChoice({}),
      openJob: ({ id }) => navigation.navigate('Assignment', { id }),
      openProvider: ({ id }) => navigation.navigate('Provider', { id }),
      open: navigation.navigate,
    }),
    [navigation],
  );

  const languagesOf = useCallback(
    ({ languages }) =>
      languages
        .filter((code) => code !== agency.workingLanguage)
        .map((code) => languageName(code, agency))
        .join(', '),
    [agency],
  );

  return {
    ...{ date, today, period, filters, rows, unfilled, selected, actions, languagesOf },
    unfilledNote: noteOn(unfilled),
    showMoreUnfilled:
      (unfilled.error && unfilled.retry) || (unfilled.hasNextPage ? unfilled.loadMore : undefined),
    isFiltered: Object.values(filters).some(Boolean),
    takersFirst: Boolean(selected && choice.takersFirst),
    eligibleCount: list.isPlaceholderData ? undefined : page?.eligibleCount,
    taker: rows.items.find(({ id }) => id === choice.providerId),
  };
};
