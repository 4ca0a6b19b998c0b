// A stored file on the whole screen, with pinch to zoom. Render it only while it is open.
import { createContext, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import PageTurner from '../../../components/documents/PageTurner';
import PictureWait from '../../../components/documents/PictureWait';
import { usePicture } from '../../../hooks/usePicture';
import theme from '../../../utils/theme';
import DocumentDialog from './DocumentDialog';
import SaveFileButton from './SaveFileButton';

// The library takes its header as a component, and would mount a new one afresh at each render.
const HeaderContext = createContext(null);
const Header = () => useContext(HeaderContext);

const Pages = ({ file, title, onClose }) => {
  const { top } = useSafeAreaInsets();
  const [page, setPage] = useState(1);
  const picture = usePicture(`${file.url}/pages/${page}`);
  const header = (
    <Stack gap="sm" style={[styles.header, { paddingTop: top + theme.space.sm }]}>
      <Row>
        <Text variant="strong" heading={2} style={styles.title}>
          {title}
        </Text>
        <SaveFileButton file={file} label="Share" />
        <Button small variant="outline" label="Close" onPress={onClose} />
      </Row>
      <PageTurner page={page} pageCount={file.pageCount} onPage={setPage} />
      {!picture.source && <PictureWait picture={picture} />}
    </Stack>
  );
  return (
    <HeaderContext value={header}>
      <ImageViewing
        visible
        images={picture.source ? [picture.source] : []}
        imageIndex={0}
        keyExtractor={() => String(page)}
        HeaderComponent={Header}
        onRequestClose={onClose}
      />
    </HeaderContext>
  );
};

const DocumentViewer = (props) =>
  props.file.pageCount ? <Pages {...props} /> : <DocumentDialog {...props} />;

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: theme.space.md,
    paddingBottom: theme.space.sm,
    backgroundColor: theme.colors.surface,
  },
  title: { flex: 1 },
});

export default DocumentViewer;
