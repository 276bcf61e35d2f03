import { chromium } from '@playwright/test';

import { getLaunchOptions } from './browser';
import { Preview } from './Preview';

/** For scripts outside the test runner: runs `script` in a new browser and prints any problems. */
export async function withPreview(
  script: (preview: Preview) => Promise<void>,
  { deviceScaleFactor = 1 } = {},
): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    deviceScaleFactor,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
  });
  const preview = await Preview.attach(page);
  try {
    await script(preview);
  } finally {
    preview.problems.forEach((problem) => console.error(problem));
    await browser.close();
  }
}
