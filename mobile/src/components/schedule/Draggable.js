// Lets its child be dragged. A press that does not move is left to the child.
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const SLACK = 6;

const pointOf = ({ nativeEvent }) => ({ x: nativeEvent.pageX, y: nativeEvent.pageY });

/** `onEnd` gets no point when the drag is cut short. */
const Draggable = ({ onStart, onMove, onEnd, children }) => {
  const origin = useRef(null);
  return (
    <View
      style={styles.handle}
      onStartShouldSetResponderCapture={(event) => {
        origin.current = pointOf(event);
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) => {
        const { x, y } = pointOf(event);
        return (
          Boolean(origin.current) && Math.hypot(x - origin.current.x, y - origin.current.y) > SLACK
        );
      }}
      onResponderGrant={() => void onStart()}
      onResponderMove={(event) => onMove(pointOf(event))}
      onResponderRelease={(event) => onEnd(pointOf(event))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => onEnd()}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ handle: { userSelect: 'none' } });

export default Draggable;
