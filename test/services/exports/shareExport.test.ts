import { rm } from 'node:fs/promises';

import { getExportPaths } from '../../../src/services/exports/exportFiles';
import { getCachedExportFiles } from '../../../src/services/exports/getCachedExportFiles';
import { shareExport } from '../../../src/services/exports/shareExport';
import { createExportFixture } from '../../support/createExportFixture';

test.each([
  [
    ['pdf', 'zip'],
    ['application/pdf', 'application/zip'],
  ],
  [['zip'], ['application/zip']],
])('sharing %j hands those files to the share sheet', async (fileTypes, expectedMimeTypes) => {
  const { services, context, runExport } = await createExportFixture();
  const result = await runExport();

  await shareExport(context, { exportId: result.export.id, fileTypes });

  const [{ files }] = services.shareSheet.shares;
  expect(files.map(({ mimeType }) => mimeType)).toEqual(expectedMimeTypes);
});

test('a file that the system removed from the cache is refused', async () => {
  const { context, runExport } = await createExportFixture();
  const result = await runExport({ kind: 'pdfPreview' });
  await rm(getExportPaths(context, result.export).pdfPath);

  await expect(
    shareExport(context, { exportId: result.export.id, fileTypes: ['pdf'] }),
  ).rejects.toMatchObject({ code: 'exportFilesRemoved' });
});

test('an earlier package keeps only its PDF', async () => {
  const { context, rentalId, runExport } = await createExportFixture();
  const earlier = await runExport();
  const newest = await runExport();

  expect(await getCachedExportFiles(context, rentalId)).toEqual({
    [earlier.export.id]: ['pdf'],
    [newest.export.id]: ['pdf', 'zip'],
  });
});
