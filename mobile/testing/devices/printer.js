// expo-print. `printed` collects the markup of each PDF that the app made.
export const printed = [];

export const printToFileAsync = async ({ html }) => {
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, `print-${printed.push(html)}.pdf`);
  file.write(html);
  return { uri: file.uri };
};
export const printAsync = jest.fn(async () => {});

jest.mock('expo-print', () => require('./printer'));
