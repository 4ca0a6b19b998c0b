// Where toasts appear, drawn as striped notices. They are sent through services/toast.js.
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import theme from '../../utils/theme';
import Button from './Button';
import Notice from './Notice';

// The library keeps the last toast mounted off screen, where a screen reader would still find it.
const striped = ({ isVisible, hide, text1, text2, props: { tone, action } }) =>
  isVisible && (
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
  );

const Toasts = () => (
  <Toast type="striped" config={{ striped }} topOffset={useSafeAreaInsets().top + theme.space.xs} />
);

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: theme.width.dialog, ...theme.shadow },
});

export default Toasts;
