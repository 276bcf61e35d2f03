import { type DisplayName, DISPLAYS } from '../dev/shared/displays';
import { measureLayout } from './checks/measureLayout';
import { findText } from './scenes/scene';
import { CURRENT_RENTAL, fillField, NEW_RENTAL, pressButtons } from './scenes/steps';
import { expect, test } from './support/fixtures';
import type { Preview } from './support/Preview';

const DISPLAY_SEQUENCE: DisplayName[] = [
  'landscape',
  'fold',
  'tabletop',
  'unfolded',
  'smallPhone',
  'tablet',
];

/** Rotates, folds and resizes the device, and lets each layout render. */
async function cycleDisplays(preview: Preview) {
  for (const display of DISPLAY_SEQUENCE) {
    await preview.setDisplay(display);
    await measureLayout(preview.page);
  }
}

test.describe('folding, rotating and resizing', () => {
  test.beforeEach(({ preview }) => preview.open({ samples: 'standard' }));

  test('keeps the text typed in both panes of a form', async ({ page, preview }) => {
    await pressButtons(preview, 'New rental');
    await fillField(preview, 'Vehicle', 'White hatchback');
    await fillField(preview, 'Rental company', 'Tejo Rent');

    await cycleDisplays(preview);

    await expect(page.getByRole('textbox', { name: 'Vehicle' })).toHaveValue('White hatchback');
    await expect(page.getByRole('textbox', { name: 'Rental company' })).toHaveValue('Tejo Rent');
  });

  test('keeps an open sheet and its text', async ({ page, preview }) => {
    await pressButtons(preview, CURRENT_RENTAL, /^Front left door · Marked/, 'Edit note');
    await fillField(preview, 'Note', 'Down to the primer');

    await cycleDisplays(preview);

    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Down to the primer');
  });

  test('keeps an edited claim message', async ({ page, preview }) => {
    await pressButtons(preview, CURRENT_RENTAL, /^Answer a claim/);
    await page.getByText('Which part is the claim about?').waitFor();
    await pressButtons(preview, /^Front left door/);
    await fillField(preview, 'Message', 'See the attached photos.');

    await cycleDisplays(preview);

    await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(
      'See the attached photos.',
    );
  });

  test('keeps the current shot', async ({ page, preview }) => {
    await pressButtons(preview, NEW_RENTAL, 'Start pickup photos', /^Odometer/);

    await cycleDisplays(preview);

    await expect(page.getByRole('heading', { name: 'Odometer' }).first()).toBeVisible();
    await expect(page.getByRole('button', { name: /^Odometer.*Current$/ })).toBeVisible();
  });

  test('keeps the current pair', async ({ page, preview }) => {
    await pressButtons(preview, CURRENT_RENTAL, 'Compare', 'Next pair', 'Next pair');

    await cycleDisplays(preview);

    await expect(findText(page, /· 3 of \d+/)).toBeVisible();
  });
});

for (const display of ['tablet', 'unfolded'] as const) {
  test(`a rental has three panes side by side on the ${display} display`, async ({
    page,
    preview,
  }) => {
    await preview.open({ samples: 'standard', display });
    await pressButtons(preview, CURRENT_RENTAL);
    await page.getByRole('heading', { name: 'Inspections' }).waitFor();

    const titles = (await measureLayout(page)).filter(
      ({ kind, label }) =>
        kind === 'text' && ['Inspections', 'Damage map', 'Export'].includes(label),
    );

    expect(new Set(titles.map(({ box }) => box.left)).size).toBe(3);
    expect(new Set(titles.map(({ box }) => box.top)).size).toBe(1);
  });
}

test('in tabletop posture the camera frame is above the hinge and the shutter below', async ({
  page,
  preview,
}) => {
  const { start, size } = DISPLAYS.tabletop.fold;
  await preview.open({ samples: 'standard', display: 'tabletop' });
  await pressButtons(preview, NEW_RENTAL, 'Start pickup photos');
  await page.locator('img.camera-frame').waitFor();

  const frameBottom = await page
    .getByTestId('camera-frame')
    .evaluate((view) => view.getBoundingClientRect().bottom);
  const shutter = await page.getByRole('button', { name: 'Take photo' }).boundingBox();

  expect(frameBottom).toBeLessThanOrEqual(start);
  expect(shutter?.y).toBeGreaterThanOrEqual(start + size);
});
