import { spawnSync } from 'node:child_process';
import { appendFile, copyFile, writeFile } from 'node:fs/promises';

import { AUTHORITY_CERTIFICATE_PEM } from '../../../dev/timestamps/developmentCredentials';
import { createExportFixture } from '../../support/createExportFixture';
import { createJpegFile } from '../../support/createJpegFile';
import { createTemporaryDirectory } from '../../support/createTemporaryDirectory';
import { exportPackage } from '../../support/exportPackage';

const ORIGINAL_PATH = 'originals/pickup/01-exterior_front.jpg';

/** Extracts a timestamped package. `runCommands` runs each "$" line of its VERIFY.txt there. */
async function extractPackage() {
  const { context, rentalId } = await createExportFixture({ isTimestampRequested: true });
  const { zipPath, readText } = await exportPackage(context, rentalId);
  const directory = await createTemporaryDirectory();
  const rootsPath = `${await createTemporaryDirectory()}/roots.pem`;
  await context.platform.archiver.extractZip(zipPath, directory);
  await writeFile(rootsPath, AUTHORITY_CERTIFICATE_PEM);

  const commands = [...readText('VERIFY.txt').matchAll(/^ +\$ (.+)$/gm)].map((match) => match[1]);
  const env = { ...process.env, ROOTS: rootsPath };
  const runCommands = () =>
    commands.map((command) =>
      spawnSync('sh', ['-c', command], { cwd: directory, env, encoding: 'utf8' }),
    );
  return { directory, runCommands };
}

test('every command succeeds on an untouched package', async () => {
  const { runCommands } = await extractPackage();

  expect(runCommands()).toMatchObject([
    { status: 0, stdout: expect.stringContaining(`${ORIGINAL_PATH}: OK`) },
    { status: 0, stdout: expect.stringContaining(`${ORIGINAL_PATH}: timestamps/pickup.txt`) },
    { status: 0, stdout: expect.stringContaining('Verification: OK') },
    { status: 0, stdout: expect.stringMatching(/Time stamp: Oct 12 08:\d\d:\d\d 2026 GMT/) },
  ]);
});

test('the first two commands expose a swapped photo', async () => {
  const { directory, runCommands } = await extractPackage();
  await copyFile(await createJpegFile(), `${directory}/${ORIGINAL_PATH}`);

  const [checksums, listing] = runCommands();

  expect(checksums.stdout).toContain(`${ORIGINAL_PATH}: FAILED`);
  expect(listing.stdout).toContain(`${ORIGINAL_PATH}: NOT LISTED`);
});

test('the timestamp command exposes an edited manifest text', async () => {
  const { directory, runCommands } = await extractPackage();
  await appendFile(`${directory}/timestamps/pickup.txt`, '\ndamage|0|0');

  expect(runCommands()[2].stdout).toContain('Verification: FAILED');
});
