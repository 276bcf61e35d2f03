import { spawnSync } from 'node:child_process';

import {
  alterLastByte,
  exportSampleRental,
  omitEntry,
  toBytes,
  writeZip,
} from '../support/packageFixtures';

let sample;

beforeAll(async () => {
  sample = await exportSampleRental();
});

function runScript(...args) {
  const nodeArguments = ['--import', 'tsx', 'scripts/verifyPackage.ts', ...args];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}

test('exits 0 and names the signer for an intact package', async () => {
  const { status, stdout } = runScript(await writeZip(sample.entries));

  expect(stdout).toContain('signed by "Development Timestamp Authority');
  expect(status).toBe(0);
});

test('exits 1 and names each failing file', async () => {
  const photoPath = sample.manifest.photos[0].file;
  const damaged = omitEntry(alterLastByte(sample.entries, photoPath), 'report.pdf');

  const { status, stdout } = runScript(await writeZip(damaged));

  expect(stdout.match(/^FAILED [^:]+/gm)).toEqual(['FAILED report.pdf', `FAILED ${photoPath}`]);
  expect(status).toBe(1);
});

test('exits 1 with the cause for a foreign ZIP', async () => {
  const { status, stdout } = runScript(await writeZip({ 'holiday.jpg': toBytes('photo') }));

  expect(stdout).toContain('not a Scuffproof package');
  expect(status).toBe(1);
});

test('exits 2 with the usage when no ZIP is given', () => {
  expect(runScript()).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage') });
});
