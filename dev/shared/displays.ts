import type { DisplayGeometry } from '../../src/platform/views';

export interface Display extends Omit<DisplayGeometry, 'fontScale'> {
  label: string;
  width: number;
  height: number;
  cornerRadius: number;
}

export const DISPLAYS = {
  phone: {
    label: 'Phone',
    width: 390,
    height: 844,
    cornerRadius: 46,
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
    fold: null,
  },
  smallPhone: {
    label: 'Small phone',
    width: 320,
    height: 568,
    cornerRadius: 12,
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
    fold: null,
  },
  landscape: {
    label: 'Landscape',
    width: 844,
    height: 390,
    cornerRadius: 46,
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
    fold: null,
  },
  tablet: {
    label: 'Tablet',
    width: 1180,
    height: 820,
    cornerRadius: 20,
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
    fold: null,
  },
  unfolded: {
    label: 'Unfolded',
    width: 700,
    height: 840,
    cornerRadius: 20,
    insets: { top: 28, right: 0, bottom: 20, left: 0 },
    fold: null,
  },
  fold: {
    label: 'Fold',
    width: 700,
    height: 840,
    cornerRadius: 20,
    insets: { top: 28, right: 0, bottom: 20, left: 0 },
    fold: { posture: 'book', start: 342, size: 16 },
  },
  tabletop: {
    label: 'Tabletop',
    width: 840,
    height: 700,
    cornerRadius: 20,
    insets: { top: 28, right: 0, bottom: 20, left: 0 },
    fold: { posture: 'tabletop', start: 342, size: 16 },
  },
} satisfies Record<string, Display>;

export type DisplayName = keyof typeof DISPLAYS;

export const DISPLAY_NAMES = Object.keys(DISPLAYS) as DisplayName[];
