// Who is working, who is free and what is unfilled: a timeline where there is room, or else an agenda.
import { useWide } from '../../../utils/useWide';
import BoardAgenda from './BoardAgenda';
import BoardTimeline from './BoardTimeline';
import GiveJobDialog from './GiveJobDialog';
import { useBoard } from './useBoard';

const ScheduleScreen = () => {
  const wide = useWide();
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
