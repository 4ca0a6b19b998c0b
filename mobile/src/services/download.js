// Saves a file from the server, by way of the phone's share sheet.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { api } from './api';

export const download = async ({ url, params, fileName }) => {
  const bytes = await api.get(url, { params, responseType: 'arraybuffer', timeout: 0 });
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri);
};
