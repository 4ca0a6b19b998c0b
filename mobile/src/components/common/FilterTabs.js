// Tabs over a list, from `{value, label, count?}`. Those that do not fit scroll sideways on a phone,
// and wrap where there is likely a mouse.
import { ScrollView, StyleSheet } from 'react-native';
import theme from '../../utils/theme';
import { useWide } from '../../utils/useWide';
import Text from './Text';
import Touchable from './Touchable';

const FilterTabs = ({ label, tabs, value, onChange }) => (
  <ScrollView
    horizontal
    role="tablist"
    aria-label={label}
    style={styles.bar}
    contentContainerStyle={[styles.tabs, useWide() && styles.wrapping]}
  >
    {tabs.map((tab) => {
      const selected = tab.value === value;
      return (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={selected}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, selected && styles.selected]}
        >
          <Text variant="label" tone={selected ? 'info' : undefined} muted>
            {tab.count == null ? tab.label : `${tab.label} (${tab.count})`}
          </Text>
        </Touchable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.divider,
  },
  tabs: { flexGrow: 1 },
  wrapping: { flexShrink: 1, flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    minHeight: theme.size.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.space.sm + theme.space.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: theme.tones.info.solid },
});

export default FilterTabs;
