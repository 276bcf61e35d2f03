import { subDays } from 'date-fns/subDays';
import sharp from 'sharp';

import { createNodePlatform } from '../../dev/node/createNodePlatform';
import { createNodeFileStorage } from '../../dev/node/nodeFileStorage';
import { listSamplePhotos } from '../../dev/node/samplePhotos';
import { drawScene } from '../../dev/scenes/drawScene';
import { SIMULATED_COORDINATES } from '../../dev/shared/deviceStandIns';
import { createManualClock } from '../../dev/shared/manualClock';
import { toFailure } from '../../src/domain/errors/AppError';
import type { PhotoTarget } from '../../src/domain/photoTarget';
import { GUIDED_SLOT_KEYS } from '../../src/domain/slots';
import type { Photo, StageKind } from '../../src/domain/types';
import type { ZoneKey } from '../../src/domain/zones';
import { openServices } from '../../src/services/openServices';
import { importPhoto } from '../../src/services/photos/importPhoto';
import { savePhoto } from '../../src/services/photos/savePhoto';
import { updatePhotoNote } from '../../src/services/photos/updatePhotoNote';
import { buyProduct } from '../../src/services/purchases/buyProduct';
import { unlockRental } from '../../src/services/purchases/unlockRental';
import { createRental } from '../../src/services/rentals/createRental';
import { finishPhotoSet } from '../../src/services/stages/finishPhotoSet';
import { requestTimestamp } from '../../src/services/timestamps/requestTimestamp';
import { waitForTimestamps } from '../../src/services/timestamps/waitForTimestamps';
import { createFakeFilePicker } from '../../test/fakes/fakeFilePicker';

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
const SHOT_INTERVAL_MS = 12_000;
const LOCATION_ACCURACY_M = 7;
const SCENE_WIDTH = 1_600;

export interface SampleOptions {
  photoDirectory: string | undefined;
  importPaths: string[];
  notes: string[];
}

/** The real services on Node, with a clock and a picker that the script controls. */
export async function openSampleDevice(directory: string) {
  const now = new Date();
  const clock = createManualClock(subDays(now, DAYS_SINCE_PICKUP), -now.getTimezoneOffset());
  const filePicker = createFakeFilePicker(createNodeFileStorage(directory));
  const context = await openServices(await createNodePlatform({ directory, clock, filePicker }));
  return { context, clock, filePicker };
}

type SampleDevice = Awaited<ReturnType<typeof openSampleDevice>>;

/** Returns a function that photographs a target. It copies `sourcePaths` in turn, or draws a scene. */
function createCamera({ context, clock }: SampleDevice, rentalId: string, sourcePaths: string[]) {
  const { files } = context.platform;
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
    clock.advance(SHOT_INTERVAL_MS);
    const now = clock.now();
    return savePhoto(context, {
      rentalId,
      stageKind,
      target,
      temporaryPath,
      capturedAt: now.toISOString(),
      location: {
        ...SIMULATED_COORDINATES,
        accuracyM: LOCATION_ACCURACY_M,
        measuredAtMs: now.getTime(),
      },
    });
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

async function finishStage({ context }: SampleDevice, rentalId: string, stageKind: StageKind) {
  const input = { rentalId, stageKind, isTimestampRequested: true };
  const { photoSetId } = await finishPhotoSet(context, input);
  await requestTimestamp(context, { rentalId, photoSetId });
  await waitForTimestamps(context);
}

/** Records an unlocked rental with both stages finished and timestamped, and returns its id. */
export async function recordSampleRental(device: SampleDevice, options: SampleOptions) {
  const { context, clock } = device;
  if (options.notes.length > PICKUP_PHOTO_COUNT) {
    throw new Error(`--note can be given at most ${PICKUP_PHOTO_COUNT} times, once a pickup photo`);
  }
  const { rentalId } = await createRental(context, RENTAL_FIELDS);
  const takePhoto = createCamera(device, rentalId, await listSamplePhotos(options.photoDirectory));

  for (const [index, target] of getStageTargets('pickup').entries()) {
    const photo = await takePhoto('pickup', target);
    const note = options.notes[index];
    if (note !== undefined) {
      await updatePhotoNote(context, { rentalId, photoId: photo.id, note });
    }
  }
  await finishStage(device, rentalId, 'pickup');

  clock.setTime(subDays(new Date(), DAYS_SINCE_RETURN));
  for (const target of getStageTargets('return')) {
    await takePhoto('return', target);
  }
  for (const path of options.importPaths) {
    await importFile(device, rentalId, path);
  }
  await finishStage(device, rentalId, 'return');

  await buyProduct(context, 'pack1');
  await unlockRental(context, { rentalId });
  return rentalId;
}
