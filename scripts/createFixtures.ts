import { existsSync } from 'node:fs';
import { copyFile, cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { MIGRATIONS } from '../src/database/migrate';
import { DEFAULT_EXPORT_OPTIONS } from '../src/domain/exportOptions';
import { FORMAT_VERSION } from '../src/evidence/package/manifestSchema';
import type { ServiceContext } from '../src/services/context';
import { getExportPaths } from '../src/services/exports/exportFiles';
import { exportRental } from '../src/services/exports/exportRental';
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

async function exportPackage(context: ServiceContext, rentalId: string): Promise<string> {
  const options = DEFAULT_EXPORT_OPTIONS;
  const result = await exportRental(context, { rentalId, kind: 'fullPackage', options });
  if (result.status !== 'exported') {
    throw new Error(`exportRental ended with status ${result.status}`);
  }
  return getExportPaths(context, result.export).zipPath;
}

/** Fills `directory` as a phone would, adds `records.json`, and returns the path of a package. */
async function recordDevice(directory: string): Promise<string> {
  const device = await openFixtureDevice(directory);
  const { context } = device;
  const returnedRentalId = await recordReturnedRental(device);
  const rentalIds = [returnedRentalId, await recordOpenRental(device)];
  const zipPath = await exportPackage(context, returnedRentalId);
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
  const directory = await mkdtemp(join(tmpdir(), 'scuffproof-fixture-'));
  try {
    const zipPath = await recordDevice(directory);
    await writeIfMissing(PACKAGE_FIXTURE_PATH, () => copyFile(zipPath, PACKAGE_FIXTURE_PATH));
    await writeIfMissing(DEVICE_FIXTURE_PATH, () =>
      cp(directory, DEVICE_FIXTURE_PATH, {
        recursive: true,
        filter: (path) => !DISPOSABLE_DIRECTORY_NAMES.includes(basename(path)),
      }),
    );
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
