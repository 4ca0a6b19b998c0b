// Saves a CSV from the server as `<name>.csv`.
import Button from '../../../components/common/Button';
import { useDownload } from '../../../hooks/useDownload';

const DownloadButton = ({ url, params, name, ...props }) => {
  const write = useDownload();
  return (
    <Button
      variant="outline"
      write={write}
      onPress={() => write.run({ url, params, fileName: `${name}.csv` })}
      {...props}
    />
  );
};

export default DownloadButton;
