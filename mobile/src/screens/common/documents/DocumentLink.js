// A stored file's thumbnail, which opens it. `title` names it, as in "Receipt for parking".
import { useState } from 'react';
import Touchable from '../../../components/common/Touchable';
import DocumentViewer from './DocumentViewer';
import Thumbnail from './Thumbnail';

const DocumentLink = ({ file, title }) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`View ${title}`} onPress={() => setOpen(true)}>
        <Thumbnail file={file} />
      </Touchable>
      {open && <DocumentViewer {...{ file, title }} onClose={() => setOpen(false)} />}
    </>
  );
};

export default DocumentLink;
