import Share, { type ShareOptions } from 'react-native-share';

import type { SharedFile, ShareSheet } from '../platform/device';
import { toFileUri } from './fileUri';

/** On Android, `urls` always sends ACTION_SEND_MULTIPLE, which fewer apps accept. */
function getFileOptions(files: SharedFile[]): ShareOptions {
  const [firstFile] = files;
  if (!firstFile) {
    return {};
  }
  return files.length === 1
    ? { url: toFileUri(firstFile.path), type: firstFile.mimeType }
    : { urls: files.map((file) => toFileUri(file.path)), type: '*/*' };
}

export const shareSheet: ShareSheet = {
  async share({ files, title, message }) {
    await Share.open({
      ...getFileOptions(files),
      title,
      subject: title,
      message,
      failOnCancel: false,
    });
  },
};
