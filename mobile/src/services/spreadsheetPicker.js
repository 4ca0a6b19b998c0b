// Gets a spreadsheet from the device, in the form that `uploadRequest` takes, or null if cancelled.
import { getDocumentAsync } from 'expo-document-picker';
import { MAX_FILE_MB } from '#domain/spreadsheets/limits.js';

// Phones name the type of a CSV in too many ways to list; the server says if it cannot read a file.
const TYPES = process.env.EXPO_OS === 'web' ? ['.csv', '.tsv', '.txt', '.xlsx'] : '*/*';

export const pickSpreadsheet = async () => {
  const asset = (await getDocumentAsync({ type: TYPES, base64: false })).assets?.[0];
  if (!asset) return null;
  const { uri, name, mimeType, size, file } = asset;
  if (size > MAX_FILE_MB * 1024 * 1024) throw new Error(`A file can be at most ${MAX_FILE_MB} MB`);
  // A copy, so that what is saved is what was previewed, even if the file is edited meanwhile.
  return { uri, name, mimeType, file: file && new Blob([await file.arrayBuffer()]) };
};
