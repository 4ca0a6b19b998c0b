// FlashList reuses rows without reordering the page, so Tab and screen readers would jump about.
import { FlatList } from 'react-native';

const VirtualList = (props) => <FlatList tabIndex={0} windowSize={7} {...props} />;

export default VirtualList;
