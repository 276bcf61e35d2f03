export * from './CompactContext';
export * from './Header';
export * from './Pane';
export * from './Screen';
export * from './useDiscardGuard';
export * from './useDisplayLayout';
export * from './useMeasuredSize';
