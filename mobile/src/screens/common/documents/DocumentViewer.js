// A stored file on the whole screen: pinch to zoom, swipe for the next page. Render it only while open.
import { StyleSheet } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Text from '../../../components/common/Text';
import { pictureSource } from '../../../hooks/usePicture';
import theme from '../../../utils/theme';
import DocumentDialog from './DocumentDialog';

const DocumentViewer = ({ file, title, onClose }) => {
  const { top } = useSafeAreaInsets();
  const { url, pageCount } = file;
  if (!pageCount) return <DocumentDialog {...{ file, title, onClose }} />;

  const pages = Array.from({ length: pageCount }, (_, index) =>
    pictureSource(`${url}/pages/${index + 1}`),
  );
  const header = ({ imageIndex }) => (
    <Row spread style={[styles.header, { paddingTop: top + theme.space.sm }]}>
      <Text variant="strong" heading={2}>
        {pageCount > 1 ? `${title}, page ${imageIndex + 1} of ${pageCount}` : title}
      </Text>
      <Button small variant="outline" label="Close" onPress={onClose} />
    </Row>
  );
  return (
    <ImageViewing
      visible
      images={pages}
      imageIndex={0}
      HeaderComponent={header}
      onRequestClose={onClose}
    />
  );
};

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: theme.space.md,
    paddingBottom: theme.space.sm,
    backgroundColor: theme.colors.surface,
  },
});

export default DocumentViewer;
