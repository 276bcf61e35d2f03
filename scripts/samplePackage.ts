import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { exportFullPackage } from '../dev/node/exportFullPackage';
import { withScratchDirectory } from '../dev/node/withScratchDirectory';
import { openSampleDevice } from '../dev/samples/sampleDevice';
import { AUTHORITY_CERTIFICATE_PEM } from '../dev/timestamps/developmentCredentials';
import { DEFAULT_EXPORT_OPTIONS } from '../src/domain/exportOptions';
import { closeServices } from '../src/services/openServices';
import { recordSampleRental } from './samplePackage/sampleRental';

const USAGE = `Usage: npm run sample:package -- --output <directory> [options]

  --photos <directory>  The camera cycles through the JPEGs in this directory.
  --import <file>       Imports the file into the return stage as a damage shot. Repeatable.
  --note <text>         Sets the note of the next pickup photo. Repeatable.
  --no-location         Exports with "Include location" off.`;

const argumentsSchema = z.strictObject({
  output: z.string().min(1),
  photos: z.string().min(1).optional(),
  import: z.array(z.string().min(1)).default([]),
  note: z.array(z.string()).default([]),
  'no-location': z.boolean().default(false),
});

type Arguments = z.infer<typeof argumentsSchema>;

function parseArguments(): Arguments {
  // Strict mode would refuse a note that starts with "-", so the schema validates instead.
  const { values, positionals } = parseArgs({
    strict: false,
    options: {
      output: { type: 'string' },
      photos: { type: 'string' },
      import: { type: 'string', multiple: true },
      note: { type: 'string', multiple: true },
      'no-location': { type: 'boolean' },
    },
  });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`${z.prettifyError(result.error)}\n\n${USAGE}`);
  }
  if (positionals.length > 0) {
    throw new Error(`Unexpected argument: ${positionals[0]}\n\n${USAGE}`);
  }
  return result.data;
}

async function writeSamplePackage(args: Arguments, deviceDirectory: string): Promise<void> {
  const device = await openSampleDevice(deviceDirectory);
  try {
    const rentalId = await recordSampleRental(device, {
      photoDirectory: args.photos,
      importPaths: args.import,
      notes: args.note,
    });
    const options = { ...DEFAULT_EXPORT_OPTIONS, isLocationIncluded: !args['no-location'] };
    const { pdfPath, zipPath } = await exportFullPackage(device.context, rentalId, { options });
    await mkdir(args.output, { recursive: true });
    await copyFile(zipPath, join(args.output, 'package.zip'));
    await copyFile(pdfPath, join(args.output, 'report.pdf'));
    await writeFile(join(args.output, 'authority.pem'), AUTHORITY_CERTIFICATE_PEM);
  } finally {
    await closeServices(device.context);
  }
}

async function main(): Promise<void> {
  const args = parseArguments();
  await withScratchDirectory('sample', (directory) => writeSamplePackage(args, directory));
  console.log(`Wrote package.zip, report.pdf and authority.pem to ${args.output}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
