import { type Scene, waitForText } from './scene';
import {
  CURRENT_RENTAL,
  MIXED_SCRIPT_RENTAL,
  NEW_RENTAL,
  pressButtons,
  RETURNED_RENTAL,
  UNBROKEN_TEXT_RENTAL,
} from './steps';

export const DETAIL_SCENES: Scene[] = [
  {
    name: 'detail-empty',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, NEW_RENTAL),
    expectedText: 'Seen a scratch or a dent?',
    primaryAction: 'Start pickup photos',
  },
  {
    name: 'detail-loading',
    samples: 'standard',
    async navigate(preview) {
      await waitForText(preview.page, CURRENT_RENTAL);
      await preview.setConditions({ database: 'stalled' });
      await pressButtons(preview, CURRENT_RENTAL);
    },
    expectedText: 'Loading',
    primaryAction: 'Back',
  },
  {
    name: 'detail-error',
    samples: 'standard',
    async navigate(preview) {
      await waitForText(preview.page, CURRENT_RENTAL);
      await preview.setConditions({ database: 'failing' });
      await pressButtons(preview, CURRENT_RENTAL);
    },
    expectedText: 'Couldn’t load this',
    primaryAction: 'Try again',
  },
  {
    name: 'detail-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL),
    expectedText: '14 of 22 shots',
    primaryAction: 'Continue return photos',
  },
  {
    name: 'detail-returned',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, RETURNED_RENTAL),
    expectedText: 'This phone holds the only copy',
    primaryAction: 'Export a backup',
  },
  {
    name: 'detail-offline',
    isScrolledToText: true,
    samples: 'standard',
    conditions: { isOnline: false },
    navigate: (preview) =>
      pressButtons(preview, CURRENT_RENTAL, 'Finish return', 'Request independent timestamp'),
    expectedText: 'Waiting for the timestamp service',
    primaryAction: 'Retry',
  },
  {
    name: 'detail-timestamp-failed',
    isScrolledToText: true,
    samples: 'standard',
    conditions: { authority: 'refuse' },
    navigate: (preview) =>
      pressButtons(preview, CURRENT_RENTAL, 'Finish return', 'Request independent timestamp'),
    expectedText: 'Timestamp failed',
    primaryAction: 'Retry',
  },
  {
    name: 'detail-longest-text',
    samples: 'longestText',
    navigate: (preview) => pressButtons(preview, UNBROKEN_TEXT_RENTAL),
    expectedText: 'Damage map',
    primaryAction: 'Continue return photos',
  },
  {
    name: 'menu-filled',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, CURRENT_RENTAL, 'More options'),
    expectedText: 'This rental',
    primaryAction: 'Edit rental',
  },
  {
    name: 'delete-filled',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, RETURNED_RENTAL, 'More options', 'Delete rental'),
    expectedText: 'Delete this rental?',
    primaryAction: 'Delete for good',
  },
  {
    name: 'delete-longest-text',
    samples: 'longestText',
    navigate: (preview) =>
      pressButtons(preview, UNBROKEN_TEXT_RENTAL, 'More options', 'Delete rental'),
    expectedText: 'Delete this rental?',
    primaryAction: 'Delete for good',
  },
  {
    name: 'return-blocked',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, NEW_RENTAL, /^Return · After pickup/),
    expectedText: 'Finish pickup first',
    primaryAction: 'Take or import a pickup photo',
  },
  {
    name: 'timeline-empty',
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, NEW_RENTAL, 'Timeline'),
    expectedText: 'Nothing has happened yet',
    primaryAction: 'Back',
  },
  {
    name: 'timeline-filled',
    isMain: true,
    samples: 'standard',
    navigate: (preview) => pressButtons(preview, RETURNED_RENTAL, 'Timeline'),
    expectedText: 'Return finished',
    primaryAction: 'Back',
  },
  {
    name: 'timeline-longest-text',
    samples: 'longestText',
    navigate: (preview) => pressButtons(preview, MIXED_SCRIPT_RENTAL, 'Timeline'),
    expectedText: 'Pickup finished',
    primaryAction: 'Back',
  },
];
