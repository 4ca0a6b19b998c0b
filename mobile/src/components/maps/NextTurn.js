// The instruction in force, and the one to come with the distance to it.
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { formatMeters } from '#domain/geo/distance.js';
import theme from '../../utils/theme';
import Emoji from '../common/Emoji';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

const ARROWS = {
  'sharp left': '↙️',
  left: '⬅️',
  'slight left': '↖️',
  'slight right': '↗️',
  right: '➡️',
  'sharp right': '↘️',
  uturn: '↩️',
  arrive: '🏁',
};

export const arrowOf = ({ turn }) => ARROWS[turn] ?? '⬆️';

const NextTurn = ({ route, progress: { stepIndex, metersToNextStep } }) => {
  const [current, next] = route.steps.slice(stepIndex);
  // On a road, the turn to come is what matters. A direct line has only its heading.
  const leading = (!route.approximate && next) || current;
  // A heading's distance changes with every fix, which would never stop a screen reader talking.
  const spoken = route.approximate && next ? '' : leading.instruction;
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  return (
    <Stack gap="sm" style={styles.banner}>
      <Row gap="md">
        <Emoji size={40}>{route.approximate && next ? '🧭' : arrowOf(leading)}</Emoji>
        <Stack gap="xs" grow>
          {leading === next && (
            <Text variant="strong" style={styles.words}>
              In {formatMeters(metersToNextStep)}
            </Text>
          )}
          <Text
            variant="display"
            aria-live={spoken && Platform.OS === 'web' ? 'polite' : undefined}
            style={styles.words}
          >
            {leading.instruction}
          </Text>
        </Stack>
      </Row>
      {next && (
        <Text style={styles.words}>
          {leading === next ? `Current step: ${current.instruction}` : `Then: ${next.instruction}`}
        </Text>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  banner: {
    padding: theme.space.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.tones.success.solid,
  },
  words: { color: theme.colors.onSolid },
});

export default NextTurn;
