// The camera, the photo library and the file picker. Each gives what `willPick` queued, or is cancelled.
const queued = [];
export const camera = { granted: true };

export const willPick = (bytes, name, mimeType) =>
  queued.push({
    uri: `file:///cache/${name}`,
    name,
    mimeType,
    size: bytes.length,
    // A phone reads the file at `uri` as it sends. Nothing here can, so the content comes along.
    file: new Blob([bytes], { type: mimeType }),
  });

const pick = async () =>
  queued.length ? { canceled: false, assets: [queued.shift()] } : { canceled: true, assets: null };

export const getDocumentAsync = pick;
export const launchCameraAsync = pick;
export const launchImageLibraryAsync = pick;
export const requestCameraPermissionsAsync = async () => camera;

jest.mock('expo-document-picker', () => require('./pickers'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  ...require('./pickers'),
}));
