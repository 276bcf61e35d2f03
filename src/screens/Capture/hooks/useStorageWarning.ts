import { useEffect, useState } from 'react';

import { useGetStorageStatusQuery } from '../../../redux/endpoints/settings';

/** Measures free space before the first photo and after each one. */
export function useStorageWarning(photoCount: number) {
  const { data: status, refetch } = useGetStorageStatusQuery();
  const [isDismissed, setIsDismissed] = useState(false);
  useEffect(() => {
    void refetch();
  }, [refetch, photoCount]);

  return {
    /** Null while there is nothing to warn about. */
    freeByteCount: status?.isLow && !isDismissed ? status.freeByteCount : null,
    dismissWarning: () => setIsDismissed(true),
  };
}
