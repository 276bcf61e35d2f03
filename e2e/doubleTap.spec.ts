import { expect, test } from './support/fixtures';

test('a double tap on Finish opens the sheet and presses nothing in it', async ({
  page,
  preview,
}) => {
  await preview.open({ samples: 'standard' });
  await page.getByRole('button', { name: /VW Golf/ }).click();
  const finishButton = page.getByRole('button', { name: 'Finish return' });
  await finishButton.scrollIntoViewIfNeeded();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await finishButton.dblclick();

  await page.clock.resume();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(finishButton).toBeVisible();
});
