import { z } from 'zod';

import { nodeArchiver } from '../node/nodeArchiver';
import { createSampleDevice } from '../sampleRentals';
import { SAMPLE_SET_NAMES } from '../shared/previewProtocol';

const argumentsSchema = z.tuple([z.enum(SAMPLE_SET_NAMES), z.string(), z.string()]);

async function writeSampleArchive() {
  const [name, deviceDirectory, zipPath] = argumentsSchema.parse(process.argv.slice(2));
  await createSampleDevice(name, deviceDirectory);
  await nodeArchiver.createZip(deviceDirectory, zipPath);
}

void writeSampleArchive();
