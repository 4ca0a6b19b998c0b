// Who is working, who is free and what is unfilled: a timeline where there is room, or else an agenda.
import { useWindowDimensions } from 'react-native';
import { useWide } from '../../../utils/useWide';
import BoardAgenda from './BoardAgenda';
import BoardTimeline from './BoardTimeline';
import GiveJobDialog from './GiveJobDialog';
import { useBoard } from './useBoard';

// Lower than this, as on a phone held sideways, a timeline would have no room for its rows.
const LOWEST_TIMELINE = 520;

const ScheduleScreen = () => {
  const { height } = useWindowDimensions();
  const wide = useWide() && height >= LOWEST_TIMELINE;
  const board = useBoard(wide);
  const { selected, taker } = board;
  return (
    <>
      {wide ? <BoardTimeline board={board} /> : <BoardAgenda board={board} />}
      {selected && taker && (
        <GiveJobDialog
          job={selected}
          row={taker}
          onClose={board.actions.keepLooking}
          onGiven={board.actions.deselect}
        />
      )}
    </>
  );
};

export default ScheduleScreen;
