// Gets a photo or PDF from the device, as `{uri, name, mimeType, size, file?}`, or null if cancelled.
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { DOCUMENT_TYPES, MAX_DOCUMENT_BYTES, TOO_LARGE_MESSAGE } from '#domain/files/documents.js';

const PHOTO = {
  mediaTypes: ['images'],
  quality: 0.8,
  // JPEG in place of HEIC.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const PICKERS = {
  camera: async () => {
    if (!(await requestCameraPermissionsAsync()).granted)
      throw new Error("Allow the camera in your phone's settings, or choose a photo");
    return launchCameraAsync(PHOTO);
  },
  library: () => launchImageLibraryAsync(PHOTO),
  // Windows knows HEIC only by its extension.
  files: () =>
    getDocumentAsync({
      type: process.env.EXPO_OS === 'web' ? [...DOCUMENT_TYPES, '.heic'] : DOCUMENT_TYPES,
      base64: false,
    }),
};

export const pickDocument = async (source) => {
  const asset = (await PICKERS[source]()).assets?.[0];
  if (!asset) return null;
  const size = asset.size ?? asset.fileSize;
  if (size > MAX_DOCUMENT_BYTES) throw new Error(TOO_LARGE_MESSAGE);
  const { uri, mimeType, file } = asset;
  return { uri, mimeType, file, size, name: asset.name ?? asset.fileName ?? 'Photo' };
};

/** The request, for useWrite, that sends a picked document to `url`. */
export const uploadRequest = (url, { uri, file, mimeType }, method = 'put') => {
  const data = new FormData();
  data.append(
    'file',
    file ?? { uri, name: 'document', type: mimeType || 'application/octet-stream' },
  );
  const headers = { 'Content-Type': 'multipart/form-data' };
  // `uri` tells one upload from another, so that they do not share an Idempotency-Key.
  return { method, url, data, headers, timeout: 0, uri };
};
