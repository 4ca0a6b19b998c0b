// The lane of open and offered jobs. Each can be selected, or dragged to a row.
import { StyleSheet } from 'react-native';
import Draggable from './Draggable';
import JobBlock from './JobBlock';
import RowLabel from './RowLabel';
import TimelineRow from './TimelineRow';

const UnfilledLane = ({
  lane,
  axis,
  selectedId,
  drag,
  languagesOf,
  note,
  onMore,
  onSelect,
  onLift,
  onDrop,
}) => (
  <TimelineRow
    row={lane}
    axis={axis}
    style={styles.lane}
    label={
      <RowLabel
        name={lane.name}
        note={note}
        tone={lane.jobs.length ? 'warning' : undefined}
        onPress={onMore}
      />
    }
    renderJob={(job) => (
      <Draggable
        onTap={() => onSelect(job)}
        onStart={() => onLift(job)}
        onMove={(point) => drag.move(job, point)}
        onEnd={(point) => onDrop(drag.end(point))}
      >
        <JobBlock
          job={job}
          timeZone={axis.timeZone}
          placed={Boolean(axis.hours)}
          detail={languagesOf(job)}
          selected={job.id === selectedId}
          onPress={onSelect}
        />
      </Draggable>
    )}
  />
);

const styles = StyleSheet.create({ lane: { borderBottomWidth: 0 } });

export default UnfilledLane;
