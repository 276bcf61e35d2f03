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
    run: (overrides?) =>
      writeFilesThenCommit(services.context, {
        path: toEvidencePath('token.tsr'),
        writeFiles,
        commit: async () => undefined,
        ...overrides,
      }),
  };
}

test('a committed file survives a relaunch', async () => {
  const { services, run, hasFile } = await createFileCommit();
  await run();

  await services.relaunch();

  expect(hasFile()).toBe(true);
});

test('a file whose commit fails is removed at once', async () => {
  const { run, hasFile } = await createFileCommit();

  await expect(run({ commit: () => Promise.reject(new Error('EIO')) })).rejects.toThrow('EIO');

  expect(hasFile()).toBe(false);
});

test('a file whose process dies before the commit is removed at launch', async () => {
  const { services, run, writeFiles, hasFile } = await createFileCommit();
  await new Promise((onWritten) => {
    run({ writeFiles: () => new Promise(() => writeFiles().then(onWritten)) });
  });

  await services.relaunch();

  expect(hasFile()).toBe(false);
});
