// A figure that opens its list. Tiles sit in a wrapping Row, two or more across.
import { StyleSheet } from 'react-native';
import { roomFor } from '../../utils/textSize';
import theme from '../../utils/theme';
import { cardSurface } from './Card';
import Emoji from './Emoji';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const Tile = ({ emoji, label, count, tone = 'info', onPress }) => (
  <Touchable aria-label={`${label}: ${count ?? 'loading'}`} onPress={onPress} style={styles.tile}>
    <Row spread>
      <Text variant="hero" tone={count ? tone : 'neutral'}>
        {count ?? '–'}
      </Text>
      <Emoji size={24}>{emoji}</Emoji>
    </Row>
    <Text variant="label">{label}</Text>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: { ...cardSurface, flexGrow: 1, flexBasis: roomFor(136), gap: theme.space.xs },
});

export default Tile;
