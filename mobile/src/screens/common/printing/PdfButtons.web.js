// Previews the page in a frame that runs no script. The browser's print dialog saves it as a PDF.
import { useRef, useState } from 'react';
import Button from '../../../components/common/Button';
import Dialog from '../../../components/common/Dialog';
import { usePrintable } from '../../../hooks/usePrintable';
import theme from '../../../utils/theme';

const FRAME = {
  width: '100%',
  height: '70vh',
  minHeight: 0,
  border: `1px solid ${theme.colors.divider}`,
};

const Preview = ({ page, onClose }) => {
  const frame = useRef();
  const [loaded, setLoaded] = useState(false);
  const print = () => {
    // Browsers name the file after the tab, not the frame.
    const { title } = document;
    document.title = page.title;
    frame.current.contentWindow.print();
    document.title = title;
  };
  return (
    <Dialog
      title={page.title}
      width={theme.width.wideFrom}
      scrolls={false}
      onClose={onClose}
      footer={<Button emoji="🖨️" label="Print or save as PDF" busy={!loaded} onPress={print} />}
    >
      <iframe
        ref={frame}
        title={page.title}
        sandbox="allow-same-origin allow-modals"
        srcDoc={page.html}
        onLoad={() => setLoaded(true)}
        style={FRAME}
      />
    </Dialog>
  );
};

const PdfButtons = ({ build, label = 'View PDF', ...props }) => {
  const [page, setPage] = useState(null);
  const view = usePrintable(build, setPage);
  return (
    <>
      <Button
        variant="outline"
        {...props}
        emoji="📄"
        label={label}
        write={view}
        onPress={view.run}
      />
      {page && <Preview page={page} onClose={() => setPage(null)} />}
    </>
  );
};

export default PdfButtons;
