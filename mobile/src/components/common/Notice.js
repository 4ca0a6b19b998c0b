// A tinted notice with a stripe. `alert` has it read out when it appears; children are its actions.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import theme from '../../utils/theme';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const Notice = ({ tone = 'info', title, message, alert, style, children }) => {
  const spoken = alert && [title, message].filter(Boolean).join('. ');
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  const { solid, tint } = theme.tones[tone];
  return (
    <Row
      wrap
      role={alert ? 'alert' : undefined}
      style={[styles.notice, { borderLeftColor: solid, backgroundColor: tint }, style]}
    >
      <Stack gap="xs" style={styles.words}>
        {Boolean(title) && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text variant="small">{message}</Text>}
      </Stack>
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
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});

export default Notice;
