// A PagedList over a `bar` that stays in view. Lines run to thousands, too many for a plain Page.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import AboveKeyboard from '../common/AboveKeyboard';
import PagedList from '../common/PagedList';

const ListWithBar = ({ bar, ...listProps }) => (
  <AboveKeyboard>
    <View style={styles.fill}>
      <PagedList {...listProps} />
    </View>
    {bar && (
      <View style={styles.bar}>
        <View style={styles.contents}>{bar}</View>
      </View>
    )}
  </AboveKeyboard>
);

const styles = StyleSheet.create({
  fill: { flex: 1, minHeight: 0 },
  bar: {
    backgroundColor: theme.colors.surface,
    borderTopWidth: 1,
    borderColor: theme.colors.divider,
  },
  contents: {
    width: '100%',
    maxWidth: theme.width.page,
    alignSelf: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
  },
});

export default ListWithBar;
