// Saves a stored file as it was uploaded.
import { STORED_TYPES } from '#domain/files/documents.js';
import Button from '../../../components/common/Button';
import { useDownload } from '../../../hooks/useDownload';

const SaveFileButton = ({ file, ...props }) => {
  const save = useDownload();
  const fileName = `document.${STORED_TYPES[file.mimeType]}`;
  return (
    <Button
      small
      variant="outline"
      label="Download"
      write={save}
      onPress={() => save.run({ url: file.url, fileName })}
      {...props}
    />
  );
};

export default SaveFileButton;
