import type { Scene } from './scene';
import { chooseOption, pressButtons } from './steps';

export const PURCHASE_SCENES: Scene[] = [
  {
    name: 'purchase-loading',
    conditions: { billing: 'hang' },
    navigate: (preview) => pressButtons(preview, /^Purchase options/),
    expectedText: 'Loading',
    primaryAction: 'Back',
  },
  {
    name: 'purchase-filled',
    isMain: true,
    navigate: (preview) => pressButtons(preview, /^Purchase options/),
    expectedText: '£14.99',
    primaryAction: /^Buy three rentals/,
  },
  {
    name: 'purchase-offline',
    conditions: { isOnline: false, billing: 'unavailable' },
    navigate: (preview) => pressButtons(preview, /^Purchase options/),
    expectedText: 'Try the store again',
    primaryAction: 'Try the store again',
  },
  {
    name: 'purchase-error',
    conditions: { billing: 'failed' },
    navigate: (preview) => pressButtons(preview, /^Purchase options/, /^Buy three rentals/),
    expectedText: 'The store couldn’t complete the purchase',
    primaryAction: /^Buy three rentals/,
  },
  {
    name: 'purchase-pending',
    conditions: { billing: 'pending' },
    navigate: (preview) => pressButtons(preview, /^Purchase options/, /^Buy three rentals/),
    expectedText: 'awaiting approval',
    primaryAction: /^Buy three rentals/,
  },
  {
    name: 'purchase-lifetime',
    async navigate(preview) {
      await pressButtons(preview, /^Purchase options/);
      await chooseOption(preview, /^Lifetime/);
      await pressButtons(preview, /^Buy lifetime/);
    },
    expectedText: 'You have lifetime access',
    primaryAction: 'Done',
  },
  {
    name: 'unlock-filled',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, /^Purchase options/, /^Buy three rentals/),
    expectedText: 'Which rental do you want to unlock?',
    primaryAction: 'Unlock',
  },
  {
    name: 'unlock-longest-text',
    samples: 'longestText',
    navigate: (preview) => pressButtons(preview, /^Purchase options/, /^Buy three rentals/),
    expectedText: 'Which rental do you want to unlock?',
    primaryAction: 'Unlock',
  },
];
