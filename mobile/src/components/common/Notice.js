// A tinted notice with a stripe. `alert` has it read out when it appears; children are its actions.
// With `onOpen`, its words can be pressed.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { roomFor } from '../../utils/textSize';
import theme from '../../utils/theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const Notice = ({ tone = 'info', title, message, alert, onOpen, style, children }) => {
  const spoken = alert && [title, message].filter(Boolean).join('. ');
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  const { solid, tint } = theme.tones[tone];
  const Words = onOpen ? Touchable : View;
  return (
    <Row
      wrap
      role={alert ? 'alert' : undefined}
      style={[styles.notice, { borderLeftColor: solid, backgroundColor: tint }, style]}
    >
      <Words style={styles.words} {...(onOpen && { onPress: onOpen })}>
        {Boolean(title) && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text variant="small">{message}</Text>}
      </Words>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {
    borderLeftWidth: 4,
    borderRadius: theme.radius.row,
    padding: theme.space.sm + theme.space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: roomFor(180), gap: theme.space.xs },
});

export default Notice;
