import { readFile, rm, stat, writeFile } from 'node:fs/promises';

import { getExportPaths } from '../../../src/services/exports/exportFiles';
import { deleteRental } from '../../../src/services/rentals/deleteRental';
import { createExportFixture } from '../../support/createExportFixture';
import { exportPackage } from '../../support/exportPackage';
import { completeStage, createRental } from '../../support/factories';

const WATERMARK = 'Preview – not a complete evidence package';

async function expectNothingExported({ getRecord, listCacheFiles }) {
  const { exports, events } = await getRecord();
  expect(exports).toEqual([]);
  expect(events.map(({ type }) => type)).not.toContain('exported');
  expect(await listCacheFiles()).toEqual([]);
}

test('a locked rental cannot export the full package', async () => {
  const { runExport } = await createExportFixture({ isUnlocked: false });

  await expect(runExport()).rejects.toMatchObject({ code: 'rentalLocked' });
});

test('a rental without photos cannot be exported', async () => {
  const { services, runExport } = await createExportFixture();
  const rentalId = await createRental(services);

  await expect(runExport({ rentalId, kind: 'pdfPreview' })).rejects.toMatchObject({
    code: 'exportHasNoPhotos',
  });
});

test('a preview has the watermark even when the rental is unlocked', async () => {
  const { runExport, readExportedPdf } = await createExportFixture();

  expect((await readExportedPdf(await runExport({ kind: 'pdfPreview' }))).text).toContain(
    WATERMARK,
  );
});

test('an export records its kind, its file sizes and a timeline event', async () => {
  const { context, runExport, getRecord } = await createExportFixture();

  const { pdfPath, zipPath } = getExportPaths(context, (await runExport()).export);

  const { exports, events } = await getRecord();
  expect(exports).toMatchObject([
    {
      kind: 'fullPackage',
      fileName: 'Scuffproof-Compact-hatchback-2026-10-12-evidence',
      pdfByteLength: (await stat(pdfPath)).size,
      zipByteLength: (await stat(zipPath)).size,
    },
  ]);
  expect(events.at(-1)).toMatchObject({ type: 'exported', detail: 'Full package' });
});

test('progress starts with every step at 0 and ends with every step at 1', async () => {
  const { runExport } = await createExportFixture();
  const onProgress = jest.fn();

  await runExport({ onProgress, options: { isMapIncluded: true } });

  const steps = ['originals', 'map', 'report', 'archive'];
  expect(onProgress).toHaveBeenNthCalledWith(
    1,
    steps.map((step) => ({ step, fraction: 0 })),
  );
  expect(onProgress).toHaveBeenLastCalledWith(steps.map((step) => ({ step, fraction: 1 })));
});

test('missing renditions are rebuilt for the PDF', async () => {
  const { context, rentalId, runExport, resolvePath } = await createExportFixture();
  await rm(resolvePath(`rentals/${rentalId}/derived`), { recursive: true });

  const result = await runExport({ kind: 'pdfPreview' });

  const pdf = await readFile(getExportPaths(context, result.export).pdfPath, 'latin1');
  expect(pdf.match(/\/Subtype \/Image/g)).toHaveLength(2);
});

test('the cache keeps only the newest ZIP of all rentals', async () => {
  const { services, context, runExport, listCacheFiles } = await createExportFixture();
  await runExport();
  const rentalId = await createRental(services, { vehicleLabel: 'Van' });
  await completeStage(services, { rentalId, slotKeys: ['odometer'] });

  await exportPackage(context, rentalId);

  expect((await listCacheFiles()).filter((path) => path.endsWith('.zip'))).toEqual([
    expect.stringContaining('Van'),
  ]);
});

describe('an unreadable original', () => {
  async function alterFile(path) {
    const bytes = await readFile(path);
    bytes[bytes.length - 10] += 1;
    await writeFile(path, bytes);
  }

  test.each([
    ['altered', 'fullPackage', alterFile],
    ['missing', 'fullPackage', rm],
    ['altered', 'pdfPreview', alterFile],
  ])('that is %s stops a %s export and is named', async (_name, kind, damageFile) => {
    const fixture = await createExportFixture();
    await damageFile(fixture.resolvePath(fixture.photos[1].filePath));

    const result = await fixture.runExport({ kind });

    expect(result).toEqual({ status: 'unreadable', photoIds: [fixture.photos[1].id] });
    await expectNothingExported(fixture);
  });

  test('is marked unreadable once the renter exports the rest', async () => {
    const { context, rentalId, photos, resolvePath } = await createExportFixture();
    await alterFile(resolvePath(photos[1].filePath));

    const { entries, manifest } = await exportPackage(context, rentalId, {
      unreadablePhotoIds: [photos[1].id],
    });

    expect(manifest.photos[1]).toMatchObject({ file: null, omittedReason: 'unreadable' });
    expect(Object.keys(entries).filter((path) => path.startsWith('originals/'))).toHaveLength(1);
  });

  test('is named with those already accepted', async () => {
    const { runExport, photos, resolvePath } = await createExportFixture();
    await Promise.all(photos.map(({ filePath }) => rm(resolvePath(filePath))));

    const result = await runExport({ unreadablePhotoIds: [photos[0].id] });

    expect(result.photoIds).toEqual([photos[0].id, photos[1].id]);
  });
});

describe('an interrupted export', () => {
  test.each(['originals', 'report', 'archive'])(
    'leaves nothing when cancelled during the %s step',
    async (cancelledStep) => {
      const fixture = await createExportFixture();
      const controller = new AbortController();
      const onProgress = (progress) =>
        progress.some(({ step, fraction }) => step === cancelledStep && fraction > 0) &&
        controller.abort();

      const result = await fixture.runExport({ signal: controller.signal, onProgress });

      expect(result).toEqual({ status: 'cancelled' });
      await expectNothingExported(fixture);
    },
  );

  test.each([
    ['files', 'copyFile'],
    ['files', 'appendBytes'],
    ['archiver', 'createZip'],
    ['files', 'moveFile'],
  ])('leaves nothing when %s.%s fails', async (adapterName, methodName) => {
    const fixture = await createExportFixture();
    jest
      .spyOn(fixture.context.platform[adapterName], methodName)
      .mockRejectedValue(new Error('EIO'));

    await expect(fixture.runExport()).rejects.toThrow('EIO');

    await expectNothingExported(fixture);
  });

  test('is refused before any write when free space is short', async () => {
    const fixture = await createExportFixture();
    fixture.services.conditions.update({ storage: 'full' });

    await expect(fixture.runExport()).rejects.toMatchObject({ code: 'exportNeedsSpace' });
  });

  test('keeps the earlier ZIP', async () => {
    const { context, runExport, listCacheFiles } = await createExportFixture();
    await runExport();
    const earlierFiles = await listCacheFiles();
    jest.spyOn(context.platform.archiver, 'createZip').mockRejectedValue(new Error('EIO'));

    await expect(runExport()).rejects.toThrow('EIO');

    expect(await listCacheFiles()).toEqual(earlierFiles);
  });

  test.each([
    ['files', 'copyFile'],
    ['archiver', 'createZip'],
  ])('leaves no file when the rental is deleted before %s.%s', async (adapterName, methodName) => {
    const { context, rentalId, runExport, listCacheFiles } = await createExportFixture();
    const adapter = context.platform[adapterName];
    const method = adapter[methodName];
    jest.spyOn(adapter, methodName).mockImplementationOnce(async (...args) => {
      await deleteRental(context, { rentalId });
      return method(...args);
    });

    await expect(runExport()).rejects.toMatchObject({ code: 'rentalNotFound' });

    expect(await listCacheFiles()).toEqual([]);
  });
});
