// A proposal on the schedule board, under a lane of the jobs left over.
import { useMemo } from 'react';
import { countOf } from '#domain/words.js';
import EmptyState from '../../../components/common/EmptyState';
import Loaded from '../../../components/common/Loaded';
import JobBlock from '../../../components/schedule/JobBlock';
import RowLabel from '../../../components/schedule/RowLabel';
import Timeline from '../../../components/schedule/Timeline';
import TimelineRow from '../../../components/schedule/TimelineRow';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';

const PlanTimeline = ({ request, list, rows, leftOver, onOpen }) => {
  const { timeZone } = useSession();
  const lane = useMemo(
    () => (leftOver.length ? { name: 'Left over', jobs: leftOver } : undefined),
    [leftOver],
  );
  const drawRow = (row, axis, label) => (
    <TimelineRow
      {...{ row, axis }}
      label={<RowLabel name={row.name} {...label} />}
      renderJob={(job) => (
        <JobBlock {...{ job, timeZone }} placed={Boolean(axis.hours)} onPress={onOpen} />
      )}
    />
  );
  return (
    <Timeline
      {...{ timeZone, rows, lane }}
      now={useNow()}
      from={request.from}
      dayCount={request.days}
      onEndReached={list.loadMore}
      renderLane={(row, axis) =>
        drawRow(row, axis, { note: countOf(row.jobs.length, 'job'), tone: 'warning' })
      }
      renderRow={(row, axis) => drawRow(row, axis, { note: `${row.proposedCount} proposed` })}
      ListEmptyComponent={
        <Loaded query={list}>
          {() => (
            <EmptyState
              emoji="🧩"
              title="Nobody can be proposed"
              message="Each job left over says why."
            />
          )}
        </Loaded>
      }
    />
  );
};

export default PlanTimeline;
