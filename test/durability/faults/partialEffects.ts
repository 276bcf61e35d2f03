import { existsSync, rmSync, statSync, truncateSync } from 'node:fs';

import { listFiles } from '../../support/listFiles';

function truncateToHalf(path: string) {
  truncateSync(path, Math.floor(statSync(path).size / 2));
}

function truncateOutput(getOutputPath: (args: string[]) => string) {
  return async (method, args) => {
    await method(...args);
    truncateToHalf(getOutputPath(args));
  };
}

function writeFirstHalf(method, [path, bytes]) {
  return method(path, bytes.subarray(0, Math.floor(bytes.length / 2)));
}

async function removeFirstHalf(_method, [path]) {
  const paths = existsSync(path) && statSync(path).isDirectory() ? listFiles(path) : [];
  paths.slice(0, Math.ceil(paths.length / 2)).forEach((name) => rmSync(`${path}/${name}`));
}

/** For each call that is not atomic, a function that leaves what an interruption halfway would. */
export const PARTIAL_EFFECTS = {
  'files.copyFile': truncateOutput(([, destinationPath]) => destinationPath),
  'files.writeBytes': writeFirstHalf,
  'files.appendBytes': writeFirstHalf,
  'files.remove': removeFirstHalf,
  'archiver.createZip': truncateOutput(([, zipPath]) => zipPath),
  'archiver.extractZip': truncateOutput(
    ([, outputDirectory]) => `${outputDirectory}/${listFiles(outputDirectory).at(-1)}`,
  ),
  'imageResizer.resizeToJpeg': truncateOutput(([, outputPath]) => outputPath),
};
