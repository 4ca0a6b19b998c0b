// Whose row it is, with a line or two about them. With `onPress` it is a button.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const RowLabel = ({ name, note, tone, highlighted, children, ...props }) => {
  const Frame = props.onPress ? Touchable : View;
  const { solid, tint } = theme.tones[tone ?? 'neutral'];
  return (
    <Frame
      style={[styles.label, highlighted && { borderColor: solid, backgroundColor: tint }]}
      {...props}
    >
      <Text variant="label" numberOfLines={1}>
        {name}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" muted tone={tone} numberOfLines={2} style={!tone && styles.plain}>
          {note}
        </Text>
      )}
      {children}
    </Frame>
  );
};

const styles = StyleSheet.create({
  label: {
    flexGrow: 1,
    minHeight: 60,
    paddingVertical: theme.space.xs,
    maxHeight: 96,
    justifyContent: 'center',
    paddingHorizontal: theme.space.md - 4,
    borderLeftWidth: 4,
    borderColor: 'transparent',
  },
  plain: { fontWeight: '400' },
});

export default RowLabel;
