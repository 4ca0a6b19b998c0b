// Shown while something loads. After a while it offers to try again.
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import theme from '../../utils/theme';
import Button from './Button';
import Stack from './Stack';
import Text from './Text';

const SLOW_MS = 6000;

const Spinner = ({ onRetry }) => {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Stack style={styles.frame}>
      <ActivityIndicator aria-label="Loading" size="large" color={theme.tones.info.solid} />
      {slow && onRetry && (
        <>
          <Text muted>This is taking longer than usual.</Text>
          <Button label="Retry" variant="outline" onPress={onRetry} />
        </>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({ frame: { alignItems: 'center', padding: theme.space.xl } });

export default Spinner;
