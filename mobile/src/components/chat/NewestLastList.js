// A list that rests on its last item, and keeps its place when earlier ones are added.
import { FlashList } from '@shopify/flash-list';

const FOLLOW_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

const NewestLastList = ({ ref, label, items, keyOf, renderItem, header }) => (
  <FlashList
    ref={ref}
    aria-label={label}
    data={items}
    keyExtractor={keyOf}
    renderItem={({ item, index }) => renderItem(item, index)}
    ListHeaderComponent={header}
    maintainVisibleContentPosition={FOLLOW_NEWEST}
    keyboardShouldPersistTaps="handled"
  />
);

export default NewestLastList;
