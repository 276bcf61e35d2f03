import { readRentalRecord } from '../../database/rentalRecordQueries';
import type { RentalRecord } from '../../domain/types';
import type { ServiceContext } from '../context';

export function getRentalRecord(context: ServiceContext, rentalId: string): Promise<RentalRecord> {
  return context.database.read((tx) => readRentalRecord(tx, rentalId));
}
