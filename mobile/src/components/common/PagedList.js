// A screen that is a list from useList: `header` scrolls with it, and more loads near the end.
// `width` and `footer` are as on a Page.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import AboveKeyboard from './AboveKeyboard';
import Footer, { columnOf } from './Footer';
import Loaded from './Loaded';
import PullToRefresh from './PullToRefresh';
import Spinner from './Spinner';
import { NothingToChoose } from './SplitView';
import VirtualList from './VirtualList';

const idOf = ({ id }) => id;

const PagedList = ({
  list,
  items = list.items,
  width = 'page',
  header,
  footer,
  empty,
  renderItem,
  keyOf = idOf,
}) => (
  <AboveKeyboard>
    <VirtualList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={[columnOf(width), styles.item]}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={<View style={[columnOf(width), styles.header]}>{header}</View>}
      ListEmptyComponent={
        <Loaded query={list}>{() => <NothingToChoose>{empty}</NothingToChoose>}</Loaded>
      }
      ListFooterComponent={list.isFetchingNextPage ? <Spinner /> : null}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={list.refetch} />}
      contentContainerStyle={styles.content}
    />
    {footer && <Footer width={width}>{footer}</Footer>}
  </AboveKeyboard>
);

const styles = StyleSheet.create({
  content: { paddingBottom: theme.space.lg },
  header: { gap: theme.space.sm, paddingTop: theme.space.md, paddingBottom: theme.space.sm },
  item: { paddingVertical: theme.space.xs, gap: theme.space.sm },
});

export default PagedList;
