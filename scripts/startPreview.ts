import { spawn } from 'node:child_process';
import { resolve } from 'node:path';

const DEFAULT_PORT = '8081';

const port = process.env.PORT ?? DEFAULT_PORT;
const photoDirectory = process.env.SAMPLE_PHOTO_DIRECTORY;

const server = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', port],
  {
    cwd: resolve(__dirname, '../dev'),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // One bundle, as on a phone: `import()` defers evaluation and fetches nothing.
      EXPO_NO_METRO_LAZY: '1',
      // The server runs in dev/, so a relative path is resolved here.
      SAMPLE_PHOTO_DIRECTORY: photoDirectory && resolve(photoDirectory),
    },
  },
);

console.log(`Scuffproof preview: http://localhost:${port}`);

for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => server.kill(signal));
}
server.on('exit', (exitCode) => process.exit(exitCode ?? 1));
