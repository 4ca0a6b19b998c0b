// expo-print. `printed` collects the markup of each PDF that the app made.
export const printed = [];

export const printToFileAsync = async ({ html }) => ({
  uri: `file:///cache/print-${printed.push(html)}.pdf`,
});
export const printAsync = jest.fn(async () => {});

jest.mock('expo-print', () => require('./printer'));
