import type { Preview } from '../support/Preview';
import { type Scene, waitForText } from './scene';
import { CURRENT_RENTAL, NEW_RENTAL, pressButtons } from './steps';

async function failPhotoSave(preview: Preview) {
  await pressButtons(preview, NEW_RENTAL, 'Start pickup photos');
  await waitForText(preview.page, /^Within \d+ m/);
  await preview.setConditions({ database: 'failing' });
  await pressButtons(preview, 'Take photo');
}

export const CAPTURE_SCENES: Scene[] = [
  {
    name: 'capture-empty',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, NEW_RENTAL, 'Start pickup photos'),
    expectedText: /^Within \d+ m/,
    primaryAction: 'Take photo',
  },
  {
    name: 'capture-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL, 'Continue return photos'),
    expectedText: 'Overlay pickup photo',
    primaryAction: 'Take photo',
  },
  {
    name: 'capture-overlay',
    samples: 'standard',
    navigate: (preview) =>
      pressButtons(preview, CURRENT_RENTAL, 'Continue return photos', 'Overlay pickup photo'),
    expectedText: 'Hide pickup photo',
    primaryAction: 'Take photo',
  },
  {
    name: 'capture-permission-denied',
    isMain: true,
    samples: 'standard',
    conditions: { cameraPermission: 'blocked' },
    navigate: (preview) => pressButtons(preview, NEW_RENTAL, 'Start pickup photos'),
    expectedText: 'Camera access is off',
    primaryAction: 'Open Settings',
  },
  {
    name: 'capture-location-denied',
    samples: 'standard',
    conditions: { locationPermission: 'blocked' },
    navigate: (preview) => pressButtons(preview, NEW_RENTAL, 'Start pickup photos'),
    expectedText: 'Location off',
    primaryAction: 'Take photo',
  },
  {
    name: 'capture-no-camera',
    samples: 'standard',
    conditions: { camera: 'absent' },
    navigate: (preview) => pressButtons(preview, NEW_RENTAL, 'Start pickup photos'),
    expectedText: 'No camera found',
    primaryAction: 'Import',
  },
  {
    name: 'capture-too-dark',
    samples: 'standard',
    conditions: { camera: 'dark' },
    navigate: (preview) => pressButtons(preview, NEW_RENTAL, 'Start pickup photos', 'Take photo'),
    expectedText: 'the photo looks dark',
    primaryAction: 'Use torch',
  },
  {
    name: 'capture-low-storage',
    samples: 'standard',
    conditions: { storage: 'low' },
    navigate: (preview) => pressButtons(preview, NEW_RENTAL, 'Start pickup photos'),
    expectedText: 'Storage is low',
    primaryAction: 'Take photo',
  },
  {
    name: 'capture-error',
    samples: 'standard',
    navigate: (preview) => failPhotoSave(preview),
    expectedText: 'This photo isn’t saved yet',
    primaryAction: 'Retry saving',
  },
  {
    name: 'capture-discard',
    samples: 'standard',
    async navigate(preview) {
      await failPhotoSave(preview);
      await pressButtons(preview, 'Discard');
    },
    expectedText: 'Discard this photo?',
    primaryAction: 'Keep it',
  },
  {
    name: 'capture-damage',
    samples: 'standard',
    navigate: (preview) =>
      pressButtons(preview, NEW_RENTAL, /^Bonnet/, 'Add damage shot', 'Take photo'),
    expectedText: 'Add note',
    primaryAction: 'Take photo',
  },
  {
    name: 'damage-note-empty',
    samples: 'standard',
    navigate: (preview) =>
      pressButtons(preview, NEW_RENTAL, /^Bonnet/, 'Add damage shot', 'Take photo', 'Add note'),
    expectedText: 'Listed on the check-out sheet',
    primaryAction: 'Save note',
  },
  {
    name: 'checklist-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) =>
      pressButtons(preview, CURRENT_RENTAL, 'Continue return photos', 'Checklist'),
    expectedText: 'Return checklist',
    primaryAction: 'Finish return',
  },
  {
    name: 'checklist-addendum',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL, 'Add more photos to pickup'),
    expectedText: 'Pickup is locked',
    primaryAction: 'Photograph damage',
  },
];
