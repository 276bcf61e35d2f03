import { closeServices, openServices } from '../src/services/openServices';
import { createFakeFilePicker } from '../test/fakes/fakeFilePicker';
import { createNodePlatform } from './node/createNodePlatform';
import { recordLongestTextRentals } from './samples/longestTextRentals';
import { recordManyRentals } from './samples/manyRentals';
import type { SampleDevice } from './samples/SampleRecorder';
import { recordStandardRentals } from './samples/standardRentals';
import { createManualClock } from './shared/manualClock';
import type { SampleSetName } from './shared/previewProtocol';
import { systemClock } from './shared/systemClock';

const SAMPLE_SETS: Record<SampleSetName, (device: SampleDevice) => Promise<void>> = {
  standard: recordStandardRentals,
  longestText: recordLongestTextRentals,
  manyRentals: recordManyRentals,
};

/** Runs the real services on Node and leaves a device with the sample set `name` in `directory`. */
export async function createSampleDevice(name: SampleSetName, directory: string): Promise<void> {
  const now = new Date();
  const clock = createManualClock(now, systemClock.getUtcOffsetMinutes(now));
  const platform = await createNodePlatform({ directory, clock });
  const filePicker = createFakeFilePicker(platform.files);
  const context = await openServices({ ...platform, filePicker });
  await SAMPLE_SETS[name]({ context, clock, filePicker });
  await closeServices(context);
}
