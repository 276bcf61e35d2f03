import type { PhotoDestination } from '../../src/domain/photoTarget';
import type { Coordinates, Photo, StageKind } from '../../src/domain/types';
import type { ServiceContext } from '../../src/services/context';
import { openServices } from '../../src/services/openServices';
import { savePhoto } from '../../src/services/photos/savePhoto';
import { finishPhotoSet } from '../../src/services/stages/finishPhotoSet';
import { requestTimestamp } from '../../src/services/timestamps/requestTimestamp';
import { waitForTimestamps } from '../../src/services/timestamps/waitForTimestamps';
import { createFakeFilePicker, type FakeFilePicker } from '../../test/fakes/fakeFilePicker';
import { createNodePlatform } from '../node/createNodePlatform';
import { createManualClock, type ManualClock } from '../shared/manualClock';
import { systemClock } from '../shared/systemClock';

const STEP_DURATION_MS = 13_000;
const LOCATION_ACCURACY_M = 7;

/** The real services on Node, with a clock and a picker that the caller controls. */
export interface SampleDevice {
  context: ServiceContext;
  clock: ManualClock;
  filePicker: FakeFilePicker;
}

export async function openSampleDevice(directory: string): Promise<SampleDevice> {
  const now = new Date();
  const clock = createManualClock(now, systemClock.getUtcOffsetMinutes(now));
  const platform = await createNodePlatform({ directory, clock });
  const filePicker = createFakeFilePicker(platform.files);
  return { context: await openServices({ ...platform, filePicker }), clock, filePicker };
}

/** Advances the clock, then saves the file at `temporaryPath` as a photo taken at `coordinates`. */
export function saveCameraPhoto(
  { context, clock }: SampleDevice,
  destination: PhotoDestination,
  temporaryPath: string,
  coordinates: Coordinates,
): Promise<Photo> {
  clock.advance(STEP_DURATION_MS);
  const now = clock.now();
  return savePhoto(context, {
    ...destination,
    temporaryPath,
    capturedAt: now.toISOString(),
    location: { ...coordinates, accuracyM: LOCATION_ACCURACY_M, measuredAtMs: now.getTime() },
  });
}

/** Advances the clock, finishes the stage's open photo set and waits for its timestamp. */
export async function finishWithTimestamp(
  { context, clock }: SampleDevice,
  rentalId: string,
  stageKind: StageKind,
): Promise<void> {
  clock.advance(STEP_DURATION_MS);
  const input = { rentalId, stageKind, isTimestampRequested: true };
  const { photoSetId } = await finishPhotoSet(context, input);
  await requestTimestamp(context, { rentalId, photoSetId });
  await waitForTimestamps(context);
}
