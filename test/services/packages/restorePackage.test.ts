import { existsSync, readFileSync } from 'node:fs';

import { describeOmission } from '../../../src/domain/labels';
import { checkPackage } from '../../../src/services/packages/checkPackage';
import { restorePackage } from '../../../src/services/packages/restorePackage';
import { buyProduct } from '../../../src/services/purchases/buyProduct';
import { deleteRental } from '../../../src/services/rentals/deleteRental';
import { getRentalRecord } from '../../../src/services/rentals/getRentalRecord';
import { listRentals } from '../../../src/services/rentals/listRentals';
import { waitForTimestamps } from '../../../src/services/timestamps/waitForTimestamps';
import { computeSha256 } from '../../support/computeSha256';
import { createTestServices } from '../../support/createTestServices';
import { exportPackage } from '../../support/exportPackage';
import { createRental, finishStage, takePhoto } from '../../support/factories';
import { alterLastByte, exportSampleRental, writeZip } from '../../support/packageFixtures';
import { readPdf } from '../../support/readPdf';

let sample;
let rentalId;

beforeAll(async () => {
  sample = await exportSampleRental();
  rentalId = sample.record.rental.id;
});

async function createNewPhone(entries = sample.entries) {
  const services = await createTestServices();
  const file = { zipPath: await writeZip(entries) };
  const { evidenceDirectory } = services.platform.files;
  return {
    services,
    file,
    restore: () => restorePackage(services.context, file),
    getRecord: () => getRentalRecord(services.context, rentalId),
    readEvidence: (path) => readFileSync(`${evidenceDirectory}/${path}`),
    getState: async () => ({
      rentalCount: (await listRentals(services.context)).length,
      hasDirectory: existsSync(`${evidenceDirectory}/rentals/${rentalId}`),
    }),
  };
}

async function createRestoredPhone() {
  const phone = await createNewPhone();
  await phone.restore();
  return { ...phone, record: await phone.getRecord() };
}

const UNTOUCHED = { rentalCount: 0, hasDirectory: false };

describe('a restored rental', () => {
  test('has every original of the package, byte for byte', async () => {
    const { record, readEvidence } = await createRestoredPhone();

    const paths = record.photos.flatMap(({ filePath }) => filePath ?? []);
    const expectedPaths = sample.manifest.photos.flatMap(({ file }) => file ?? []);
    expect(paths.map((path) => computeSha256(readEvidence(path)))).toEqual(
      expectedPaths.map((path) => computeSha256(sample.entries[path])),
    );
  });

  test('has the token of the package', async () => {
    const { record, readEvidence } = await createRestoredPhone();

    expect(readEvidence(record.timestamps[0].tokenPath)).toEqual(
      Buffer.from(sample.entries['timestamps/pickup.tsr']),
    );
  });

  test('has a labelled placeholder for each omitted photo', async () => {
    const { record } = await createRestoredPhone();

    const placeholders = record.photos.filter(({ filePath }) => filePath === null);
    expect(placeholders.map((photo) => describeOmission(photo, 'en-GB'))).toEqual([
      'Left out of the package: paperwork',
      'Deleted by the renter, 12 Oct 2026',
    ]);
  });

  test('is marked with the time of the restore', async () => {
    const { services, record } = await createRestoredPhone();

    expect(record.rental.restoredAt).toBe(services.clock.now().toISOString());
  });

  test('has the timeline of the package, then a restored event', async () => {
    const { record } = await createRestoredPhone();

    const expectedTypes = [...sample.manifest.events.map(({ type }) => type), 'restored'];
    expect(record.events.map(({ type }) => type)).toEqual(expectedTypes);
  });

  test('is locked, although it was unlocked where it was exported', async () => {
    const { record } = await createRestoredPhone();

    expect(record.rental).toMatchObject({ unlocked: false, unlockedBy: null });
  });

  test('is unlocked for a renter with lifetime access', async () => {
    const { services, restore, getRecord } = await createNewPhone();
    await buyProduct(services.context, 'lifetime');

    await restore();

    expect((await getRecord()).rental).toMatchObject({ unlocked: true, unlockedBy: 'lifetime' });
  });

  test('keeps its files at the next launch', async () => {
    const { services, record, readEvidence } = await createRestoredPhone();

    await services.relaunch();

    expect(computeSha256(readEvidence(record.photos[0].filePath))).toBe(record.photos[0].sha256);
  });

  test('continues its unfinished set', async () => {
    const { services, getRecord } = await createRestoredPhone();

    await takePhoto(services, { rentalId, stageKind: 'return', zone: 'boot_lid' });
    await finishStage(services, { rentalId, stageKind: 'return' });

    const { photoSets, damageMarks } = await getRecord();
    expect(photoSets.filter(({ finishedAt }) => finishedAt !== null)).toHaveLength(3);
    expect(damageMarks.map(({ number }) => number)).toEqual([1, 2, 3]);
  });

  test('gets the timestamp that was pending at export', async () => {
    const oldPhone = await createTestServices({ conditions: { isOnline: false } });
    const pendingId = await createRental(oldPhone);
    await takePhoto(oldPhone, { rentalId: pendingId });
    await finishStage(oldPhone, { rentalId: pendingId, isTimestampRequested: true });
    const { entries } = await exportPackage(oldPhone.context, pendingId);
    const { services, restore } = await createNewPhone(entries);

    await restore();
    await waitForTimestamps(services.context);

    const { timestamps } = await getRentalRecord(services.context, pendingId);
    expect(timestamps[0].status).toBe('granted');
  });
});

describe('the export of a restored rental', () => {
  async function exportAgain() {
    const { services } = await createRestoredPhone();
    return { services, ...(await exportPackage(services.context, rentalId)) };
  }

  test('passes the check again', async () => {
    const { services, zipPath } = await exportAgain();

    expect((await checkPackage(services.context, { zipPath })).failures).toEqual([]);
  });

  test('lists the same rental, stages, sets, marks and photos', async () => {
    const { manifest } = await exportAgain();

    const { rental, stages, photoSets, damageMarks, photos } = sample.manifest;
    expect(manifest).toMatchObject({
      stages,
      photoSets,
      damageMarks,
      photos,
      rental: { ...rental, restoredAt: expect.any(String) },
    });
  });

  test('says in the report that it was restored', async () => {
    const { entries } = await exportAgain();

    expect(readPdf(entries['report.pdf']).text).toContain('Restored from a package');
  });

  test('is recognised by a phone that restored the first package', async () => {
    const { zipPath } = await exportAgain();
    const { services } = await createRestoredPhone();

    await expect(restorePackage(services.context, { zipPath })).rejects.toMatchObject({
      code: 'packageAlreadyRestored',
    });
  });
});

describe('a rental that is already on the phone', () => {
  test('is reported by the check', async () => {
    const { services, file } = await createRestoredPhone();

    expect((await checkPackage(services.context, file)).isOnPhone).toBe(true);
  });

  test('is not overwritten', async () => {
    const { record, restore, getRecord } = await createRestoredPhone();

    await expect(restore()).rejects.toMatchObject({ code: 'packageAlreadyRestored' });

    expect(await getRecord()).toEqual(record);
  });

  test('survives a second restore that runs at the same time', async () => {
    const { restore, getRecord, readEvidence } = await createNewPhone();

    const results = await Promise.allSettled([restore(), restore()]);

    const [photo] = (await getRecord()).photos;
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(computeSha256(readEvidence(photo.filePath))).toBe(photo.sha256);
  });

  test('can be restored again once it is deleted', async () => {
    const { services, restore } = await createRestoredPhone();
    await deleteRental(services.context, { rentalId });

    await expect(restore()).resolves.toEqual({ rentalId });
  });
});

describe('nothing is restored', () => {
  test('from a package that fails its check', async () => {
    const { restore, getState } = await createNewPhone(alterLastByte(sample.entries, 'report.pdf'));

    await expect(restore()).rejects.toMatchObject({ code: 'packageFailed' });

    expect(await getState()).toEqual(UNTOUCHED);
  });

  test('when a file cannot be moved after others were', async () => {
    const { services, restore, getState } = await createNewPhone();
    const { moveFile } = services.platform.files;
    jest
      .spyOn(services.platform.files, 'moveFile')
      .mockImplementationOnce(moveFile)
      .mockRejectedValueOnce(new Error('EIO'));

    await expect(restore()).rejects.toThrow('EIO');

    expect(await getState()).toEqual(UNTOUCHED);
  });
});
