import { useMemo, useState } from 'react';

import { useListIndex } from '../../components/useListIndex';
import { getComparisons } from '../../domain/comparison';
import type { RentalRecord } from '../../domain/types';

export type CompareMode = 'pair' | 'slider';

export function useCompareScreen(record: RentalRecord) {
  const comparisons = useMemo(() => getComparisons(record), [record]);
  const { index, setIndex, moveBy } = useListIndex(comparisons.length, () =>
    comparisons.findIndex((comparison) => comparison.pickup ?? comparison.return),
  );
  const [mode, setMode] = useState<CompareMode>('pair');
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);

  const hasPhotos = comparisons.some((comparison) => comparison.pickup ?? comparison.return);

  return {
    comparisons,
    index,
    /** Undefined if the rental has no photos to compare. */
    comparison: hasPhotos ? comparisons[index] : undefined,
    moveBy,
    selectIndex: (selectedIndex: number) => {
      setIndex(selectedIndex);
      setIsOverviewOpen(false);
    },
    mode,
    setMode,
    isOverviewOpen,
    setIsOverviewOpen,
  };
}

export type CompareState = ReturnType<typeof useCompareScreen>;
