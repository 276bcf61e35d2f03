import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

test.describe('the app alone', () => {
  test('keeps its data across a reload', async ({ page, preview }) => {
    await preview.open({ samples: 'standard' });

    await preview.relaunch();

    await expect(page.getByText('VW Golf')).toBeVisible();
  });

  test('has no frame in a phone-sized window', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });

    await page.goto('/');

    await expect(page.getByText('Add your first rental')).toBeVisible();
  });

  test('doubles the text size at 200%', async ({ page, preview }) => {
    await preview.open({ conditions: { fontScale: 2 } });

    await expect(page.getByText('One lap now saves an argument later.')).toHaveCSS(
      'font-size',
      '32px',
    );
  });
});

test.describe('the desktop shell', () => {
  // An emulated colour scheme would override the one that the shell gives its iframe.
  test.use({ viewport: { width: 1440, height: 920 }, colorScheme: null });

  const getApp = (page: Page) => page.frameLocator('iframe');

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await expect(getApp(page).getByText('Add your first rental')).toBeVisible();
  });

  test('loads the sample rentals', async ({ page }) => {
    await page.getByRole('button', { name: 'Load sample rentals' }).click();

    await expect(getApp(page).getByText('VW Golf')).toBeVisible({ timeout: 90_000 });
  });

  test('resets the device', async ({ page }) => {
    await page.getByRole('button', { name: 'Load sample rentals' }).click();
    await getApp(page).getByText('VW Golf').waitFor({ timeout: 90_000 });

    await page.getByRole('button', { name: 'Reset everything' }).click();

    await expect(getApp(page).getByText('Add your first rental')).toBeVisible();
  });

  test('changes the display without restarting the app', async ({ page }) => {
    await getApp(page).getByRole('button', { name: 'Settings' }).click();

    await page.getByRole('button', { name: 'Tablet', exact: true }).click();

    await expect(getApp(page).locator('body')).toHaveCSS('width', '1180px');
    await expect(getApp(page).getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('passes clicks to an app that is scaled down to fit', async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 720 });

    await getApp(page).getByRole('button', { name: 'New rental' }).click();

    await expect(getApp(page).getByLabel('Vehicle')).toBeVisible();
  });

  test('switches the app to the dark theme', async ({ page }) => {
    await page.getByRole('button', { name: 'Dark' }).click();

    await expect(getApp(page).getByText('Add your first rental')).toHaveCSS(
      'color',
      'rgb(242, 244, 245)',
    );
  });
});
