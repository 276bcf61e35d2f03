import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { computeSha256 } from '../test/support/computeSha256';
import { readPdf } from '../test/support/readPdf';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/pressButton';

const GUIDED_SHOT_COUNT = 22;

async function photographStage(page: Page, stageKind: string) {
  await pressButton(page, `Start ${stageKind} photos`);
  for (let shotNumber = 1; shotNumber <= GUIDED_SHOT_COUNT; shotNumber++) {
    await page.getByText(`· ${shotNumber} of ${GUIDED_SHOT_COUNT}`).waitFor();
    await pressButton(page, /^Take photo/);
  }
}

function waitForDownload(page: Page, extension: string) {
  const isExpectedFile = (download: Download) => download.suggestedFilename().endsWith(extension);
  return page
    .waitForEvent('download', isExpectedFile)
    .then(async (download) => readFile(await download.path()));
}

test('a renter goes from a new rental to a PDF and a ZIP that hold every photo', async ({
  page,
  preview,
}) => {
  test.slow();
  await preview.open();
  await pressButton(page, 'New rental');
  await page.getByLabel('Vehicle').fill('Compact hatchback');
  await pressButton(page, 'Save rental');

  await photographStage(page, 'pickup');
  await pressButton(page, 'Request independent timestamp');
  await page.getByText('Timestamped').waitFor();
  await photographStage(page, 'return');
  await page.getByRole('dialog').getByRole('button', { name: 'Skip' }).click();

  await pressButton(page, 'Export your evidence');
  await pressButton(page, 'Unlock and export');
  await pressButton(page, /^Buy one rental ·/);
  const [pdf, zip] = await Promise.all([
    waitForDownload(page, '.pdf'),
    waitForDownload(page, '.zip'),
    pressButton(page, 'Unlock'),
  ]);

  const entries = unzipSync(zip);
  const { photos } = JSON.parse(Buffer.from(entries['manifest.json']).toString());
  const originalHashes = photos.map(({ file }) => computeSha256(entries[file]));
  const reportText = readPdf(pdf).text.replaceAll(' ', '');
  expect(originalHashes).toHaveLength(2 * GUIDED_SHOT_COUNT);
  expect(originalHashes).toEqual(photos.map(({ sha256 }) => sha256));
  expect(originalHashes.filter((hash) => !reportText.includes(hash))).toEqual([]);
  expect(Object.keys(entries)).toContain('timestamps/pickup.tsr');
});
