import { utf8ToBytes } from '@noble/hashes/utils.js';

import { getPhotoSet, getPhotoSetName } from '../../domain/rentalRecord';
import { buildManifestText } from '../../evidence/manifestText';
import { createManifest } from '../../evidence/package/createManifest';
import { formatManifestCsv } from '../../evidence/package/manifestCsv';
import type { Manifest } from '../../evidence/package/manifestSchema';
import * as layout from '../../evidence/package/packageLayout';
import { formatVerifyInstructions } from '../../evidence/package/verifyInstructions';
import { resolveEvidencePath } from '../paths';
import { type ExportJob, throwIfAborted } from './exportJob';

/** The content of each text file, by its path in the ZIP. */
function getTextFiles(manifest: Manifest): Record<string, string> {
  const manifestTexts = manifest.photoSets
    .filter(({ manifestHash }) => manifestHash !== null)
    .map(({ name }) => [
      layout.getManifestTextPath(name),
      buildManifestText(manifest.photos.filter(({ photoSet }) => photoSet === name)),
    ]);
  return {
    [layout.MANIFEST_JSON_PATH]: `${JSON.stringify(manifest, null, 2)}\n`,
    [layout.MANIFEST_CSV_PATH]: formatManifestCsv(manifest.photos),
    [layout.INSTRUCTIONS_PATH]: formatVerifyInstructions(manifest),
    ...Object.fromEntries(manifestTexts),
  };
}

function stageText(job: ExportJob, path: string, text: string): Promise<void> {
  return job.context.platform.files.writeBytes(
    `${job.stagingDirectory}/${path}`,
    utf8ToBytes(text),
  );
}

/** Returns the tokens' paths in the ZIP. */
async function stageTokens({ context, record, stagingDirectory }: ExportJob): Promise<string[]> {
  const paths: string[] = [];
  for (const { photoSetId, tokenPath } of record.timestamps) {
    if (tokenPath !== null) {
      const path = layout.getTokenPath(getPhotoSetName(getPhotoSet(record, photoSetId)));
      const sourcePath = resolveEvidencePath(context, tokenPath);
      await context.platform.files.copyFile(sourcePath, `${stagingDirectory}/${path}`);
      paths.push(path);
    }
  }
  return paths;
}

/** The staged originals have already been checked against the manifest's hashes. */
async function formatChecksums(job: ExportJob, manifest: Manifest, otherPaths: string[]) {
  const { files } = job.context.platform;
  const lines = manifest.photos.flatMap(({ file, sha256 }) => (file ? `${sha256}  ${file}\n` : []));
  for (const path of otherPaths) {
    lines.push(`${await files.computeSha256(`${job.stagingDirectory}/${path}`)}  ${path}\n`);
  }
  return lines.join('');
}

/** Completes the staging directory, which holds the originals and the report, and zips it. */
export async function writePackage(job: ExportJob, zipPath: string): Promise<void> {
  const { files, archiver } = job.context.platform;
  const manifest = createManifest({ ...job, exportedAt: job.startTime.at });
  const textFiles = getTextFiles(manifest);

  await files.createDirectory(`${job.stagingDirectory}/${layout.TIMESTAMPS_DIRECTORY}`);
  for (const [path, text] of Object.entries(textFiles)) {
    await stageText(job, path, text);
  }
  const otherPaths = [layout.REPORT_PATH, ...Object.keys(textFiles), ...(await stageTokens(job))];
  await stageText(job, layout.CHECKSUMS_PATH, await formatChecksums(job, manifest, otherPaths));

  throwIfAborted(job.signal);
  await archiver.createZip(job.stagingDirectory, zipPath, job.signal);
  job.progress.update('archive', 1);
}
