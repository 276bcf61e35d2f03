import { DISPLAYS } from '../dev/shared/displays';
import { findAxeViolations } from './checks/findAxeViolations';
import { findTextFaults } from './checks/findTextFaults';
import { findObstructedItems, findSmallTargets } from './checks/layoutChecks';
import { measureLayout } from './checks/measureLayout';
import { pressButtons } from './scenes/steps';
import { expect, test } from './support/fixtures';

// These tests show that each check of scenes.spec.ts can fail.

test('a dialog that was not told of the hinge is reported', async ({ page, preview }) => {
  await preview.open({ display: 'unfolded' });
  await pressButtons(preview, 'Settings', /^Export a rental/);
  await page.getByText('No rentals yet').waitFor();

  const faults = findObstructedItems(await measureLayout(page), DISPLAYS.fold);

  expect(faults).toContain('The text "No rentals yet" is under the hinge');
});

test.describe('on a faulty page', () => {
  const wrapInRoot = (html: string) => `<div id="root">${html}</div>`;

  test('a photo under the status bar is reported', async ({ page }) => {
    await page.setContent(
      wrapInRoot('<img alt="Car" style="display: block; width: 90px; height: 90px">'),
    );

    const faults = findObstructedItems(await measureLayout(page), DISPLAYS.phone);

    expect(faults).toEqual(['The image "Car" is under the top inset']);
  });

  test('a control beside the notch is reported', async ({ page }) => {
    await page.setContent(wrapInRoot('<button>Back</button>'));

    const faults = findObstructedItems(await measureLayout(page), DISPLAYS.landscape);

    expect(faults).toEqual(['The control "Back" is under the left inset']);
  });

  test('the clipped part of a control is not reported', async ({ page }) => {
    await page.setContent(
      wrapInRoot(
        '<div style="margin-top: 100px; height: 60px; overflow: hidden"><button style="height: 400px">Save</button></div>',
      ),
    );

    expect(findObstructedItems(await measureLayout(page), DISPLAYS.tabletop)).toEqual([]);
  });

  test('a small touch target is reported', async ({ page }) => {
    await page.setContent(wrapInRoot('<button style="width: 48px; height: 44px">Go</button>'));

    expect(findSmallTargets(await measureLayout(page))).toEqual(['"Go" is 48×44 dp']);
  });

  test('clipped text is reported', async ({ page }) => {
    await page.setContent(
      wrapInRoot('<div dir="auto" style="width: 20px; overflow: hidden">Timeline</div>'),
    );

    expect(await findTextFaults(page)).toEqual(['"Timeline" is cut off on the x axis']);
  });

  test('a word that is split across lines is reported', async ({ page }) => {
    await page.setContent(
      wrapInRoot('<div dir="auto" style="width: 40px; overflow-wrap: anywhere">Timeline</div>'),
    );

    expect(await findTextFaults(page)).toEqual(['"Timeline" is split across lines']);
  });

  test('faint text is reported', async ({ page }) => {
    await page.setContent(wrapInRoot('<p style="color: #bbb">Timeline</p>'));

    expect(await findAxeViolations(page, ['color-contrast'])).toHaveLength(1);
  });
});
