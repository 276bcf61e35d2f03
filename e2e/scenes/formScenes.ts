import type { Scene } from './scene';
import {
  CURRENT_RENTAL,
  fillField,
  MIXED_SCRIPT_RENTAL,
  NEW_RENTAL,
  pressButtons,
  RETURNED_RENTAL,
  UNBROKEN_TEXT_RENTAL,
} from './steps';

export const FORM_SCENES: Scene[] = [
  {
    name: 'form-empty',
    navigate: (preview) => pressButtons(preview, 'New rental'),
    expectedText: 'The booking',
    primaryAction: 'Save rental',
  },
  {
    name: 'form-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL, 'More options', 'Edit rental'),
    expectedText: 'The booking',
    primaryAction: 'Save rental',
  },
  {
    name: 'form-invalid',
    async navigate(preview) {
      await pressButtons(preview, 'New rental');
      await fillField(preview, 'Number plate', 'A plate that is far too long');
      await pressButtons(preview, 'Save rental');
    },
    expectedText: /15 characters/,
    primaryAction: 'Save rental',
  },
  {
    name: 'form-error',
    async navigate(preview) {
      await pressButtons(preview, 'New rental');
      await fillField(preview, 'Vehicle', 'White hatchback');
      await preview.setConditions({ database: 'failing' });
      await pressButtons(preview, 'Save rental');
    },
    expectedText: 'Something went wrong',
    primaryAction: 'Save rental',
  },
  {
    name: 'form-longest-text',
    samples: 'longestText',
    navigate: (preview) =>
      pressButtons(preview, MIXED_SCRIPT_RENTAL, 'More options', 'Edit rental'),
    expectedText: 'The booking',
    primaryAction: 'Save rental',
  },
  {
    name: 'date-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) =>
      pressButtons(preview, CURRENT_RENTAL, 'More options', 'Edit rental', /^Planned return/),
    expectedText: 'Remove date',
    primaryAction: 'Set date',
  },
  {
    name: 'discard-filled',
    async navigate(preview) {
      await pressButtons(preview, 'New rental');
      await fillField(preview, 'Vehicle', 'White hatchback');
      await pressButtons(preview, 'Back');
    },
    expectedText: 'Discard your changes?',
    primaryAction: 'Keep editing',
  },
  {
    name: 'readings-empty',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, NEW_RENTAL, /^Pickup details/),
    expectedText: 'Readings (optional)',
    primaryAction: 'Save details',
  },
  {
    name: 'readings-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, RETURNED_RENTAL, /^Return details/),
    expectedText: 'How you returned the car',
    primaryAction: 'Save details',
  },
  {
    name: 'readings-invalid',
    samples: 'standard',
    async navigate(preview) {
      await pressButtons(preview, NEW_RENTAL, /^Pickup details/);
      await fillField(preview, 'Odometer', 'lots');
      await pressButtons(preview, 'Save details');
    },
    expectedText: /whole number/,
    primaryAction: 'Save details',
  },
  {
    name: 'readings-warning',
    samples: 'standard',
    async navigate(preview) {
      await pressButtons(preview, CURRENT_RENTAL, /^Return details/);
      await fillField(preview, 'Odometer', '1820');
      await pressButtons(preview, 'Save details');
    },
    expectedText: 'Check the odometer',
    primaryAction: 'Correct it',
  },
  {
    name: 'readings-longest-text',
    samples: 'longestText',
    navigate: (preview) => pressButtons(preview, UNBROKEN_TEXT_RENTAL, /^Return details/),
    expectedText: 'Readings (optional)',
    primaryAction: 'Save details',
  },
];
