// A stored file in a dialog as large as the window allows.
import { useWindowDimensions } from 'react-native';
import Dialog from '../../../components/common/Dialog';
import theme from '../../../utils/theme';
import DocumentPane from './DocumentPane';
import SaveFileButton from './SaveFileButton';

const ROOM_FOR_BUTTONS = 260;
const LEAST_HEIGHT = 200;

const DocumentDialog = ({ file, title, onClose }) => {
  const height = Math.max(LEAST_HEIGHT, useWindowDimensions().height - ROOM_FOR_BUTTONS);
  return (
    <Dialog {...{ title, onClose }} width={theme.width.page}>
      <DocumentPane key={file.url} {...{ file, title, height }}>
        <SaveFileButton file={file} />
      </DocumentPane>
    </Dialog>
  );
};

export default DocumentDialog;
