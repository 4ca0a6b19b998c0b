// A stored file's pages, with zoom and turn. Children are further buttons. Give it `key={file.url}`.
import { useState } from 'react';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import PageTurner from '../../../components/documents/PageTurner';
import PictureWait from '../../../components/documents/PictureWait';
import ZoomFrame from '../../../components/documents/ZoomFrame';
import { usePicture } from '../../../hooks/usePicture';
import theme from '../../../utils/theme';
import SaveFileButton from './SaveFileButton';

const MAX_ZOOM = 4;

const Tool = ({ name, ...props }) => (
  <Button
    small
    variant="outline"
    aria-label={name}
    style={{ minWidth: theme.size.target }}
    {...props}
  />
);

const DocumentPane = ({ file, title, height, children }) => {
  const [page, setPage] = useState(1);
  const [zoom, setZoom] = useState(1);
  const [turns, setTurns] = useState(0);
  const { url, pageCount } = file;
  const picture = usePicture(pageCount ? `${url}/pages/${page}` : null);
  if (!pageCount) {
    return (
      <Notice
        tone="warning"
        message="This file cannot be shown here. It may have a password, or be damaged."
      >
        <SaveFileButton file={file} />
      </Notice>
    );
  }
  return (
    <Stack gap="sm">
      {picture.source ? (
        <ZoomFrame
          source={picture.source}
          label={`${title}, page ${page}`}
          {...{ height, zoom, turns }}
        />
      ) : (
        <Stack style={{ minHeight: height, justifyContent: 'center' }}>
          <PictureWait picture={picture} />
        </Stack>
      )}
      <PageTurner {...{ page, pageCount }} onPage={setPage} />
      <Row wrap>
        <Tool name="Zoom out" label="−" disabled={zoom === 1} onPress={() => setZoom(zoom - 1)} />
        <Tool
          name="Zoom in"
          label="+"
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
        <Tool label="Turn" onPress={() => setTurns((turns + 1) % 4)} />
        {children}
      </Row>
    </Stack>
  );
};

export default DocumentPane;
