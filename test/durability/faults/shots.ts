import { copyFileSync } from 'node:fs';

import { savePhoto } from '../../../src/services/photos/savePhoto';
import { createJpegFile } from '../../support/createJpegFile';

function getCameraPath({ platform }): string {
  return `${platform.files.cacheDirectory}/camera.jpg`;
}

/** Every run uses the same source file, so that its photo has the same hash. */
export async function arrangeShot(rentalId: string, target = { slotKey: 'exterior_front' }) {
  const destination = { rentalId, stageKind: 'pickup', target };
  return { destination, sourcePath: await createJpegFile() };
}

export async function prepareCameraFile(services, { sourcePath }) {
  copyFileSync(sourcePath, getCameraPath(services));
}

export function saveShot(services, { destination }) {
  return savePhoto(services.context, {
    ...destination,
    temporaryPath: getCameraPath(services),
    capturedAt: services.clock.now().toISOString(),
    location: null,
  });
}
