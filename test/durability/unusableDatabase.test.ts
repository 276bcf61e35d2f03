import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { getDevicePaths } from '../../dev/shared/deviceLayout';
import { openServices } from '../../src/services/openServices';
import { getTemporaryRoot } from '../../src/services/paths';
import { computeSha256 } from '../support/computeSha256';
import { createRentalFixture } from '../support/createRentalFixture';
import { listFiles } from '../support/listFiles';

/** Where the SQLite header stores `user_version`. */
const USER_VERSION_OFFSET = 60;

function setNewerVersion(path) {
  const bytes = readFileSync(path);
  bytes.writeUInt32BE(999, USER_VERSION_OFFSET);
  writeFileSync(path, bytes);
}

function hashFiles(directory) {
  return listFiles(directory).map((path) => [
    path,
    computeSha256(readFileSync(`${directory}/${path}`)),
  ]);
}

test.each([
  ['is from a newer version', 'databaseTooNew', setNewerVersion],
  ['is truncated', 'databaseUnreadable', (path) => truncateSync(path, 6_000)],
  ['is overwritten', 'databaseUnreadable', (path) => writeFileSync(path, 'x'.repeat(6_000))],
])('a database that %s is refused, and no file changes', async (_name, code, damageDatabase) => {
  const { services, context, files, completeStage } = await createRentalFixture();
  await completeStage();
  await services.close();
  await files.createDirectory(getTemporaryRoot(context));
  writeFileSync(`${getTemporaryRoot(context)}/staged.zip`, 'x');
  damageDatabase(getDevicePaths(services.directory).databasePath);
  const expectedHashes = hashFiles(services.directory);

  await expect(openServices(services.platform)).rejects.toMatchObject({ code });

  expect(hashFiles(services.directory)).toEqual(expectedHashes);
});

test('originals survive the loss of the database', async () => {
  const { services, takePhoto, listEvidenceFiles } = await createRentalFixture();
  const { filePath } = await takePhoto();
  await services.close();
  truncateSync(getDevicePaths(services.directory).databasePath, 0);

  await services.relaunch();

  expect(await listEvidenceFiles()).toContain(filePath);
});
