import { useState } from 'react';

/** An index that stays inside a list of `itemCount` items, also when the list shrinks. */
export function useListIndex(itemCount: number, getInitialIndex: () => number) {
  const [requestedIndex, setIndex] = useState(getInitialIndex);
  const clampIndex = (value: number) => Math.max(0, Math.min(value, itemCount - 1));
  const index = clampIndex(requestedIndex);

  return { index, setIndex, moveBy: (step: number) => setIndex(clampIndex(index + step)) };
}
