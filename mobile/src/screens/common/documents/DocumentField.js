// Picks a photo or PDF. `value` is what was picked, or null; `stored` is the file that it would replace.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_DOCUMENT_MB, PDF, STORED_TYPES } from '#domain/files/documents.js';
import Button from '../../../components/common/Button';
import Emoji from '../../../components/common/Emoji';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import ThumbnailFrame from '../../../components/documents/ThumbnailFrame';
import Labelled from '../../../components/forms/Labelled';
import { pickDocument } from '../../../services/documentPicker';
import theme from '../../../utils/theme';
import { roomFor } from '../../../utils/textSize';
import DocumentLink from './DocumentLink';

const SOURCES = [
  { source: 'camera', emoji: '📷', label: 'Take photo' },
  { source: 'library', emoji: '🖼️', label: 'Choose photo' },
  { source: 'files', emoji: '📎', label: 'Choose file' },
];

const sizeWords = (bytes) =>
  bytes < 2 ** 20 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 2 ** 20).toFixed(1)} MB`;

const canDraw = ({ mimeType }) => mimeType !== PDF && mimeType in STORED_TYPES;

const DocumentField = ({
  value,
  stored,
  onChange,
  error,
  ref,
  label = 'Document',
  ...labelling
}) => {
  const [refusal, setRefusal] = useState(null);
  const pick = async (source) => {
    setRefusal(null);
    const picked = await pickDocument(source).catch(({ message }) => setRefusal(message));
    if (picked) onChange(picked);
  };
  return (
    <Labelled
      label={label}
      hint={`A photo or PDF, up to ${MAX_DOCUMENT_MB} MB`}
      error={refusal ?? error}
      {...labelling}
    >
      {value ? (
        <Row>
          <ThumbnailFrame source={canDraw(value) ? { uri: value.uri } : undefined} />
          <Stack gap="xs" grow>
            <Text variant="label">{value.name}</Text>
            {value.size > 0 && (
              <Text variant="small" muted>
                {sizeWords(value.size)}
              </Text>
            )}
          </Stack>
          <Button
            variant="plain"
            tone="danger"
            label="Remove"
            aria-label={`Remove ${value.name}`}
            onPress={() => onChange(null)}
          />
        </Row>
      ) : (
        stored && (
          <Row>
            <DocumentLink file={stored} title={label} />
            <Text variant="small" muted>
              On file. Choose another to replace it.
            </Text>
          </Row>
        )
      )}
      <Row wrap align="stretch" role="group" aria-label={label}>
        {SOURCES.map(({ source, emoji, label: words }, index) => (
          <Touchable
            key={source}
            ref={index ? undefined : ref}
            onPress={() => pick(source)}
            style={styles.source}
          >
            <Emoji>{emoji}</Emoji>
            <Text variant="label" tone="info" center>
              {words}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Labelled>
  );
};

const styles = StyleSheet.create({
  source: {
    flexGrow: 1,
    flexBasis: roomFor(72),
    alignItems: 'center',
    gap: theme.space.xs,
    padding: theme.space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.tones.info.solid,
    borderRadius: theme.radius.row,
    backgroundColor: theme.tones.info.tint,
  },
});

export default DocumentField;
