// Shrinks to the room that the phone's keyboard leaves.
import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

const AboveKeyboard = ({ style, children }) => {
  const frame = useRef();
  // KeyboardAvoidingView knows its place in its parent, but not how far down the window that is.
  const [top, setTop] = useState(0);
  const measure = () => frame.current?.measureInWindow((_x, y) => setTop(y));
  return (
    <View ref={frame} onLayout={measure} style={[styles.fill, style]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1, minHeight: 0 } });

export default AboveKeyboard;
