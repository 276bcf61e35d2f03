import { expect, test } from '@playwright/test';

import { DISPLAYS } from '../dev/shared/displays';
import { findAxeViolations } from './checks/findAxeViolations';
import { findTextFaults } from './checks/findTextFaults';
import { findObstructedItems, findSmallTargets } from './checks/layoutChecks';
import { measureLayout } from './checks/measureLayout';
import { SCENES } from './scenes';
import { findButton, openScene } from './scenes/scene';
import {
  applyVariant,
  DARK_VARIANT,
  PORTRAIT_VARIANTS,
  SMALL_VARIANT,
  TWO_PANE_VARIANTS,
  type Variant,
} from './scenes/variants';
import { Preview } from './support/Preview';

const ALL_VARIANTS = [...PORTRAIT_VARIANTS, ...TWO_PANE_VARIANTS];

/** The displays with the least room, which are enough for the other states of a screen. */
const TIGHT_VARIANTS = ALL_VARIANTS.filter(({ name }) =>
  ['small', 'landscape', 'fold', 'tabletop'].includes(name),
);

for (const scene of SCENES) {
  test.describe(scene.name, () => {
    // Reaching a scene takes longer than checking it, so its tests share one page, in order.
    test.describe.configure({ mode: 'default' });
    let preview: Preview;

    const variants = scene.isMain ? ALL_VARIANTS : TIGHT_VARIANTS;
    const largeTextVariants = scene.isMain ? ALL_VARIANTS : [SMALL_VARIANT];

    async function measureVariant(variant: Omit<Variant, 'name'>) {
      await applyVariant(preview, variant);
      return measureLayout(preview.page);
    }

    test.beforeAll(async ({ browser }) => {
      preview = await Preview.attach(await (await browser.newContext()).newPage());
      await openScene(preview, scene);
    });

    test.afterEach(() => expect(preview.problems).toEqual([]));

    test.afterAll(() => preview.page.context().close());

    test('has no serious accessibility violation', async () => {
      await measureVariant({ display: 'phone' });

      expect(await findAxeViolations(preview.page)).toEqual([]);
    });

    test('has enough contrast in the dark theme', async () => {
      await measureVariant(DARK_VARIANT);

      expect(await findAxeViolations(preview.page, ['color-contrast'])).toEqual([]);
    });

    test('fits every display', async () => {
      for (const variant of variants) {
        const items = await measureVariant(variant);

        expect
          .soft(findObstructedItems(items, DISPLAYS[variant.display]), variant.name)
          .toEqual([]);
        expect.soft(findSmallTargets(items), variant.name).toEqual([]);
        expect.soft(await findTextFaults(preview.page), variant.name).toEqual([]);
      }
    });

    test('stays usable at 200% text size', async () => {
      for (const variant of largeTextVariants) {
        const items = await measureVariant({ ...variant, fontScale: 2 });

        expect
          .soft(findObstructedItems(items, DISPLAYS[variant.display]), variant.name)
          .toEqual([]);
        expect.soft(await findTextFaults(preview.page), variant.name).toEqual([]);
        // A trial click scrolls to the button and fails if anything covers it.
        await findButton(preview.page, scene.primaryAction).click({ trial: true });
      }
    });
  });
}
