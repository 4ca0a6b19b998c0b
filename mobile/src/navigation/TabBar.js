// The tab bar of a phone, or the side bar of a wide screen.
import { ScrollView, StyleSheet, View } from 'react-native';
import Stack from '../components/common/Stack';
import Text from '../components/common/Text';
import { useFeatures } from '../hooks/useFeatures';
import { useSession } from '../hooks/useSession';
import { roomFor } from '../utils/textSize';
import theme, { toneOfRole } from '../utils/theme';
import { useWide } from '../utils/useWide';
import TabButton from './TabButton';
import { isMore, tabNameOf, tabsOf } from './tabs';

const TabBar = ({ state, navigation, insets }) => {
  const wide = useWide();
  const { user, agency } = useSession();
  const tabs = tabsOf(useFeatures());
  const shown = tabs.filter((screen) => (wide ? !isMore(screen) : screen.tab.onPhone));
  const current = state.routes[state.index];
  const active = shown.find((screen) => tabNameOf(screen) === current.name) ?? tabs.at(-1);

  const open = (screen) => {
    const { key, name } = state.routes.find((route) => route.name === tabNameOf(screen));
    // Pressing the current tab takes its stack back to the top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (key !== current.key) navigation.navigate(name);
  };

  const buttons = (
    <View role="tablist" aria-label="Main" style={!wide && styles.row}>
      {shown.map((screen) => (
        <TabButton
          key={screen.name}
          {...{ screen, wide }}
          tone={toneOfRole(user?.role)}
          active={screen.name === active.name}
          onPress={() => open(screen)}
        />
      ))}
    </View>
  );

  if (!wide) {
    return (
      <View role="navigation" style={[styles.bottom, { paddingBottom: insets.bottom }]}>
        {buttons}
      </View>
    );
  }
  return (
    <View role="navigation" style={[styles.side, { paddingTop: insets.top }]}>
      <ScrollView>
        <Stack gap="xs" style={styles.who}>
          <Text variant="heading" numberOfLines={2}>
            {agency?.name}
          </Text>
          <Text variant="small" muted numberOfLines={1}>
            {user?.name}
          </Text>
        </Stack>
        {buttons}
      </ScrollView>
    </View>
  );
};

const surface = { backgroundColor: theme.colors.surface, borderColor: theme.colors.divider };

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  bottom: { ...surface, borderTopWidth: 1 },
  side: { ...surface, width: roomFor(216), maxWidth: '25%', borderRightWidth: 1 },
  who: { padding: theme.space.md },
});

export default TabBar;
