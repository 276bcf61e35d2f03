import type { Page } from '@playwright/test';

/** Runs in the page, on the top sheet or else on the screen. */
function listTextFaults(): string[] {
  /** A glyph's box can exceed its line by this much, in dp. */
  const tolerance = 3;
  /** Fingerprints, host names and package names have to break somewhere. */
  const ordinaryWordPattern = /(?<=^|[\s“(])[A-Za-z][a-z]{1,12}(?=[.,:?”)]?(\s|$))/g;
  const root = [...document.querySelectorAll('#root, [aria-modal="true"]')].at(-1);

  /** Compares the text with each ancestor that bounds it, up to one that scrolls on that axis. */
  function isCutOff(element: Element, text: DOMRect, axis: 'x' | 'y'): boolean {
    const [start, end] = axis === 'x' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
    for (let parent: Element | null = element; parent; parent = parent.parentElement) {
      const overflow = getComputedStyle(parent).getPropertyValue(`overflow-${axis}`);
      const box = parent.getBoundingClientRect();
      if (overflow === 'auto') {
        return box[end] - box[start] < parseFloat(getComputedStyle(element).fontSize);
      }
      const isBound = overflow !== 'visible' || parent.matches('button, [role="radio"]');
      if (isBound && (text[start] < box[start] - tolerance || text[end] > box[end] + tolerance)) {
        return true;
      }
    }
    return false;
  }

  function findSplitWords(node: Text): string[] {
    const range = new Range();
    return [...node.data.matchAll(ordinaryWordPattern)]
      .filter(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      })
      .map(([word]) => `"${word}" is split across lines`);
  }

  function findFaults(element: Element, node: Text): string[] {
    const range = new Range();
    range.selectNode(node);
    // Text that is limited to a number of lines ends in an ellipsis by design.
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    const hasEllipsis = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
    const box = (hasEllipsis ? element : range).getBoundingClientRect();
    const cutOffFaults = (['x', 'y'] as const)
      .filter((axis) => isCutOff(element, box, axis))
      .map((axis) => `"${node.data.slice(0, 40)}" is cut off on the ${axis} axis`);
    return [...cutOffFaults, ...findSplitWords(node)];
  }

  return [...(root?.querySelectorAll('[dir="auto"]:not(input, textarea)') ?? [])]
    .filter((element) => element.checkVisibility())
    .flatMap((element) =>
      [...element.childNodes].flatMap((node) =>
        node instanceof Text ? findFaults(element, node) : [],
      ),
    );
}

/** Text that overflows its control or the window, is clipped, or breaks inside a word. */
export function findTextFaults(page: Page): Promise<string[]> {
  return page.evaluate(listTextFaults);
}
