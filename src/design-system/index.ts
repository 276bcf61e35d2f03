export type { ColorName } from './colors';
export * from './diagramColors';
export * from './metrics';
export * from './theme';
export * from './timing';
export * from './typography';
