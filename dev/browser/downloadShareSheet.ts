import type { SharedFile, ShareSheet } from '../../src/platform/device';
import type { RecordedShare } from '../shared/previewProtocol';
import * as opfs from './opfs';
import { lastShare } from './previewState';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const recordedShares: RecordedShare[] = [];

async function downloadFile({ path, mimeType }: SharedFile): Promise<void> {
  // The download reads a copy, because the app may remove the file once `share` resolves.
  const content = await (await opfs.readFile(path)).arrayBuffer();
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: opfs.getFileName(path) }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
}

export const downloadShareSheet: ShareSheet = {
  async share({ files, title, message }) {
    for (const file of files) {
      await downloadFile(file);
    }
    const fileNames = files.map((file) => opfs.getFileName(file.path));
    const share = { fileNames, title, message };
    recordedShares.push(share);
    lastShare.update({ share });
  },
};
