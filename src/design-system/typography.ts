import { Platform, type TextStyle } from 'react-native';

const MONOSPACE_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const textVariants = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  monospace: { fontSize: 12, lineHeight: 18, fontFamily: MONOSPACE_FAMILY },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
