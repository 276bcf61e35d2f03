import { existsSync } from 'node:fs';
import { copyFile, cp, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { exportFullPackage } from '../dev/node/exportFullPackage';
import { withScratchDirectory } from '../dev/node/withScratchDirectory';
import { MIGRATIONS } from '../src/database/migrate';
import { FORMAT_VERSION } from '../src/evidence/package/manifestSchema';
import { closeServices } from '../src/services/openServices';
import { getRentalRecord } from '../src/services/rentals/getRentalRecord';
import { updateSettings } from '../src/services/settings/updateSettings';
import { openFixtureDevice } from './fixtures/fixtureDevice';
import {
  recordInterruptedWork,
  recordOpenRental,
  recordReturnedRental,
} from './fixtures/fixtureRentals';

const FIXTURE_DIRECTORY = join(__dirname, '../test/fixtures');
const DEVICE_FIXTURE_PATH = join(FIXTURE_DIRECTORY, `database-v${MIGRATIONS.length}`);
const PACKAGE_FIXTURE_PATH = join(FIXTURE_DIRECTORY, `package-v${FORMAT_VERSION}.zip`);

/** The app must work without these, so the fixture leaves them out. */
const DISPOSABLE_DIRECTORY_NAMES = ['derived', 'exports', 'temporary'];

/** Fills `directory` as a phone would, adds `records.json`, and returns the path of a package. */
async function recordDevice(directory: string): Promise<string> {
  const device = await openFixtureDevice(directory);
  const { context } = device;
  const returnedRentalId = await recordReturnedRental(device);
  const rentalIds = [returnedRentalId, await recordOpenRental(device)];
  const { zipPath } = await exportFullPackage(context, returnedRentalId);
  await updateSettings(context, { isTimestampDefault: false, isMapEnabled: true });
  const records = await Promise.all(rentalIds.map((id) => getRentalRecord(context, id)));
  await writeFile(join(directory, 'records.json'), `${JSON.stringify(records, null, 2)}\n`);
  await recordInterruptedWork(device);
  await closeServices(context);
  return zipPath;
}

/** An existing fixture stands for data on renters' phones, so it is never overwritten. */
async function writeIfMissing(path: string, write: () => Promise<void>): Promise<void> {
  const isPresent = existsSync(path);
  if (!isPresent) {
    await write();
  }
  console.log(`${isPresent ? 'Kept' : 'Wrote'} test/fixtures/${basename(path)}`);
}

async function main(): Promise<void> {
  await withScratchDirectory('fixture', async (directory) => {
    const zipPath = await recordDevice(directory);
    await writeIfMissing(PACKAGE_FIXTURE_PATH, () => copyFile(zipPath, PACKAGE_FIXTURE_PATH));
    await writeIfMissing(DEVICE_FIXTURE_PATH, () =>
      cp(directory, DEVICE_FIXTURE_PATH, {
        recursive: true,
        filter: (path) => !DISPOSABLE_DIRECTORY_NAMES.includes(basename(path)),
      }),
    );
  });
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
