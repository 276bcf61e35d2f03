import Share from 'react-native-share';

import type { ShareSheet } from '../platform/device';
import { toFileUri } from './fileUri';

export const shareSheet: ShareSheet = {
  async share({ files, title, message }) {
    // Both platforms derive the MIME types from the file extensions.
    await Share.open({
      urls: files.map((file) => toFileUri(file.path)),
      title,
      subject: title,
      message,
      failOnCancel: false,
    });
  },
};
