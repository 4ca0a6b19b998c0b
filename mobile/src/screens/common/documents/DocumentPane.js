// A stored file's pages, with zoom, turn and download. Give it `key={file.url}`.
import { useState } from 'react';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import Spinner from '../../../components/common/Spinner';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import ZoomFrame from '../../../components/documents/ZoomFrame';
import { usePicture } from '../../../hooks/usePicture';
import SaveFileButton from './SaveFileButton';

const MAX_ZOOM = 4;

const PagePicture = ({ path, ...frame }) => {
  const { source, failed, retry } = usePicture(path);
  const [broken, setBroken] = useState(false);
  const tryAgain = () => {
    setBroken(false);
    retry?.();
  };
  if (source && !broken)
    return <ZoomFrame {...frame} source={source} onError={() => setBroken(true)} />;
  return (
    <Stack style={{ minHeight: frame.height, justifyContent: 'center' }}>
      {failed || broken ? (
        <Notice tone="warning" message="The document could not be loaded.">
          <Button small variant="outline" label="Retry" onPress={tryAgain} />
        </Notice>
      ) : (
        <Spinner />
      )}
    </Stack>
  );
};

const Tool = ({ name, ...props }) => (
  <Button small variant="outline" aria-label={name} {...props} />
);

const DocumentPane = ({ file, title, height, children }) => {
  const [page, setPage] = useState(1);
  const [zoom, setZoom] = useState(1);
  const [turns, setTurns] = useState(0);
  const { url, pageCount } = file;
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
      <PagePicture
        key={page}
        path={`${url}/pages/${page}`}
        label={`${title}, page ${page}`}
        {...{ height, zoom, turns }}
      />
      {pageCount > 1 && (
        <Row spread>
          <Tool
            name="Previous page"
            label="‹"
            disabled={page === 1}
            onPress={() => setPage(page - 1)}
          />
          <Text variant="label" aria-live="polite">{`Page ${page} of ${pageCount}`}</Text>
          <Tool
            name="Next page"
            label="›"
            disabled={page === pageCount}
            onPress={() => setPage(page + 1)}
          />
        </Row>
      )}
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
        <SaveFileButton file={file} />
      </Row>
    </Stack>
  );
};

export default DocumentPane;
