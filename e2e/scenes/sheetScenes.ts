import { type Scene, waitForText } from './scene';
import { chooseOption, CURRENT_RENTAL, NEW_RENTAL, pressButtons } from './steps';

export const SHEET_SCENES: Scene[] = [
  {
    name: 'finish-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL, 'Finish return'),
    expectedText: 'Finish return?',
    primaryAction: 'Request independent timestamp',
  },
  {
    name: 'finish-error',
    samples: 'standard',
    async navigate(preview) {
      await pressButtons(preview, CURRENT_RENTAL, 'Finish return');
      await waitForText(preview.page, 'Finish return?');
      await preview.setConditions({ database: 'failing' });
      await pressButtons(preview, 'Skip');
    },
    expectedText: /Something went wrong/,
    primaryAction: 'Request independent timestamp',
  },
  {
    name: 'zone-picker-diagram',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL, 'Mark damage'),
    expectedText: 'Left and right are as you sit',
    primaryAction: 'Close',
  },
  {
    name: 'zone-picker-list',
    samples: 'standard',
    async navigate(preview) {
      await pressButtons(preview, CURRENT_RENTAL, 'Mark damage');
      await chooseOption(preview, 'List');
    },
    expectedText: 'Where is the damage?',
    primaryAction: /^Front bumper/,
  },
  {
    name: 'zone-empty',
    samples: 'standard',
    async navigate(preview) {
      await pressButtons(preview, CURRENT_RENTAL, 'Mark damage');
      await waitForText(preview.page, 'Where is the damage?');
      await pressButtons(preview, /^Bonnet/);
    },
    expectedText: 'Nothing is marked here',
    primaryAction: 'Add damage shot',
  },
  {
    name: 'zone-filled',
    samples: 'standard',
    async navigate(preview) {
      await pressButtons(preview, CURRENT_RENTAL, 'Mark damage');
      await waitForText(preview.page, 'Where is the damage?');
      await pressButtons(preview, /^Front left door/);
    },
    expectedText: 'Listed on the check-out sheet',
    primaryAction: 'Add damage shot',
  },
  {
    name: 'pickup-message-filled',
    isMain: true,
    samples: 'standard',
    async navigate(preview) {
      await pressButtons(preview, NEW_RENTAL, /^Bonnet/, 'Add damage shot', 'Take photo');
      await waitForText(preview.page, 'Add note');
      await pressButtons(preview, 'Close camera', 'Finish pickup', 'Skip');
    },
    expectedText: 'Tell the company now',
    primaryAction: 'Share message',
  },
];
