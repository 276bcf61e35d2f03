/** Compiles both release bundles to Hermes bytecode in build/. Arguments go to `expo export`. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { MEGABYTE } from '../src/domain/limits';
import { assertOnlyReleaseSources } from './bundleSources';

const OUTPUT_DIRECTORY = 'build';
const PLATFORMS = ['android', 'ios'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({
      bundle: z.string().endsWith('.hbc'),
      assets: z.array(z.object({ path: z.string() })),
    }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(extraArguments: string[]): void {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...extraArguments,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths: string[]): string {
  const byteLength = [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((sum, size) => sum + size, 0);
  return `${(byteLength / MEGABYTE).toFixed(1)} MB`;
}

exportBundles(process.argv.slice(2));

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
  assertOnlyReleaseSources(sources);
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${formatTotalSize([bundle])} of Hermes bytecode, ${assetSize} of assets, ${sources.length} modules`,
  );
}
