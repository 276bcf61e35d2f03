export type { ColorName, ThemeColors } from './colors';
export * from './metrics';
export * from './theme';
export * from './typography';
