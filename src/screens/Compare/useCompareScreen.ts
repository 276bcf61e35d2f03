import { useMemo, useState } from 'react';

import { getComparisons } from '../../domain/comparison';
import type { RentalRecord } from '../../domain/types';

export type CompareMode = 'pair' | 'slider';

export function useCompareScreen(record: RentalRecord) {
  const comparisons = useMemo(() => getComparisons(record), [record]);
  const [requestedIndex, setRequestedIndex] = useState(() =>
    comparisons.findIndex((comparison) => comparison.pickup ?? comparison.return),
  );
  const [mode, setMode] = useState<CompareMode>('pair');
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const clampIndex = (value: number) => Math.max(0, Math.min(value, comparisons.length - 1));
  const index = clampIndex(requestedIndex);
  const hasPhotos = comparisons.some((comparison) => comparison.pickup ?? comparison.return);

  return {
    comparisons,
    index,
    /** Undefined if the rental has no photos to compare. */
    comparison: hasPhotos ? comparisons[index] : undefined,
    moveBy: (step: number) => setRequestedIndex(clampIndex(index + step)),
    selectIndex: (selectedIndex: number) => {
      setRequestedIndex(selectedIndex);
      setIsOverviewOpen(false);
    },
    mode,
    setMode,
    isOverviewOpen,
    setIsOverviewOpen,
  };
}

export type CompareState = ReturnType<typeof useCompareScreen>;
