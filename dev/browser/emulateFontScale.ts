import type { Unsubscribe } from '../../src/platform/device';

/** The elements that react-native-web renders for `Text`, nested `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

/** preview.css gives an element with this attribute the sizes in its `--scaled-*` properties. */
const SCALED_ATTRIBUTE = 'data-scaled-text';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** react-native-web keeps the scaling props out of the DOM, so they are read from React's tree. */
function getMaxScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function removeScaling(): void {
  for (const element of document.querySelectorAll(`[${SCALED_ATTRIBUTE}]`)) {
    element.removeAttribute(SCALED_ATTRIBUTE);
  }
}

function applyScaling(fontScale: number): void {
  removeScaling();
  // All reads precede all writes, because nested text inherits its size.
  const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxScale(element));
    const scaleLength = (value: string) =>
      value === 'normal' ? value : `calc(${value} * ${scale})`;
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

/** Scales text as a phone's text size setting does. react-native-web has no such setting. */
export function emulateFontScale(fontScale: number): Unsubscribe {
  const observer = new MutationObserver(() => applyScaling(fontScale));
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
  applyScaling(fontScale);
  return () => {
    observer.disconnect();
    removeScaling();
  };
}
