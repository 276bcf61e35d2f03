import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { pressButton } from './support/pressButton';

/** Where each EXIF orientation stores the corner that is shown at the top left (TIFF 6.0, tag 274). */
const STORED_CORNERS = {
  1: 'northwest',
  2: 'northeast',
  3: 'southeast',
  4: 'southwest',
  5: 'northwest',
  6: 'southwest',
  7: 'southeast',
  8: 'northeast',
};

/** Writes a blue photo whose top left quarter is red once `orientation` is applied. */
function writeOrientedPhoto(path: string, orientation: number) {
  const [width, height] = orientation >= 5 ? [300, 400] : [400, 300];
  const create = { width, height, channels: 3, background: 'blue' } as const;
  const corner = { ...create, width: width / 2, height: height / 2, background: 'red' };
  return sharp({ create })
    .composite([{ input: { create: corner }, gravity: STORED_CORNERS[orientation] }])
    .withMetadata({ orientation })
    .jpeg()
    .toFile(path);
}

/** The colours just above the centre of `image` on its left and right, then just below it. */
async function readQuarterColors(image: Locator) {
  const { data, info } = await sharp(await image.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [0.4, 0.6].flatMap((y) =>
    [0.4, 0.6].map((x) => {
      const offset =
        (Math.round(y * info.height) * info.width + Math.round(x * info.width)) * info.channels;
      return data[offset] > data[offset + 2] ? 'red' : 'blue';
    }),
  );
}

async function dragHorizontally(page: Page, from: { x: number; y: number }, distance: number) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + distance, from.y, { steps: 8 });
  await page.mouse.up();
}

async function getWidth(image: Locator) {
  return Math.round((await image.boundingBox()).width);
}

test('all eight EXIF orientations are upright in the gallery and the viewer', async ({
  page,
  preview,
}, testInfo) => {
  const expectedColors = ['red', 'blue', 'blue', 'blue'];
  await preview.open({ samples: 'standard' });
  await pressButton(page, /^Fiat 500/);
  await pressButton(page, 'Start pickup photos');
  for (let orientation = 1; orientation <= 8; orientation++) {
    const path = testInfo.outputPath(`orientation-${orientation}.jpg`);
    await writeOrientedPhoto(path, orientation);
    await preview.chooseFile(path, () => pressButton(page, /^Import/));
    await page.getByText(`· ${orientation + 1} of 22`).waitFor();
  }
  await pressButton(page, /^Close/);
  await pressButton(page, 'View 8 pickup photos');

  const cells = page.getByRole('button', { name: /· Imported$/ });
  await expect(cells).toHaveCount(8);
  for (const cell of await cells.all()) {
    await expect.poll(() => readQuarterColors(cell.getByRole('img'))).toEqual(expectedColors);
    await cell.click();
    await page.getByRole('button', { name: 'Delete photo' }).waitFor();
    await expect.poll(() => readQuarterColors(page.getByRole('img'))).toEqual(expectedColors);
    await pressButton(page, 'Back');
  }
});

test.describe('gestures', () => {
  test.beforeEach(async ({ page, preview }) => {
    await preview.open({ samples: 'standard' });
    await pressButton(page, /^VW Golf/);
  });

  test('a swipe in the viewer shows the next photo', async ({ page }) => {
    await pressButton(page, /^View \d+ pickup photos/);
    await pressButton(page, 'Front');
    await page.getByRole('button', { name: 'Delete photo' }).waitFor();

    await dragHorizontally(page, { x: 300, y: 300 }, -200);

    await expect(page.getByRole('heading', { name: 'Front left corner' })).toBeVisible();
  });

  test('a double tap on one photo in Compare zooms the other too', async ({ page }) => {
    await pressButton(page, 'Compare');
    const returnPhoto = page.getByRole('img', { name: 'Front · Return' });
    const initialWidth = await getWidth(returnPhoto);

    await page.getByRole('img', { name: 'Front · Pickup' }).dblclick({ force: true, delay: 30 });

    await expect.poll(() => getWidth(returnPhoto)).toBe(3 * initialWidth);
  });

  test('dragging the slider in Compare moves the wipe', async ({ page }) => {
    await pressButton(page, 'Compare');
    await page.getByRole('radio', { name: 'Slider' }).click();
    const slider = page.getByRole('slider');
    await slider.hover();
    const { x, y, width, height } = await slider.boundingBox();

    await dragHorizontally(page, { x: x + width / 2, y: y + height / 2 }, 100);

    expect(Number(await slider.getAttribute('aria-valuenow'))).toBeGreaterThan(65);
  });
});
