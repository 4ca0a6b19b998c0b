// Where toasts appear, drawn as striped notices. They are sent through services/toast.js.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import theme from '../../utils/theme';
import Button from './Button';
import Notice from './Notice';

// The library keeps the last toast mounted off screen, where a screen reader would still find it.
const striped = ({ isVisible, hide, text1, text2, props: { tone, action } }) =>
  isVisible && (
    <View style={styles.place}>
      <Notice alert tone={tone} title={text1} message={text2} style={styles.toast}>
        {action && (
          <Button
            small
            variant="outline"
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </Notice>
    </View>
  );

const Toasts = () => (
  <Toast type="striped" config={{ striped }} topOffset={useSafeAreaInsets().top + theme.space.xs} />
);

const styles = StyleSheet.create({
  // It lies over the band's title, and leaves the Back button clear.
  place: {
    width: '100%',
    paddingLeft: theme.size.target + theme.space.md,
    paddingRight: theme.space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: theme.size.input,
    alignContent: 'center',
    width: '100%',
    maxWidth: theme.width.dialog,
    ...theme.shadow,
  },
});

export default Toasts;
