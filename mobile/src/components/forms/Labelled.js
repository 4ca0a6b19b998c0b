// An input's label above it, and its hint or error below.
import { StyleSheet } from 'react-native';
import theme from '../../utils/theme';
import Stack from '../common/Stack';
import Text from '../common/Text';

const Labelled = ({ label, hideLabel, required, hint, error, children }) => (
  <Stack gap="xs">
    {!hideLabel && (
      <Text variant="label" aria-hidden>
        {label}
        {required && (
          <Text variant="label" tone="danger">
            {' '}
            *
          </Text>
        )}
      </Text>
    )}
    {children}
    {Boolean(error) && (
      <Text variant="label" tone="danger" role="alert" aria-live="polite">
        {error}
      </Text>
    )}
    {Boolean(hint) && !error && (
      <Text variant="small" muted>
        {hint}
      </Text>
    )}
  </Stack>
);

/** The frame that every boxed input shares. */
export const boxStyle = ({ focused, error }) => [
  styles.box,
  (focused || error) && {
    borderWidth: 2,
    paddingHorizontal: INSET - 1,
    borderColor: theme.tones[error ? 'danger' : 'info'].solid,
  },
];

const INSET = theme.space.sm + theme.space.xs;

const styles = StyleSheet.create({
  box: {
    minHeight: theme.size.input,
    paddingHorizontal: INSET,
    borderWidth: 1,
    borderColor: theme.tones.neutral.solid,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
});

export default Labelled;
