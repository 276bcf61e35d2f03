import { isDeepStrictEqual } from 'node:util';
import type { Page } from '@playwright/test';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface LayoutItem {
  kind: 'text' | 'image' | 'control' | 'scrollArea';
  label: string;
  box: Box;
  /** The part of `box` that its ancestors do not clip. It is empty if scrolled out of view. */
  visibleBox: Box;
  isDiagramZone: boolean;
}

const SETTLE_INTERVAL_MS = 80;
const MAX_SAMPLE_COUNT = 50;

/** Runs in the page. It lists what the top sheet holds, or else what the screen holds. */
function listItems(): LayoutItem[] {
  const root = [...document.querySelectorAll('#root, [aria-modal="true"]')].at(-1);
  const controlSelector =
    'button, input, textarea, [role="button"], [role="radio"], [role="switch"], [role="slider"]';

  function getKind(element: Element): LayoutItem['kind'] | null {
    const { overflowX, overflowY } = getComputedStyle(element);
    if (element.matches(controlSelector)) {
      return 'control';
    }
    if (element.matches('img, svg')) {
      return 'image';
    }
    if ([...element.childNodes].some((node) => node instanceof Text && node.data.trim())) {
      return 'text';
    }
    return [overflowX, overflowY].includes('auto') ? 'scrollArea' : null;
  }

  function getBox(element: Element): Box {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    return { left, top, right, bottom };
  }

  function getVisibleBox(element: Element): Box {
    const box = getBox(element);
    for (
      let parent = element.parentElement;
      parent && parent !== root;
      parent = parent.parentElement
    ) {
      if (getComputedStyle(parent).overflow !== 'visible') {
        const clip = getBox(parent);
        box.left = Math.max(box.left, clip.left);
        box.top = Math.max(box.top, clip.top);
        box.right = Math.min(box.right, clip.right);
        box.bottom = Math.min(box.bottom, clip.bottom);
      }
    }
    return box;
  }

  return [...(root?.querySelectorAll('*') ?? [])].flatMap((element) => {
    // The calendar stands in for the system's date picker, and a spinner's box never settles.
    const isAppElement =
      element.checkVisibility() && !element.closest('.calendar, [role="progressbar"] svg');
    const kind = isAppElement ? getKind(element) : null;
    if (kind === null) {
      return [];
    }
    const label = element.ariaLabel ?? element.getAttribute('alt') ?? element.textContent;
    return {
      kind,
      label: label.slice(0, 40),
      box: getBox(element),
      visibleBox: getVisibleBox(element),
      isDiagramZone: element.matches('[data-testid="diagram-zone"]'),
    };
  });
}

/** Measures the top sheet, or else the screen, once its layout has stopped changing. */
export async function measureLayout(page: Page): Promise<LayoutItem[]> {
  let previousItems: LayoutItem[] = [];
  for (let sampleCount = 0; sampleCount < MAX_SAMPLE_COUNT; sampleCount += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const items = await page.evaluate(listItems);
    if (items.length > 0 && isDeepStrictEqual(items, previousItems)) {
      return items;
    }
    previousItems = items;
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
  }
  throw new Error(`The layout was empty or still changing after ${MAX_SAMPLE_COUNT} samples`);
}
