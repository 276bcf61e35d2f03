import { existsSync } from 'node:fs';

import { toEvidencePath } from '../../src/services/paths';
import { writeFilesThenCommit } from '../../src/services/pendingDeletions';
import { createTestServices } from '../support/createTestServices';

async function createFileCommit() {
  const services = await createTestServices();
  const { files } = services.platform;
  const absolutePath = `${files.evidenceDirectory}/token.tsr`;
  const writeFiles = () => files.writeBytes(absolutePath, Uint8Array.of(1));
  return {
    services,
    writeFiles,
    hasFile: () => existsSync(absolutePath),
    runCommit: (overrides?) =>
      writeFilesThenCommit(services.context, {
        path: toEvidencePath('token.tsr'),
        writeFiles,
        commit: async () => undefined,
        ...overrides,
      }),
  };
}

test('a committed file survives a relaunch', async () => {
  const { services, runCommit, hasFile } = await createFileCommit();
  await runCommit();

  await services.relaunch();

  expect(hasFile()).toBe(true);
});

test('a file whose commit fails is removed at once', async () => {
  const { runCommit, hasFile } = await createFileCommit();

  await expect(runCommit({ commit: () => Promise.reject(new Error('EIO')) })).rejects.toThrow(
    'EIO',
  );

  expect(hasFile()).toBe(false);
});

test('a file whose process dies before the commit is removed at launch', async () => {
  const { services, runCommit, writeFiles, hasFile } = await createFileCommit();
  await new Promise((onWritten) => {
    runCommit({ writeFiles: () => new Promise(() => writeFiles().then(onWritten)) });
  });

  await services.relaunch();

  expect(hasFile()).toBe(false);
});
