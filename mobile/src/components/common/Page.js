// A screen's scrolling body. `width` is "page" or "form"; `footer` stays in view below it.
import { ScrollView, StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import AboveKeyboard from './AboveKeyboard';
import PullToRefresh from './PullToRefresh';

const Page = ({ width = 'page', footer, onRefresh, scrollRef, children }) => {
  const column = [styles.column, { maxWidth: theme.width[width] }];
  return (
    <AboveKeyboard>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.body]}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={styles.footer}>
          <View style={[column, styles.footerBody]}>{footer}</View>
        </View>
      )}
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: theme.space.md },
  body: { gap: theme.space.md, paddingTop: theme.space.md, paddingBottom: theme.space.xl },
  footer: {
    backgroundColor: theme.colors.surface,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  },
  footerBody: { gap: theme.space.sm, paddingVertical: theme.space.sm },
});

export default Page;
