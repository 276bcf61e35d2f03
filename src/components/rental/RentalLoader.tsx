import type { ReactNode } from 'react';

import type { RentalRecord } from '../../domain/types';
import { useGetRentalRecordQuery } from '../../redux/endpoints/rentals';
import { Header, Screen } from '../layout';
import { QueryState } from '../ui';

interface RentalLoaderProps {
  rentalId: string;
  /** The header's title while the rental is loading or has failed to load. */
  title: string;
  children(record: RentalRecord): ReactNode;
}

/** Gives a screen its rental, and stands in for the screen until that has loaded. */
export function RentalLoader({ rentalId, title, children }: RentalLoaderProps) {
  const query = useGetRentalRecordQuery(rentalId);
  // A failed reload keeps the screen, which may hold text that is not saved yet.
  const error = query.currentData ? undefined : query.error;
  return (
    <QueryState
      query={{ ...query, data: query.currentData, error }}
      renderFrame={(content) => <Screen header={<Header title={title} />}>{content}</Screen>}
    >
      {children}
    </QueryState>
  );
}
