// Every row is in the page, in order, for the Tab key and screen readers. A reversed column
// scrolls from its end.
import { Fragment, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const FROM_THE_END = { flex: 1, flexDirection: 'column-reverse', overflowY: 'auto' };

const NewestLastList = ({ ref, label, items, keyOf, renderItem, header }) => {
  const frame = useRef();
  useImperativeHandle(ref, () => ({ scrollToEnd: () => frame.current.scrollTo(0, 0) }));
  return (
    <View ref={frame} role="group" aria-label={label} tabIndex={0} style={FROM_THE_END}>
      <View>
        {header}
        {items.map((item, index) => (
          <Fragment key={keyOf(item)}>{renderItem(item, index)}</Fragment>
        ))}
      </View>
    </View>
  );
};

export default NewestLastList;
