import { readFile } from 'node:fs/promises';
import { unzipSync, zipSync } from 'fflate';

import type { Preview } from '../support/Preview';
import { type Scene, waitForText } from './scene';
import { pressButtons, RETURNED_RENTAL } from './steps';

const EXPORT_TIMEOUT_MS = 120_000;

/** Exports the returned rental, and then erases the device, as if it were a new phone. */
async function exportPackage(preview: Preview): Promise<Buffer> {
  const [download] = await Promise.all([
    preview.page.waitForEvent('download', {
      predicate: (file) => file.suggestedFilename().endsWith('.zip'),
      timeout: EXPORT_TIMEOUT_MS,
    }),
    pressButtons(preview, RETURNED_RENTAL, 'Export', 'Export and share'),
  ]);
  const zip = await readFile(await download.path());
  await preview.open({ samples: 'empty' });
  return zip;
}

function removeOriginal(zip: Buffer): Buffer {
  const entries = unzipSync(zip, { filter: ({ name }) => !name.includes('odometer') });
  return Buffer.from(zipSync(entries, { level: 0 }));
}

async function checkPackage(preview: Preview, buffer: Buffer) {
  await pressButtons(preview, 'Settings', /^Check or restore/);
  const [chooser] = await Promise.all([
    preview.page.waitForEvent('filechooser'),
    pressButtons(preview, 'Choose a ZIP'),
  ]);
  await chooser.setFiles({ name: 'package.zip', mimeType: 'application/zip', buffer });
}

export const PACKAGE_SCENES: Scene[] = [
  {
    name: 'package-empty',
    isMain: true,
    navigate: (preview) => pressButtons(preview, 'Settings', /^Check or restore/),
    expectedText: 'Is everything still intact?',
    primaryAction: 'Choose a ZIP',
  },
  {
    name: 'package-refused',
    navigate: (preview) => checkPackage(preview, Buffer.from('Not a ZIP')),
    expectedText: 'This file can’t be opened',
    primaryAction: 'Choose another ZIP',
  },
  {
    name: 'package-loading',
    samples: 'standard',
    async navigate(preview) {
      const zip = await exportPackage(preview);
      await waitForText(preview.page, 'Add your first rental');
      await preview.setConditions({ database: 'stalled' });
      await checkPackage(preview, zip);
    },
    expectedText: 'Checking the package…',
    primaryAction: 'Back',
  },
  {
    name: 'package-passed',
    isMain: true,
    samples: 'standard',
    navigate: async (preview) => checkPackage(preview, await exportPackage(preview)),
    expectedText: 'This package passed',
    primaryAction: 'Restore this rental',
  },
  {
    name: 'package-failed',
    samples: 'standard',
    navigate: async (preview) =>
      checkPackage(preview, removeOriginal(await exportPackage(preview))),
    expectedText: 'This package failed the check',
    primaryAction: 'Choose another ZIP',
  },
  {
    name: 'package-restored',
    samples: 'standard',
    async navigate(preview) {
      await checkPackage(preview, await exportPackage(preview));
      await pressButtons(preview, 'Restore this rental');
    },
    expectedText: 'Rental restored',
    primaryAction: 'Open rental',
  },
];
