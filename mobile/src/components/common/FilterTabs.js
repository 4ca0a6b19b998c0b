// Tabs over a list, from `{value, label, count?}`. Those that do not fit scroll sideways on a phone,
// and wrap where there is likely a mouse.
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import { useWide } from '../../utils/useWide';
import Emoji from './Emoji';
import Text from './Text';
import Touchable from './Touchable';

// How much of the tabs before the chosen one stays in view.
const PEEK = 96;

const FilterTabs = ({ label, tabs, value, onChange }) => {
  const wide = useWide();
  const bar = useRef();
  const [places, setPlaces] = useState({});
  const [view, setView] = useState({ width: 0, contentWidth: 0, x: 0 });
  const measured = (sizes) => setView((known) => ({ ...known, ...sizes }));
  const hasMore = view.width > 0 && view.x + view.width < view.contentWidth - theme.space.sm;
  // A link can arrive on a tab that lies past the edge.
  const chosenAt = places[value];
  useEffect(() => {
    if (chosenAt !== undefined) bar.current.scrollTo({ x: chosenAt - PEEK, animated: false });
  }, [chosenAt]);

  return (
    <View>
      <ScrollView
        ref={bar}
        horizontal
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => measured({ width: nativeEvent.layout.width })}
        onContentSizeChange={(contentWidth) => measured({ contentWidth })}
        onScroll={({ nativeEvent }) => measured({ x: nativeEvent.contentOffset.x })}
        role="tablist"
        aria-label={label}
        style={styles.bar}
        contentContainerStyle={[styles.tabs, wide && styles.wrapping]}
      >
        {tabs.map((tab) => {
          const selected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(tab.value)}
              onLayout={({
                nativeEvent: {
                  layout: { x },
                },
              }) => setPlaces((known) => ({ ...known, [tab.value]: x }))}
              style={[styles.tab, wide && styles.modest, selected && styles.selected]}
            >
              <Text variant="label" tone={selected ? 'info' : undefined} muted>
                {tab.count == null ? tab.label : `${tab.label} (${tab.count})`}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      {hasMore && (
        <View style={styles.more}>
          <Emoji size={24} color={theme.colors.muted}>
            ›
          </Emoji>
        </View>
      )}
    </View>
  );
};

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
  modest: { flexGrow: 0, minWidth: 72 },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 1,
    justifyContent: 'center',
    paddingHorizontal: theme.space.xs,
    backgroundColor: theme.colors.page,
    pointerEvents: 'none',
  },
  selected: { borderBottomColor: theme.tones.info.solid },
});

export default FilterTabs;
