import { listRentalSummaries } from '../../database/rentalSummaryQueries';
import type { RentalSummary } from '../../domain/types';
import type { ServiceContext } from '../context';

/** Enough rentals to fill a tablet, which Home shows while the rest load. */
export const FIRST_PAGE_SIZE = 10;

/** Newest first. `limit` lets Home show its first rows before the rest have loaded. */
export function listRentals(
  context: ServiceContext,
  input: { limit?: number } | void,
): Promise<RentalSummary[]> {
  return context.database.read((tx) => listRentalSummaries(tx, input?.limit));
}
