import type { Page } from '@playwright/test';

import { findText } from './scenes/scene';
import { CURRENT_RENTAL, fillField, pressButtons } from './scenes/steps';
import { expect, test } from './support/fixtures';

/** react-native-web delivers Escape to the top modal as Android delivers its back button. */
async function pressBackOnSheet(page: Page, title: string | RegExp) {
  await page.getByRole('dialog', { name: title }).waitFor();
  await page.keyboard.press('Escape');
}

test.describe('the back button', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.open({ samples: 'standard' });
    await pressButtons(preview, CURRENT_RENTAL);
  });

  test('closes a sheet and stays on its screen', async ({ page, preview }) => {
    await pressButtons(preview, 'Finish return');

    await pressBackOnSheet(page, 'Finish return?');

    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByRole('heading', { name: 'VW Golf' })).toBeVisible();
  });

  test.describe('on an edited note', () => {
    test.beforeEach(async ({ preview }) => {
      await pressButtons(preview, /^Front left door · Marked/, 'Edit note');
      await fillField(preview, 'Note', 'Down to the primer');
    });

    test('asks before it discards the text', async ({ page }) => {
      await pressBackOnSheet(page, /Front left door/);

      await expect(findText(page, 'Discard your changes?')).toBeVisible();
    });

    test('returns from that question to the note', async ({ page }) => {
      await pressBackOnSheet(page, /Front left door/);

      await pressBackOnSheet(page, 'Discard your changes?');

      await expect(page.getByText('Discard your changes?')).toHaveCount(0);
      await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Down to the primer');
    });
  });
});
