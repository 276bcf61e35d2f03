import { type Scene, waitForText } from './scene';
import {
  chooseOption,
  CURRENT_RENTAL,
  MIXED_SCRIPT_RENTAL,
  NEW_RENTAL,
  pressButtons,
  RETURNED_RENTAL,
  UNBROKEN_TEXT_RENTAL,
} from './steps';

export const PHOTO_SCENES: Scene[] = [
  {
    name: 'gallery-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL, /^View \d+ pickup photos/),
    expectedText: 'Pickup photos',
    primaryAction: 'Add more photos',
  },
  {
    name: 'gallery-empty',
    samples: 'standard',
    async navigate(preview) {
      await pressButtons(preview, NEW_RENTAL, 'Start pickup photos', 'Take photo');
      await waitForText(preview.page, /· 2 of 22/);
      await pressButtons(preview, 'Close camera', 'View 1 pickup photo', 'Front');
      await pressButtons(preview, 'Delete photo', 'Delete for good');
    },
    expectedText: 'No photos here',
    primaryAction: 'Add more photos',
  },
  {
    name: 'gallery-longest-text',
    samples: 'longestText',
    navigate: (preview) => pressButtons(preview, UNBROKEN_TEXT_RENTAL, /^View \d+ pickup photos/),
    expectedText: 'Pickup photos',
    primaryAction: 'Add more photos',
  },
  {
    name: 'viewer-damage',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL, /^Front left door · Marked/),
    expectedText: 'Fingerprint (SHA-256)',
    primaryAction: 'Edit note',
  },
  {
    name: 'viewer-filled',
    isMain: true,
    samples: 'standard',
    async navigate(preview) {
      await pressButtons(preview, RETURNED_RENTAL, /^View \d+ return photos/);
      await preview.page.mouse.wheel(0, 600);
      await pressButtons(preview, /Imported$/);
    },
    expectedText: 'Fingerprint (SHA-256)',
    primaryAction: 'Add a note',
  },
  {
    name: 'viewer-longest-text',
    samples: 'longestText',
    navigate: (preview) => pressButtons(preview, MIXED_SCRIPT_RENTAL, /· Marked at pickup/),
    expectedText: 'Fingerprint (SHA-256)',
    primaryAction: 'Edit note',
  },
  {
    name: 'note-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) =>
      pressButtons(preview, CURRENT_RENTAL, /^Front left door · Marked/, 'Edit note'),
    expectedText: /of [\d,]+ characters/,
    primaryAction: 'Save note',
  },
  {
    name: 'note-longest-text',
    samples: 'longestText',
    navigate: (preview) =>
      pressButtons(preview, MIXED_SCRIPT_RENTAL, /· Marked at pickup/, 'Edit note'),
    expectedText: /of [\d,]+ characters/,
    primaryAction: 'Save note',
  },
  {
    name: 'delete-photo-filled',
    samples: 'standard',
    navigate: (preview) =>
      pressButtons(preview, CURRENT_RENTAL, /^Front left door · Marked/, 'Delete photo'),
    expectedText: 'Delete this photo?',
    primaryAction: 'Delete for good',
  },
  {
    name: 'compare-empty',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, NEW_RENTAL, 'Compare'),
    expectedText: 'Nothing to compare yet',
    primaryAction: 'Back',
  },
  {
    name: 'compare-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, RETURNED_RENTAL, 'Compare'),
    expectedText: 'Next pair',
    primaryAction: 'Next pair',
  },
  {
    name: 'compare-portrait-photos',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL, 'Compare'),
    expectedText: 'Next pair',
    primaryAction: 'Next pair',
  },
  {
    name: 'compare-slider',
    isMain: true,
    samples: 'standard',
    async navigate(preview) {
      await pressButtons(preview, RETURNED_RENTAL, 'Compare');
      await chooseOption(preview, 'Slider');
    },
    expectedText: 'Wipe between pickup and return',
    primaryAction: 'Next pair',
  },
  {
    name: 'compare-not-captured',
    samples: 'standard',
    navigate: (preview) =>
      pressButtons(preview, CURRENT_RENTAL, 'Compare', 'All pairs', /Return not captured/),
    expectedText: 'Not captured',
    primaryAction: 'Previous pair',
  },
  {
    name: 'pairs-filled',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL, 'Compare', 'All pairs'),
    expectedText: /Return not captured/,
    primaryAction: 'Close',
  },
];
