import { closeServices } from '../src/services/openServices';
import { recordLongestTextRentals } from './samples/longestTextRentals';
import { recordManyRentals } from './samples/manyRentals';
import { openSampleDevice, type SampleDevice } from './samples/sampleDevice';
import { recordStandardRentals } from './samples/standardRentals';
import type { SampleSetName } from './shared/previewProtocol';

const SAMPLE_SETS: Record<SampleSetName, (device: SampleDevice) => Promise<void>> = {
  standard: recordStandardRentals,
  longestText: recordLongestTextRentals,
  manyRentals: recordManyRentals,
};

/** Runs the real services on Node and leaves a device with the sample set `name` in `directory`. */
export async function createSampleDevice(name: SampleSetName, directory: string): Promise<void> {
  const device = await openSampleDevice(directory);
  await SAMPLE_SETS[name](device);
  await closeServices(device.context);
}
