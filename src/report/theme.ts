import type { TextStyle } from './text/types';

// All lengths are in points.

const POINTS_PER_MM = 72 / 25.4;

export const PAGE = { width: 595.28, height: 841.89, margin: 15 * POINTS_PER_MM };
const FOOTER_HEIGHT = 20;
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CONTENT_HEIGHT = PAGE.height - 2 * PAGE.margin - FOOTER_HEIGHT;

export const COLUMN_GAP = 16;
export const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;

export const COLORS = {
  navy: '#112552',
  text: '#1A2238',
  secondaryText: '#55596A',
  gold: '#E0A02E',
  border: '#D5D9DF',
  strongBorder: '#8E9AB0',
  softFill: '#F1F4F9',
  warningText: '#6B430F',
  warningFill: '#FBF1DE',
  white: '#FFFFFF',
};

export const TEXT_STYLES = {
  title: { font: 'sansBold', size: 24, lineHeight: 30, color: COLORS.navy },
  longTitle: { font: 'sansBold', size: 16, lineHeight: 21, color: COLORS.navy },
  heading: { font: 'sansBold', size: 14, lineHeight: 19, color: COLORS.navy },
  subheading: { font: 'sansBold', size: 10.5, lineHeight: 15, color: COLORS.navy },
  body: { font: 'sans', size: 9, lineHeight: 13, color: COLORS.text },
  strong: { font: 'sansBold', size: 9, lineHeight: 13, color: COLORS.text },
  secondary: { font: 'sans', size: 9, lineHeight: 13, color: COLORS.secondaryText },
  small: { font: 'sans', size: 7.5, lineHeight: 10.5, color: COLORS.text },
  caption: { font: 'sans', size: 7.5, lineHeight: 10.5, color: COLORS.secondaryText },
  tag: { font: 'sansBold', size: 7.5, lineHeight: 11, color: COLORS.navy },
  code: { font: 'mono', size: 7, lineHeight: 10.5, color: COLORS.secondaryText },
} as const satisfies Record<string, TextStyle>;
