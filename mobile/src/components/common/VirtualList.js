// A long list that draws only the rows in view.
import { FlashList } from '@shopify/flash-list';

// Left on, a row added at the top would arrive out of sight.
const KEEP_THE_TOP = { disabled: true };

const VirtualList = (props) => (
  <FlashList maintainVisibleContentPosition={KEEP_THE_TOP} {...props} />
);

export default VirtualList;
