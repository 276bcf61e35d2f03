import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { registerCleanup } from './cleanup';

/** Creates a directory that is removed after the test. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'scuffproof-test-'));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
