import { eq } from 'drizzle-orm';

import { AppError } from '../domain/errors/AppError';
import type { Stage, StageKind } from '../domain/types';
import type { Transaction } from './database';
import { stages } from './schema';

export async function getStages(
  tx: Transaction,
  rentalId: string,
): Promise<Record<StageKind, Stage>> {
  const [pickupStage, returnStage] = await tx
    .select()
    .from(stages)
    .where(eq(stages.rentalId, rentalId))
    .orderBy(stages.kind);
  if (!pickupStage || !returnStage) {
    throw new AppError('rentalNotFound', `No rental has id ${rentalId}`);
  }
  return { pickup: pickupStage, return: returnStage };
}

/** A subquery for the ids of the rental's two stages. */
export function selectStageIds(tx: Transaction, rentalId: string) {
  return tx.select({ id: stages.id }).from(stages).where(eq(stages.rentalId, rentalId));
}

export async function updateStageRow(
  tx: Transaction,
  stageId: string,
  changes: Partial<Stage>,
): Promise<void> {
  await tx.update(stages).set(changes).where(eq(stages.id, stageId));
}
