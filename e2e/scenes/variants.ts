import type { DisplayName } from '../../dev/shared/displays';
import type { Preview } from '../support/Preview';

/** A way to show a scene. */
export interface Variant {
  /** Ends the file name of a screenshot. */
  name: string;
  display: DisplayName;
  colorScheme?: 'light' | 'dark';
  fontScale?: number;
}

export const SMALL_VARIANT: Variant = { name: 'small', display: 'smallPhone' };

export const PORTRAIT_VARIANTS: Variant[] = [{ name: 'phone', display: 'phone' }, SMALL_VARIANT];

export const TWO_PANE_VARIANTS: Variant[] = [
  { name: 'landscape', display: 'landscape' },
  { name: 'wide', display: 'tablet' },
  { name: 'unfolded', display: 'unfolded' },
  { name: 'fold', display: 'fold' },
  { name: 'tabletop', display: 'tabletop' },
];

export const DARK_VARIANT: Variant = { name: 'dark', display: 'phone', colorScheme: 'dark' };

export const LARGE_TEXT_VARIANT: Variant = { name: 'large-text', display: 'phone', fontScale: 2 };

export async function applyVariant(preview: Preview, variant: Omit<Variant, 'name'>) {
  await preview.setDisplay(variant.display);
  await preview.setColorScheme(variant.colorScheme ?? 'light');
  await preview.setConditions({ fontScale: variant.fontScale ?? 1 });
}
