// Dragging a job from the Unfilled lane on to a row, with a mouse or a finger.
import { useState } from 'react';
import { Animated } from 'react-native';

const isWithin = (node, { x, y }) => {
  const { left, right, top, bottom } = node.getBoundingClientRect();
  return left <= x && x < right && top <= y && y < bottom;
};

const createDrag = (setState) => {
  const rows = new Map();
  const nodes = {};
  const position = new Animated.ValueXY();
  // The list keeps some rows drawn beyond its edges.
  const rowAt = (point) =>
    isWithin(nodes.list, point)
      ? [...rows].find(([, node]) => isWithin(node, point))?.[0]
      : undefined;

  return {
    position,
    stageRef: (node) => void (nodes.stage = node),
    listRef: (node) => void (nodes.list = node),
    rowRef: (id) => (node) => {
      if (node) rows.set(id, node);
      else rows.delete(id);
    },
    move: (job, point) => {
      const { left, top } = nodes.stage.getBoundingClientRect();
      position.setValue({ x: point.x - left, y: point.y - top });
      const overId = rowAt(point);
      setState((state) => (state.job === job && state.overId === overId ? state : { job, overId }));
    },
    /** Gives the id of the row under `point`, if there is one. */
    end: (point) => {
      setState({});
      return point && rowAt(point);
    },
  };
};

/** Gives `[drag, {job, overId}]`. `position` is the pointer's place within the stage. */
export const useDragToRow = () => {
  const [state, setState] = useState({});
  const [drag] = useState(() => createDrag(setState));
  return [drag, state];
};
