import type { FilePicker } from '../../src/platform/device';
import { writeTemporaryFile } from './browserFileStorage';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function pickFile(accept: string, extension: string): Promise<string | null> {
  const file = await chooseFile(accept);
  return file && writeTemporaryFile(file, extension);
}

export const browserFilePicker: FilePicker = {
  // iOS names every picked image `.jpg`, whatever its content.
  pickPhoto: () => pickFile('image/*,.heic', 'jpg'),
  pickZip: () => pickFile('.zip', 'zip'),
};
