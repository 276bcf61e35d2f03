import { findText } from './scenes/scene';
import { CURRENT_RENTAL, pressButtons } from './scenes/steps';
import { expect, test } from './support/fixtures';

// The samples' dates move with today's date, so each format is a pattern.
const LOCALES = [
  { locale: 'en-GB', odometer: '18,204 km', dateTime: /^\d+ \w+ \d{4}, 10:\d\d:\d\d / },
  { locale: 'en-US', odometer: '18,204 km', dateTime: /^\w+ \d+, \d{4}, 10:\d\d:\d\d\sAM / },
  { locale: 'de-DE', odometer: '18.204 km', dateTime: /^\d\d\.\d\d\.\d{4}, 10:\d\d:\d\d / },
];

for (const { locale, odometer, dateTime } of LOCALES) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });

    test.beforeEach(async ({ preview }) => {
      await preview.open({ samples: 'standard' });
      await pressButtons(preview, CURRENT_RENTAL);
    });

    test('numbers follow the locale', async ({ page }) => {
      await expect(findText(page, odometer)).toBeVisible();
    });

    test('dates and times follow the locale', async ({ page, preview }) => {
      await pressButtons(preview, /^Front left door · Marked/);

      await expect(findText(page, dateTime)).toBeVisible();
    });
  });
}
