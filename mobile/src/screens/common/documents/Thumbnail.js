// The small picture of a stored `file`: `{url, mimeType, size, pageCount}`, or null.
import ThumbnailFrame from '../../../components/documents/ThumbnailFrame';
import { usePicture } from '../../../hooks/usePicture';

const Thumbnail = ({ file, emoji }) => (
  <ThumbnailFrame
    source={usePicture(file?.pageCount ? `${file.url}/thumbnail` : null).source}
    emoji={file ? undefined : emoji}
  />
);

export default Thumbnail;
