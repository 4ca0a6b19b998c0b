// Lets its child, a button, be dragged. It takes each touch from the start, because a quick mouse
// has left the child by its first move.
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const SLACK = 6;

const pointOf = ({ nativeEvent }) => ({ x: nativeEvent.pageX, y: nativeEvent.pageY });

/** `onEnd` gets no point when the drag is cut short. `onTap` does what pressing the child does. */
const Draggable = ({ onStart, onMove, onEnd, onTap, children }) => {
  const gesture = useRef({});
  const [held, setHeld] = useState(false);

  const grant = (event) => {
    gesture.current = { origin: pointOf(event) };
    setHeld(true);
    // On Android this keeps a scroll view from taking over.
    return true;
  };
  const move = (event) => {
    const point = pointOf(event);
    const { origin, moved } = gesture.current;
    if (!moved && Math.hypot(point.x - origin.x, point.y - origin.y) < SLACK) return;
    if (!moved) onStart();
    gesture.current.moved = true;
    onMove(point);
  };
  const finish = (point) => {
    setHeld(false);
    if (gesture.current.moved) onEnd(point);
    // A browser sends the child its click anyway.
    else if (point && Platform.OS !== 'web') onTap();
  };

  return (
    <View
      style={[styles.handle, held && styles.held]}
      onStartShouldSetResponderCapture={() => true}
      onResponderGrant={grant}
      onResponderMove={move}
      onResponderRelease={(event) => finish(pointOf(event))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => finish()}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  handle: Platform.select({ web: { userSelect: 'none', touchAction: 'none' }, default: {} }),
  held: { opacity: 0.7 },
});

export default Draggable;
