import { expect, test as base } from '@playwright/test';

import { Preview } from './Preview';

/** Every test fails on a console error or warning, an uncaught exception or an external request. */
export const test = base.extend<{ preview: Preview }>({
  preview: [
    async ({ page }, runTest) => {
      const preview = await Preview.attach(page);
      await runTest(preview);
      expect(preview.problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
