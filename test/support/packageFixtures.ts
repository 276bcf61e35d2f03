import { writeFile } from 'node:fs/promises';

import { zipSync } from 'fflate';

import { deletePhoto } from '../../src/services/photos/deletePhoto';
import { getRentalRecord } from '../../src/services/rentals/getRentalRecord';
import { computeSha256 } from './computeSha256';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { createTestServices } from './createTestServices';
import { exportPackage } from './exportPackage';
import { createRental, finishStage, importPhoto, takePhoto } from './factories';

/**
 * Exports a rental with one of everything: a timestamped pickup with a damage mark, paperwork and
 * a deleted photo; a return with an import and no timestamp; and an unfinished addendum.
 */
export async function exportSampleRental(exportOptions = {}) {
  const services = await createTestServices();
  const rentalId = await createRental(services, { plate: 'AB12 CDE', company: 'Sunny Cars' });
  await takePhoto(services, { rentalId, slotKey: 'exterior_front' });
  const { damageMarkId } = await takePhoto(services, { rentalId, zone: 'bonnet' });
  await takePhoto(services, { rentalId, slotKey: 'paperwork_agreement' });
  const odometerPhoto = await takePhoto(services, { rentalId, slotKey: 'odometer' });
  await finishStage(services, { rentalId, isTimestampRequested: true });
  await deletePhoto(services.context, { rentalId, photoId: odometerPhoto.id });
  await importPhoto(services, { rentalId, stageKind: 'return', damageMarkId });
  await finishStage(services, { rentalId, stageKind: 'return' });
  await takePhoto(services, { rentalId, stageKind: 'return', zone: 'roof' });

  const { entries, manifest } = await exportPackage(services.context, rentalId, exportOptions);
  return { entries, manifest, record: await getRentalRecord(services.context, rentalId) };
}

export const toBytes = (text) => Uint8Array.from(Buffer.from(text));

export async function writeTemporaryFile(bytes) {
  const path = `${await createTemporaryDirectory()}/package.zip`;
  await writeFile(path, bytes);
  return path;
}

/** Writes `entries` with a ZIP library that the app does not use, and returns the file's path. */
export function writeZip(entries) {
  return writeTemporaryFile(zipSync(entries));
}

export function omitEntry(entries, omittedPath) {
  return Object.fromEntries(Object.entries(entries).filter(([path]) => path !== omittedPath));
}

export function prefixEntries(entries, prefix) {
  return Object.fromEntries(Object.entries(entries).map(([path, bytes]) => [prefix + path, bytes]));
}

export function alterLastByte(entries, path) {
  const bytes = Uint8Array.from(entries[path]);
  bytes[bytes.length - 1] += 1;
  return { ...entries, [path]: bytes };
}

/** Regenerates SHA256SUMS, so that only the deeper checks can notice an edit. */
export function updateChecksums(entries) {
  const lines = Object.entries(omitEntry(entries, 'SHA256SUMS')).map(
    ([path, bytes]) => `${computeSha256(bytes)}  ${path}\n`,
  );
  return { ...entries, SHA256SUMS: toBytes(lines.join('')) };
}

/** Lets `edit` mutate manifest.json, then regenerates SHA256SUMS. */
export function editManifest(entries, edit) {
  const manifest = JSON.parse(Buffer.from(entries['manifest.json']).toString());
  edit(manifest);
  return updateChecksums({ ...entries, 'manifest.json': toBytes(JSON.stringify(manifest)) });
}
