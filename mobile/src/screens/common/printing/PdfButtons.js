// Views or shares the page that `build` gives: `{title, html}` from domain/documents. Put it in a Row.
import Button from '../../../components/common/Button';
import { usePrintable } from '../../../hooks/usePrintable';
import { sharePdf, viewPdf } from '../../../services/printing';

const PdfButtons = ({ build, label = 'View PDF', ...props }) => {
  const view = usePrintable(build, viewPdf);
  const share = usePrintable(build, sharePdf);
  const look = { variant: 'outline', ...props };
  return (
    <>
      <Button {...look} emoji="📄" label={label} write={view} onPress={view.run} />
      <Button {...look} emoji="📤" label="Share PDF" write={share} onPress={share.run} />
    </>
  );
};

export default PdfButtons;
