// A screen that is a list from useList: `header` scrolls with it, and more loads near the end.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import Loaded from './Loaded';
import PullToRefresh from './PullToRefresh';
import Spinner from './Spinner';

const PagedList = ({ list, items = list.items, header, empty, renderItem, keyOf = idOf }) => (
  <FlashList
    data={items}
    keyExtractor={keyOf}
    renderItem={({ item, index }) => (
      <View style={[styles.column, styles.item]}>{renderItem(item, index)}</View>
    )}
    ListHeaderComponent={<View style={[styles.column, styles.header]}>{header}</View>}
    ListEmptyComponent={<Loaded query={list}>{() => empty}</Loaded>}
    ListFooterComponent={list.isFetchingNextPage ? <Spinner /> : null}
    onEndReached={list.loadMore}
    onEndReachedThreshold={1}
    maintainVisibleContentPosition={{ disabled: true }}
    keyboardShouldPersistTaps="handled"
    refreshControl={<PullToRefresh onRefresh={list.refetch} />}
    contentContainerStyle={styles.content}
  />
);

const idOf = ({ id }) => id;

const styles = StyleSheet.create({
  content: { paddingBottom: theme.space.lg },
  column: {
    width: '100%',
    maxWidth: theme.width.page,
    alignSelf: 'center',
    paddingHorizontal: theme.space.md,
  },
  header: { gap: theme.space.sm, paddingTop: theme.space.md, paddingBottom: theme.space.sm },
  item: { paddingVertical: theme.space.xs, gap: theme.space.sm },
});

export default PagedList;
