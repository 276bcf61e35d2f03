import { subDays } from 'date-fns/subDays';
import sharp from 'sharp';

import { listSamplePhotos } from '../../dev/node/samplePhotos';
import {
  finishWithTimestamp,
  type SampleDevice,
  saveCameraPhoto,
} from '../../dev/samples/sampleDevice';
import { drawScene } from '../../dev/scenes/drawScene';
import { SIMULATED_COORDINATES } from '../../dev/shared/deviceStandIns';
import { toFailure } from '../../src/domain/errors/AppError';
import type { PhotoTarget } from '../../src/domain/photoTarget';
import { GUIDED_SLOT_KEYS } from '../../src/domain/slots';
import type { Photo, StageKind } from '../../src/domain/types';
import type { ZoneKey } from '../../src/domain/zones';
import { importPhoto } from '../../src/services/photos/importPhoto';
import { updatePhotoNote } from '../../src/services/photos/updatePhotoNote';
import { buyProduct } from '../../src/services/purchases/buyProduct';
import { unlockRental } from '../../src/services/purchases/unlockRental';
import { createRental } from '../../src/services/rentals/createRental';

const RENTAL_FIELDS = {
  vehicleLabel: 'Blue hatchback',
  plate: 'KX26 TRN',
  pickupPlace: 'Lisbon Airport',
  agreementNumber: 'RA-204817',
};
const DAMAGE_ZONES: Record<StageKind, ZoneKey> = {
  pickup: 'bumper_front',
  return: 'door_rear_left',
};
const IMPORT_ZONE: ZoneKey = 'bumper_rear';
const PICKUP_PHOTO_COUNT = GUIDED_SLOT_KEYS.length + 1;
const DAYS_SINCE_PICKUP = 7;
const DAYS_SINCE_RETURN = 1;
const SCENE_WIDTH = 1_600;

export interface SampleOptions {
  photoDirectory: string | undefined;
  importPaths: string[];
  notes: string[];
}

/** Returns a function that photographs a target. It copies `sourcePaths` in turn, or draws a scene. */
function createCamera(device: SampleDevice, rentalId: string, sourcePaths: string[]) {
  const { files } = device.context.platform;
  let shotCount = 0;

  return async (stageKind: StageKind, target: PhotoTarget): Promise<Photo> => {
    const sourcePath = sourcePaths[shotCount % sourcePaths.length];
    const temporaryPath = `${files.cacheDirectory}/camera-${shotCount++}.jpg`;
    if (sourcePath) {
      await files.copyFile(sourcePath, temporaryPath);
    } else {
      const zone = 'zone' in target ? target.zone : null;
      const scene = drawScene({
        slotKey: target.slotKey,
        stageKind,
        zone,
        orientation: 'landscape',
      });
      await sharp(Buffer.from(scene)).resize(SCENE_WIDTH).jpeg().toFile(temporaryPath);
    }
    const destination = { rentalId, stageKind, target };
    return saveCameraPhoto(device, destination, temporaryPath, SIMULATED_COORDINATES);
  };
}

function getStageTargets(stageKind: StageKind): PhotoTarget[] {
  return [
    ...GUIDED_SLOT_KEYS.map((slotKey) => ({ slotKey }) as PhotoTarget),
    { slotKey: 'damage', zone: DAMAGE_ZONES[stageKind] },
  ];
}

async function importFile({ context, filePicker }: SampleDevice, rentalId: string, path: string) {
  filePicker.queueFile(path);
  const target = { slotKey: 'damage', zone: IMPORT_ZONE } as const;
  await importPhoto(context, { rentalId, stageKind: 'return', target }).catch((error: unknown) => {
    throw new Error(`--import ${path}: ${toFailure(error).technicalMessage}`, { cause: error });
  });
}

/** Records an unlocked rental with both stages finished and timestamped, and returns its id. */
export async function recordSampleRental(device: SampleDevice, options: SampleOptions) {
  const { context, clock } = device;
  if (options.notes.length > PICKUP_PHOTO_COUNT) {
    throw new Error(`--note can be given at most ${PICKUP_PHOTO_COUNT} times, once a pickup photo`);
  }
  clock.setTime(subDays(new Date(), DAYS_SINCE_PICKUP));
  const { rentalId } = await createRental(context, RENTAL_FIELDS);
  const takePhoto = createCamera(device, rentalId, await listSamplePhotos(options.photoDirectory));

  for (const [index, target] of getStageTargets('pickup').entries()) {
    const photo = await takePhoto('pickup', target);
    const note = options.notes[index];
    if (note !== undefined) {
      await updatePhotoNote(context, { rentalId, photoId: photo.id, note });
    }
  }
  await finishWithTimestamp(device, rentalId, 'pickup');

  clock.setTime(subDays(new Date(), DAYS_SINCE_RETURN));
  for (const target of getStageTargets('return')) {
    await takePhoto('return', target);
  }
  for (const path of options.importPaths) {
    await importFile(device, rentalId, path);
  }
  await finishWithTimestamp(device, rentalId, 'return');

  await buyProduct(context, 'pack1');
  await unlockRental(context, { rentalId });
  return rentalId;
}
