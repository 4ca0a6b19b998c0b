// A provider's row on the board. While a job is selected, its label says whether they can take it.
import { memo, useMemo } from 'react';
import { calendarWithin, describeDay, inMilliseconds } from '#domain/schedule/days.js';
import { formatDay } from '#domain/time/format.js';
import { rangeOf } from '#domain/time/instants.js';
import JobBlock from './JobBlock';
import RowLabel from './RowLabel';
import { fitIn, fitNote, standingNote } from './rowNotes';
import TimelineRow from './TimelineRow';

const spokenHours = (calendar, { days, timeZone }) =>
  days.flatMap((day) => {
    const phrases = describeDay(calendarWithin(calendar, day), day, timeZone);
    return phrases.length ? [`${formatDay(day.date)}: ${phrases.join(', ')}`] : [];
  });

const BoardRow = ({
  row,
  axis,
  selected,
  isTarget,
  languagesOf,
  rowRef,
  onOpenJob,
  onOpenProvider,
  onGive,
}) => {
  const { days, now, timeZone } = axis;
  const calendar = useMemo(() => inMilliseconds(row), [row]);
  const ref = useMemo(() => rowRef(row.id), [rowRef, row.id]);
  const fit = fitIn(row, selected);
  const showsNow = days[0].start <= now && now < days.at(-1).end;

  const usualLabel = () => {
    const { note: standing, tone } = showsNow ? standingNote(calendar, now) : {};
    const note = [row.active ? standing : 'Deactivated', languagesOf(row)]
      .filter(Boolean)
      .join(' · ');
    const spoken = [row.name, note, ...spokenHours(calendar, axis)].join('. ');
    return { note, tone, 'aria-label': spoken, onPress: () => onOpenProvider(row) };
  };
  const takerLabel = () => ({
    ...fitNote(fit),
    highlighted: fit.eligible,
    'aria-label': `Give it to ${row.name}. ${fitNote(fit).note}`,
    onPress: () => onGive(row),
  });

  return (
    <TimelineRow
      {...{ row, axis, ref }}
      slot={fit?.eligible && rangeOf(selected)}
      label={<RowLabel name={row.name} {...(fit ? takerLabel() : usualLabel())} />}
      renderJob={(job) => (
        <JobBlock
          {...{ job, timeZone }}
          placed={Boolean(axis.hours)}
          detail={languagesOf(job)}
          tabIndex={selected ? -1 : 0}
          onPress={onOpenJob}
        />
      )}
      ring={isTarget && (fit?.eligible === false ? 'danger' : 'info')}
    />
  );
};

export default memo(BoardRow);
