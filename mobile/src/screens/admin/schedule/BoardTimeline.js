// The board on a wide screen.
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Stack from '../../../components/common/Stack';
import BoardRow from '../../../components/schedule/BoardRow';
import JobBlock from '../../../components/schedule/JobBlock';
import Legend from '../../../components/schedule/Legend';
import Timeline from '../../../components/schedule/Timeline';
import UnfilledLane from '../../../components/schedule/UnfilledLane';
import { useDragToRow } from '../../../components/schedule/useDragToRow';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import theme from '../../../utils/theme';
import BoardControls from './BoardControls';
import NoRows from './NoRows';
import SelectionBar from './SelectionBar';

const BoardTimeline = ({ board }) => {
  const { period, rows, unfilled, selected, takersFirst, actions, languagesOf } = board;
  const { timeZone } = useSession();
  const now = useNow();
  const hasRoomForLegend = useWindowDimensions().height >= 720;
  const lane = useMemo(() => ({ name: 'Unfilled', jobs: unfilled.items }), [unfilled.items]);
  const [drag, dragged] = useDragToRow();
  const { stageRef, listRef: frameRef, rowRef, position } = drag;
  const listRef = useRef();
  const selectedId = selected?.id;
  const onGive = useCallback(({ id }) => actions.give(id), [actions]);
  const ghost = useMemo(
    () => [styles.ghost, { transform: position.getTranslateTransform() }],
    [position],
  );

  useEffect(() => {
    if (takersFirst) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [takersFirst, selectedId]);

  return (
    <View
      ref={stageRef}
      onKeyDown={({ key }) => key === 'Escape' && actions.deselect()}
      style={styles.stage}
    >
      <Stack grow gap="sm" style={styles.body}>
        <BoardControls board={board} wide />
        <Timeline
          {...{ timeZone, now, lane, listRef, frameRef }}
          from={period.from}
          dayCount={period.days}
          rows={rows.items}
          onOpenDay={(date) => actions.show({ date, view: 'day' })}
          onEndReached={rows.loadMore}
          ListEmptyComponent={<NoRows board={board} />}
          between={<SelectionBar board={board} style={styles.bar} />}
          renderLane={(_lane, axis) => (
            <UnfilledLane
              {...{ lane, axis, selectedId, drag, languagesOf }}
              note={board.unfilledNote}
              onMore={board.showMoreUnfilled}
              onSelect={actions.select}
              onLift={actions.lift}
              onDrop={actions.give}
            />
          )}
          renderRow={(row, axis) => (
            <BoardRow
              {...{ row, axis, selected, languagesOf, rowRef, onGive }}
              isTarget={dragged.overId === row.id}
              onOpenJob={actions.openJob}
              onOpenProvider={actions.openProvider}
            />
          )}
        />
        {hasRoomForLegend && <Legend />}
      </Stack>
      {dragged.job && (
        <Animated.View aria-hidden style={ghost}>
          <JobBlock job={dragged.job} timeZone={timeZone} selected disabled />
        </Animated.View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 0, overflow: 'hidden' },
  body: { minHeight: 0, padding: theme.space.md, paddingBottom: theme.space.sm },
  bar: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: theme.colors.divider },
  ghost: {
    position: 'absolute',
    top: theme.space.sm,
    left: theme.space.sm,
    width: 160,
    pointerEvents: 'none',
  },
});

export default BoardTimeline;
