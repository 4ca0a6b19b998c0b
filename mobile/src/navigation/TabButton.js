// One destination: emoji over its label in the tab bar, or beside it in the side bar.
import { StyleSheet, View } from 'react-native';
import Emoji from '../components/common/Emoji';
import Pill from '../components/common/Pill';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import theme from '../utils/theme';

const TabButton = ({ screen: { title, tab }, tone, active, wide, onPress }) => {
  const count = tab.useBadge();
  const label = (!wide && tab.label) || title;
  const growsTo = wide ? undefined : 1.2;
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={count ? `${label}, ${count} waiting` : label}
      onPress={onPress}
      style={[
        wide ? styles.side : styles.bottom,
        active && { borderColor: theme.tones[tone].solid },
        active && wide && { backgroundColor: theme.tones[tone].tint },
      ]}
    >
      <Emoji size={wide ? 20 : 24}>{tab.emoji}</Emoji>
      <Text
        variant={wide ? 'label' : 'caption'}
        tone={active ? tone : undefined}
        muted
        numberOfLines={wide ? undefined : 1}
        growsTo={growsTo}
        style={wide && styles.sideLabel}
      >
        {label}
      </Text>
      {count > 0 && (
        <View style={!wide && styles.badge}>
          <Pill label={count > 99 ? '99+' : String(count)} tone="danger" growsTo={growsTo} />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bottom: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: theme.size.target,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  side: {
    minHeight: theme.size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm + theme.space.xs,
    paddingHorizontal: theme.space.md,
    borderLeftWidth: 4,
    borderColor: 'transparent',
  },
  sideLabel: { flex: 1 },
  badge: { position: 'absolute', top: 0, left: '52%' },
});

export default TabButton;
