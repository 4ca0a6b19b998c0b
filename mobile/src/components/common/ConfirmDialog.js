// Asks a yes-or-no question. Screens open it through `confirm` in store/questionStore.js.
import Button from './Button';
import Dialog from './Dialog';
import Row from './Row';
import Text from './Text';

const ConfirmDialog = ({ title, message, yes, no = 'Go back', tone = 'danger', onAnswer }) => (
  <Dialog
    title={title}
    onClose={() => onAnswer(false)}
    footer={
      <Row wrap>
        <Button grow label={no} tone="neutral" variant="outline" onPress={() => onAnswer(false)} />
        <Button grow singleTap label={yes} tone={tone} onPress={() => onAnswer(true)} />
      </Row>
    }
  >
    <Text>{message}</Text>
  </Dialog>
);

export default ConfirmDialog;
