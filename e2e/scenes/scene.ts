import { expect, type Locator, type Page } from '@playwright/test';

import type { OpenOptions, Preview } from '../support/Preview';

/** Covers the slowest step, an export, on a busy machine. */
const SCENE_TIMEOUT_MS = 90_000;

/** One screen or sheet in one state. */
export interface Scene extends Pick<OpenOptions, 'samples' | 'conditions'> {
  /** `<screen>-<state>`, which starts the file name of each screenshot. */
  name: string;
  /** A main scene is captured and checked on every display. */
  isMain?: boolean;
  /** The steps from Home, on a phone in portrait. */
  navigate?(preview: Preview): Promise<unknown>;
  /** A text or an accessibility label that is visible only once the scene has been reached. */
  expectedText: string | RegExp;
  /** Screenshots scroll to `expectedText`, which a small display would hide. */
  isScrolledToText?: boolean;
  /** The label of the button that must stay reachable. */
  primaryAction: string | RegExp;
}

/** Earlier screens stay in the DOM, hidden, and the top sheet is the last in document order. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).or(page.getByLabel(text)).filter({ visible: true }).last();
}

export function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(findText(page, text)).toBeVisible({ timeout: SCENE_TIMEOUT_MS });
}

export async function openScene(preview: Preview, scene: Scene): Promise<void> {
  await preview.open({ samples: scene.samples, conditions: scene.conditions });
  try {
    await scene.navigate?.(preview);
    await waitForText(preview.page, scene.expectedText);
  } catch (error) {
    // A render error in the console often explains why a step timed out.
    throw new Error([String(error), ...preview.problems].join('\n'), { cause: error });
  }
}
