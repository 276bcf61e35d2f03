import { randomUUID } from 'node:crypto';

import { SIMULATED_COORDINATES } from '../../dev/shared/deviceStandIns';
import type { RentalFieldsInput } from '../../src/domain/rentalFields';
import { GUIDED_SLOT_KEYS, type SlotKey } from '../../src/domain/slots';
import type { Coordinates, StageKind } from '../../src/domain/types';
import type { ZoneKey } from '../../src/domain/zones';
import { importPhoto as importPhotoService } from '../../src/services/photos/importPhoto';
import { savePhoto } from '../../src/services/photos/savePhoto';
import { createRental as createRentalService } from '../../src/services/rentals/createRental';
import { finishPhotoSet } from '../../src/services/stages/finishPhotoSet';
import { requestTimestamp } from '../../src/services/timestamps/requestTimestamp';
import { waitForTimestamps } from '../../src/services/timestamps/waitForTimestamps';
import { createJpegFile } from './createJpegFile';
import type { TestServices } from './createTestServices';

/** Each factory advances the clock by this much first, so that its results have distinct times. */
const STEP_DURATION_MS = 10_000;

interface StageOptions {
  rentalId: string;
  /** Pickup by default. */
  stageKind?: StageKind;
}

interface PhotoOptions extends StageOptions {
  /** The first guided slot by default. */
  slotKey?: SlotKey;
  /** Makes the photo a damage shot with a new mark. */
  zone?: ZoneKey;
  /** Makes the photo a further damage shot of this mark. */
  damageMarkId?: string;
  /** The file to use, which is left in place. By default, a new JPEG. */
  path?: string;
}

interface LocationOption {
  /** Null for no fix. By default, the simulated coordinates. */
  location?: Coordinates | null;
}

interface FinishOptions extends StageOptions {
  /** If true, the factory also waits for the authority's answer. False by default. */
  isTimestampRequested?: boolean;
}

function getPhotoTarget({ slotKey = 'exterior_front', zone, damageMarkId }: PhotoOptions) {
  if (damageMarkId) {
    return { slotKey: 'damage', damageMarkId } as const;
  }
  return zone ? ({ slotKey: 'damage', zone } as const) : { slotKey };
}

/** Returns the new rental's id. */
export async function createRental(services: TestServices, fields?: Partial<RentalFieldsInput>) {
  services.clock.advance(STEP_DURATION_MS);
  const input = { vehicleLabel: 'Compact hatchback', ...fields };
  return (await createRentalService(services.context, input)).rentalId;
}

export async function takePhoto(services: TestServices, options: PhotoOptions & LocationOption) {
  const { rentalId, stageKind = 'pickup', path, location = SIMULATED_COORDINATES } = options;
  const { files } = services.platform;
  const temporaryPath = `${files.cacheDirectory}/camera-${randomUUID()}.jpg`;
  await (path ? files.copyFile(path, temporaryPath) : createJpegFile({ path: temporaryPath }));
  services.clock.advance(STEP_DURATION_MS);
  const now = services.clock.now();
  return savePhoto(services.context, {
    rentalId,
    stageKind,
    target: getPhotoTarget(options),
    temporaryPath,
    capturedAt: now.toISOString(),
    location: location && { accuracyM: 8, measuredAtMs: now.getTime(), ...location },
  });
}

export async function importPhoto(services: TestServices, options: PhotoOptions) {
  const { rentalId, stageKind = 'pickup', path } = options;
  services.filePicker.queueFile(path ?? (await createJpegFile()));
  services.clock.advance(STEP_DURATION_MS);
  const target = getPhotoTarget(options);
  return importPhotoService(services.context, { rentalId, stageKind, target });
}

/** Finishes the stage's open photo set and returns the set's id. */
export async function finishStage(services: TestServices, options: FinishOptions) {
  const { rentalId, stageKind = 'pickup', isTimestampRequested = false } = options;
  const { context } = services;
  services.clock.advance(STEP_DURATION_MS);
  const input = { rentalId, stageKind, isTimestampRequested };
  const { photoSetId } = await finishPhotoSet(context, input);
  if (isTimestampRequested) {
    await requestTimestamp(context, { rentalId, photoSetId });
    await waitForTimestamps(context);
  }
  return photoSetId;
}

/** Photographs `slotKeys`, by default all 22 guided slots, and finishes the stage. */
export async function completeStage(
  services: TestServices,
  options: FinishOptions & LocationOption & { slotKeys?: SlotKey[] },
) {
  const photos = [];
  for (const slotKey of options.slotKeys ?? GUIDED_SLOT_KEYS) {
    photos.push(await takePhoto(services, { ...options, slotKey }));
  }
  return { photos, photoSetId: await finishStage(services, options) };
}
