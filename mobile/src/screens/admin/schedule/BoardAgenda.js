// The board on a phone: one day's unfilled jobs, then a card for each provider.
import { useState } from 'react';
import { calendarWithin, inMilliseconds } from '#domain/schedule/days.js';
import { localDays } from '#domain/time/calendar.js';
import { toMs } from '#domain/time/instants.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import PagedList from '../../../components/common/PagedList';
import Stack from '../../../components/common/Stack';
import Tag from '../../../components/common/Tag';
import Text from '../../../components/common/Text';
import DayAgenda from '../../../components/schedule/DayAgenda';
import JobLine from '../../../components/schedule/JobLine';
import { fitIn, fitNote, standingNote } from '../../../components/schedule/rowNotes';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import BoardControls from './BoardControls';
import NoRows from './NoRows';
import SelectionBar from './SelectionBar';

const FIRST_UNFILLED = 3;

const UnfilledCard = ({ board: { unfilled, unfilledNote, showMoreUnfilled, actions } }) => {
  const { timeZone } = useSession();
  const [all, setAll] = useState(false);
  const jobs = unfilled.isPlaceholderData ? [] : unfilled.items;
  const hidden = all ? 0 : jobs.length - FIRST_UNFILLED;
  return (
    <Card
      role="group"
      aria-label="Unfilled"
      title="Unfilled"
      aside={!showMoreUnfilled && <Text muted>{unfilledNote}</Text>}
    >
      {(all ? jobs : jobs.slice(0, FIRST_UNFILLED)).map((job) => (
        <JobLine key={job.id} {...{ job, timeZone }} onPress={actions.select} />
      ))}
      {hidden > 0 ? (
        <Button variant="plain" label={`Show ${hidden} more`} onPress={() => setAll(true)} />
      ) : (
        showMoreUnfilled && (
          <Button variant="plain" label={unfilledNote} onPress={showMoreUnfilled} />
        )
      )}
    </Card>
  );
};

const ProviderDay = ({ row, day, now, board: { selected, actions, languagesOf } }) => {
  const { timeZone } = useSession();
  const calendar = calendarWithin(inMilliseconds(row), day);
  const fit = fitIn(row, selected);
  const standing = day.start <= now && now < day.end && standingNote(calendar, now);
  const { note, tone } = row.active ? standing : { note: 'Deactivated' };
  return (
    <Card>
      <DayAgenda
        {...{ calendar, day, now, timeZone }}
        title={row.name}
        subtitle={languagesOf(row)}
        aside={note && <Tag label={note} tone={tone} />}
        onOpenJob={actions.openJob}
      >
        {fit && (
          <Text variant="label" muted tone={fitNote(fit).tone}>
            {fitNote(fit).note}
          </Text>
        )}
        {fit?.eligible && (
          <Button
            small
            label="Offer or assign"
            aria-label={`Offer or assign to ${row.name}`}
            onPress={() => actions.give(row.id)}
          />
        )}
      </DayAgenda>
    </Card>
  );
};

const BoardAgenda = ({ board }) => {
  const { rows, unfilled, selected, period } = board;
  const [day] = localDays(period.from, 1, useSession().timeZone);
  const now = toMs(useNow());
  return (
    <Stack grow gap="xs">
      {selected && <SelectionBar board={board} />}
      <PagedList
        // A new order starts at the top.
        key={rows.items[0]?.fit?.assignmentId}
        list={{ ...rows, refetch: () => Promise.all([rows.refetch(), unfilled.refetch()]) }}
        header={
          !selected && (
            <>
              <BoardControls board={board} />
              <UnfilledCard board={board} />
            </>
          )
        }
        empty={<NoRows board={board} />}
        renderItem={(row) => <ProviderDay {...{ row, day, now, board }} />}
      />
    </Stack>
  );
};

export default BoardAgenda;
