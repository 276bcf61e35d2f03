import type { Conditions } from '../../dev/shared/conditions';
import type { Preview } from '../support/Preview';
import { type Scene, waitForText } from './scene';
import { fillField } from './steps';

/** The database has to open, so it changes only once Home is waiting for its list. */
async function interruptLoading(preview: Preview, database: Conditions['database']) {
  await waitForText(preview.page, 'Loading');
  await preview.setConditions({ database });
}

export const HOME_SCENES: Scene[] = [
  {
    name: 'home-empty',
    isMain: true,
    expectedText: 'Add your first rental',
    primaryAction: 'New rental',
  },
  {
    name: 'home-loading',
    conditions: { database: 'slow' },
    navigate: (preview) => interruptLoading(preview, 'stalled'),
    expectedText: 'Loading',
    primaryAction: 'New rental',
  },
  {
    name: 'home-error',
    conditions: { database: 'slow' },
    navigate: (preview) => interruptLoading(preview, 'failing'),
    expectedText: 'Couldn’t load this',
    primaryAction: 'Try again',
  },
  {
    name: 'home-filled',
    isMain: true,
    samples: 'standard',
    expectedText: 'Fiat 500',
    primaryAction: 'New rental',
  },
  {
    name: 'home-many',
    isMain: true,
    samples: 'manyRentals',
    expectedText: 'Search rentals',
    primaryAction: 'New rental',
  },
  {
    name: 'home-no-match',
    samples: 'manyRentals',
    navigate: (preview) => fillField(preview, 'Search rentals', 'Tractor'),
    expectedText: 'No rentals match',
    primaryAction: 'Clear search',
  },
  {
    name: 'home-longest-text',
    samples: 'longestText',
    expectedText: /^Škoda/,
    primaryAction: 'New rental',
  },
  {
    name: 'recovery-error',
    isMain: true,
    conditions: { database: 'failing' },
    expectedText: 'Scuffproof couldn’t start',
    primaryAction: 'Try again',
  },
];
