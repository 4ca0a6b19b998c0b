// A printable page (domain/documents) as a PDF, through the phone's own preview and share sheet.
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. iOS ignores the page style's margins, and Android ignores these.
const margins = { top: 45, right: 42, bottom: 51, left: 42 };

const makePdf = async ({ title, html }) => {
  const { uri } = await printToFileAsync({ html, margins });
  const named = new File(Paths.cache, `${title.replace(/[^\p{L}\p{N} -]/gu, '')}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  return named.uri;
};

export const viewPdf = async (page) => {
  const uri = await makePdf(page);
  // iOS reports closing the preview as a failure.
  await printAsync({ uri }).catch((error) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
};

export const sharePdf = async (page) =>
  shareAsync(await makePdf(page), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: page.title,
  });
