// One row of a file, as it was understood, with its line and its problems.
import { StyleSheet } from 'react-native';
import { SHEETS } from '#domain/spreadsheets/columns.js';
import theme from '../../utils/theme';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { ROW_WORDS } from './rowWords';

export const OUTCOMES = {
  problem: { tab: 'Problems', label: 'Problem', tone: 'danger' },
  new: { tab: 'Ready', label: 'Ready', tone: 'success' },
  duplicate: { tab: 'Already here', label: 'Already here', tone: 'neutral' },
  'left-out': { tab: 'Left out', label: 'Left out', tone: 'neutral' },
};

// A message that opens with the cell's text does not name its field.
const problemWords = (kind, { field, message }) =>
  message.startsWith('"') ? `${SHEETS[kind].fields[field].label}: ${message}` : message;

const ImportRow = ({ kind, row, agency }) => {
  const { line, outcome, problems, notes } = row;
  const [title, ...lines] = ROW_WORDS[kind](row, agency);
  return (
    <Card role="group" aria-label={`Line ${line}`} style={styles.card}>
      <Row spread align="flex-start">
        <Stack gap="xs" grow>
          <Text variant="caption" muted>
            Line {line}
          </Text>
          {Boolean(title) && <Text variant="strong">{title}</Text>}
        </Stack>
        <Pill label={OUTCOMES[outcome].label} tone={OUTCOMES[outcome].tone} />
      </Row>
      <Stack gap="xs">
        {lines.filter(Boolean).map((words, index) => (
          <Text key={index} variant="small" numberOfLines={3}>
            {words}
          </Text>
        ))}
        {notes.map((note) => (
          <Text key={note} variant="label" tone={outcome === 'new' ? 'warning' : 'neutral'}>
            {note}
          </Text>
        ))}
      </Stack>
      {problems.length > 0 && (
        <Notice
          tone="danger"
          message={problems.map((each) => problemWords(kind, each)).join('\n')}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: theme.space.sm } });

export default ImportRow;
