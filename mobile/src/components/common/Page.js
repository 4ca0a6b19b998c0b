// A screen's scrolling body. `width` is "page" or "form"; `footer` stays in view below it.
import { ScrollView, StyleSheet } from 'react-native';
import theme from '../../utils/theme';
import AboveKeyboard from './AboveKeyboard';
import Footer, { columnOf } from './Footer';
import PullToRefresh from './PullToRefresh';

const Page = ({ width = 'page', footer, onRefresh, scrollRef, children }) => (
  <AboveKeyboard>
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnOf(width), styles.body]}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
    {footer && <Footer width={width}>{footer}</Footer>}
  </AboveKeyboard>
);

const styles = StyleSheet.create({
  body: { gap: theme.space.md, paddingTop: theme.space.md, paddingBottom: theme.space.xl },
});

export default Page;
