// One message, with its sender, time and send status. Children go above its text.
import { StyleSheet, View } from 'react-native';
import theme, { toneOfStatus } from '../../utils/theme';
import Button from '../common/Button';
import Row from '../common/Row';
import Text from '../common/Text';

const STATUS = { sending: 'Sending', sent: 'Sent', queued: 'Not sent', failed: 'Failed' };

const Bubble = ({ message, isOwn, isOurSide, time, onRetry, onDiscard, children }) => {
  const { body, state, reason, senderName } = message;
  const isStuck = state === 'queued' || state === 'failed';
  const tone = isStuck ? toneOfStatus(state) : undefined;
  return (
    <View
      style={[
        styles.bubble,
        isOurSide && styles.ours,
        isStuck && {
          borderColor: theme.tones[tone].solid,
          backgroundColor: theme.tones[tone].tint,
        },
      ]}
    >
      {!isOwn && <Text variant="caption">{senderName}</Text>}
      {children}
      <Text selectable>{body}</Text>
      <Row style={styles.foot}>
        <Text variant="caption" muted>
          {time}
        </Text>
        {isOwn && (
          <Text variant="caption" muted tone={tone} role={isStuck ? 'alert' : undefined}>
            {STATUS[state]}
          </Text>
        )}
      </Row>
      {Boolean(reason) && <Text variant="small">{reason}</Text>}
      {isStuck && (
        <Row wrap style={styles.foot}>
          <Button small variant="plain" tone="danger" label="Delete" onPress={onDiscard} />
          <Button small label="Retry" onPress={onRetry} />
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-start',
    gap: theme.space.xs,
    paddingVertical: theme.space.sm,
    paddingHorizontal: theme.space.sm + theme.space.xs,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  },
  ours: { alignSelf: 'flex-end', backgroundColor: theme.tones.info.tint },
  foot: { justifyContent: 'flex-end' },
});

export default Bubble;
