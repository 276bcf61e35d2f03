import { type Scene, waitForText } from './scene';
import {
  CURRENT_RENTAL,
  MIXED_SCRIPT_RENTAL,
  NEW_RENTAL,
  pressButtons,
  RETURNED_RENTAL,
  UNBROKEN_TEXT_RENTAL,
} from './steps';

/** Runs in the page, on the preview's file system. */
async function removeOneOriginalPerRental() {
  let directory = await navigator.storage.getDirectory();
  for (const name of ['device', 'evidence', 'rentals']) {
    directory = await directory.getDirectoryHandle(name);
  }
  for await (const rentalId of directory.keys()) {
    const rentalDirectory = await directory.getDirectoryHandle(rentalId);
    const originals = await rentalDirectory.getDirectoryHandle('originals');
    const { value: fileName } = await originals.keys().next();
    if (fileName) {
      await originals.removeEntry(fileName);
    }
  }
}

export const EXPORT_SCENES: Scene[] = [
  {
    name: 'export-empty',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, NEW_RENTAL, 'Export'),
    expectedText: 'No photos yet',
    primaryAction: 'Start pickup photos',
  },
  {
    name: 'export-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL, 'Export'),
    expectedText: 'In this report',
    primaryAction: 'Unlock and export',
  },
  {
    name: 'export-offline',
    isScrolledToText: true,
    samples: 'standard',
    conditions: { isOnline: false },
    async navigate(preview) {
      await pressButtons(preview, RETURNED_RENTAL, 'Export');
      await preview.page.getByRole('switch', { name: 'Include map' }).check();
    },
    expectedText: 'You’re offline',
    primaryAction: 'Export and share',
  },
  {
    name: 'export-longest-text',
    samples: 'longestText',
    navigate: (preview) => pressButtons(preview, UNBROKEN_TEXT_RENTAL, 'Export'),
    expectedText: 'In this report',
    primaryAction: 'Unlock and export',
  },
  {
    name: 'export-running',
    samples: 'standard',
    conditions: { map: 'hang' },
    async navigate(preview) {
      await pressButtons(preview, RETURNED_RENTAL, 'Export');
      await preview.page.getByRole('switch', { name: 'Include map' }).check();
      await pressButtons(preview, 'Export and share');
      await waitForText(preview.page, 'Writing the PDF');
      await preview.setConditions({ database: 'stalled' });
    },
    expectedText: 'Writing the PDF',
    primaryAction: 'Cancel',
  },
  {
    name: 'export-error',
    samples: 'standard',
    conditions: { storage: 'full' },
    navigate: (preview) => pressButtons(preview, RETURNED_RENTAL, 'Export', 'Export and share'),
    expectedText: 'The export didn’t finish',
    primaryAction: 'Try again',
  },
  {
    name: 'export-unreadable',
    samples: 'standard',
    async navigate(preview) {
      await pressButtons(preview, RETURNED_RENTAL, 'Export');
      await preview.page.evaluate(removeOneOriginalPerRental);
      await pressButtons(preview, 'Export and share');
    },
    expectedText: '1 photo can’t be exported',
    primaryAction: 'Export the rest',
  },
  {
    name: 'export-ready',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, RETURNED_RENTAL, 'Export', 'Export and share'),
    expectedText: 'Share both',
    primaryAction: 'Share both',
  },
  {
    name: 'claim-empty',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL, /^Answer a claim/),
    expectedText: 'Which part is the claim about?',
    primaryAction: 'Back',
  },
  {
    name: 'claim-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) =>
      pressButtons(preview, CURRENT_RENTAL, /^Answer a claim/, /^Front left door/),
    expectedText: /photos of the front left door/,
    primaryAction: 'Share PDF and message',
  },
  {
    name: 'claim-longest-text',
    samples: 'longestText',
    navigate: (preview) =>
      pressButtons(preview, MIXED_SCRIPT_RENTAL, /^Answer a claim/, /^Front right wheel/),
    expectedText: /photos of the front right wheel/,
    primaryAction: 'Share PDF and message',
  },
  {
    name: 'claim-no-photo',
    samples: 'longestText',
    navigate: (preview) =>
      pressButtons(preview, MIXED_SCRIPT_RENTAL, /^Answer a claim/, /^Rear right wheel/),
    expectedText: 'No photo shows the rear right wheel',
    primaryAction: 'Open Export',
  },
];
