// Where a message is typed. With a real keyboard Enter sends, and Shift+Enter starts a line.
import { Platform, StyleSheet } from 'react-native';
import { MAX_MESSAGE_LENGTH, messageBody } from '#domain/chat/schemas.js';
import { roomFor } from '../../utils/textSize';
import theme from '../../utils/theme';
import { useWide } from '../../utils/useWide';
import Button from '../common/Button';
import Row from '../common/Row';
import Stack from '../common/Stack';
import TextBox from '../forms/TextBox';

const COUNT_FROM = MAX_MESSAGE_LENGTH - 200;
const [MOST_ROWS, CHARACTERS_PER_ROW] = [5, 30];

const rowsFor = (text, perRow) =>
  text.split('\n').reduce((rows, line) => rows + Math.max(1, Math.ceil(line.length / perRow)), 0);

const Composer = ({ text, onChange, onSend, disabled, autoFocus }) => {
  const isWide = useWide();
  const { success, data: body, error } = messageBody.safeParse(text);
  const { length } = [...text.trim()];
  const count = length > COUNT_FROM ? `${length} of ${MAX_MESSAGE_LENGTH} characters` : null;
  const send = () => success && !disabled && onSend(body);

  const sendOnEnter = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  };
  // A phone's input grows by itself.
  const inBrowser = Platform.OS === 'web' && {
    rows: Math.min(MOST_ROWS, rowsFor(text, CHARACTERS_PER_ROW * (isWide ? 2 : 1))),
    onKeyPress: isWide ? sendOnEnter : undefined,
  };

  return (
    <Row align="flex-end">
      <Stack grow>
        <TextBox
          hideLabel
          multiline
          label="Message"
          placeholder="Write a message"
          value={text}
          hint={count}
          error={
            length > 0 && !success && [error.issues[0].message, count].filter(Boolean).join(': ')
          }
          style={styles.input}
          {...{ onChange, autoFocus, ...inBrowser }}
        />
      </Stack>
      <Button label="Send" disabled={!success || disabled} onPress={send} style={styles.send} />
    </Row>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: theme.size.input, maxHeight: roomFor(150) },
  send: { minHeight: theme.size.input },
});

export default Composer;
