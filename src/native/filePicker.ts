import { getDocumentAsync } from 'expo-document-picker';
import { type ImageLibraryOptions, launchImageLibrary } from 'react-native-image-picker';

import type { FilePicker } from '../platform/device';
import { toFilePath } from './fileUri';

/** Any other quality, size or representation re-encodes the photo. `includeExtra` would prompt. */
const UNMODIFIED_PHOTO_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  selectionLimit: 1,
  quality: 1,
  assetRepresentationMode: 'current',
  includeExtra: false,
};

/** Mail and cloud storage apps report a ZIP under any of these types. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

export const filePicker: FilePicker = {
  async pickPhoto() {
    const response = await launchImageLibrary(UNMODIFIED_PHOTO_OPTIONS);
    if (response.didCancel) {
      return null;
    }
    const uri = response.assets?.[0]?.uri;
    if (uri === undefined) {
      throw new Error(
        `The photo picker failed: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`,
      );
    }
    return toFilePath(uri);
  },

  async pickZip() {
    const result = await getDocumentAsync({ type: ZIP_MIME_TYPES, copyToCacheDirectory: true });
    const uri = result.assets?.[0]?.uri;
    return uri === undefined ? null : toFilePath(uri);
  },
};
