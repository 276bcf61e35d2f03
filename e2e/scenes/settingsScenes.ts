import { type Scene, waitForText } from './scene';
import { CURRENT_RENTAL, pressButtons } from './steps';

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings-loading',
    async navigate(preview) {
      await waitForText(preview.page, 'Add your first rental');
      await preview.setConditions({ database: 'stalled' });
      await pressButtons(preview, 'Settings');
    },
    expectedText: 'Loading',
    primaryAction: 'Back',
  },
  {
    name: 'settings-error',
    async navigate(preview) {
      await waitForText(preview.page, 'Add your first rental');
      await preview.setConditions({ database: 'failing' });
      await pressButtons(preview, 'Settings');
    },
    expectedText: 'Couldn’t load this',
    primaryAction: 'Try again',
  },
  {
    name: 'settings-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, 'Settings'),
    expectedText: 'Record location',
    primaryAction: /^Export a rental/,
  },
  {
    name: 'rental-choice-empty',
    navigate: (preview) => pressButtons(preview, 'Settings', /^Export a rental/),
    expectedText: 'No rentals yet',
    primaryAction: 'Close',
  },
  {
    name: 'rental-choice-filled',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, 'Settings', /^Export a rental/),
    expectedText: 'Which rental?',
    primaryAction: CURRENT_RENTAL,
  },
  {
    name: 'privacy-filled',
    isMain: true,
    navigate: (preview) => pressButtons(preview, 'Settings', /^Privacy/),
    expectedText: 'What stays on this phone',
    primaryAction: 'Back',
  },
  {
    name: 'licences-filled',
    isMain: true,
    navigate: (preview) => pressButtons(preview, 'Settings', 'Open-source licences'),
    expectedText: /^\d+ libraries/,
    primaryAction: 'Back',
  },
  {
    name: 'licence-filled',
    navigate: (preview) =>
      pressButtons(preview, 'Settings', 'Open-source licences', /^@babel\/runtime/),
    expectedText: 'Permission is hereby granted',
    primaryAction: 'Close',
  },
];
