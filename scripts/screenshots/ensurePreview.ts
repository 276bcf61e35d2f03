import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { PREVIEW_URL } from '../../e2e/support/browser';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

function isPreviewRunning(): Promise<boolean> {
  return fetch(PREVIEW_URL).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the preview unless it is running. The returned function stops only one started here. */
export async function ensurePreview(): Promise<() => void> {
  if (await isPreviewRunning()) {
    return () => {};
  }
  const scriptPath = resolve(__dirname, '../startPreview.ts');
  const server = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isPreviewRunning())) {
    if (server.exitCode !== null || Date.now() > deadline) {
      server.kill();
      throw new Error(`The preview did not start at ${PREVIEW_URL}. Run "npm run dev" to see why.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return () => server.kill();
}
