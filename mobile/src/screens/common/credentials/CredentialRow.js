// A credential in a list. Children go under its lines.
import { StyleSheet } from 'react-native';
import { cardSurface } from '../../../components/common/Card';
import Touchable from '../../../components/common/Touchable';
import theme from '../../../utils/theme';
import Thumbnail from '../documents/Thumbnail';
import CredentialSummary from './CredentialSummary';

const CredentialRow = ({ selected, onPress, ...summary }) => (
  <Touchable
    aria-current={selected || undefined}
    onPress={onPress}
    style={[styles.row, selected && styles.selected]}
  >
    <Thumbnail file={summary.credential.file} emoji="🪪" />
    <CredentialSummary {...summary} />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: theme.space.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: theme.tones.info.solid },
});

export default CredentialRow;
