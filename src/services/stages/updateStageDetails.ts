import { updateRentalRow } from '../../database/rentalQueries';
import { getStages, updateStageRow } from '../../database/stageQueries';
import { parseInput } from '../../domain/parseInput';
import { type StageFieldsInput, stageFieldsSchema } from '../../domain/stageFields';
import type { StageKind } from '../../domain/types';
import type { ServiceContext } from '../context';
import { getDeviceTime } from '../deviceTime';

export interface UpdateStageDetailsInput {
  rentalId: string;
  stageKind: StageKind;
  /** An omitted field keeps its value. `odometerUnit` applies to both stages. */
  fields: Partial<StageFieldsInput>;
}

/** Allowed after Finish too: the manifest hash does not cover these fields. */
export async function updateStageDetails(
  context: ServiceContext,
  { rentalId, stageKind, fields }: UpdateStageDetailsInput,
): Promise<void> {
  const { odometerUnit, ...stageValues } = parseInput(stageFieldsSchema.partial(), fields);
  await context.database.transaction(async (tx) => {
    const stage = (await getStages(tx, rentalId))[stageKind];
    const { handoverMethod = stage.handoverMethod } = stageValues;
    await updateStageRow(tx, stage.id, {
      ...stageValues,
      handoverMethod: stageKind === 'return' ? handoverMethod : null,
    });
    await updateRentalRow(tx, rentalId, { odometerUnit, updatedAt: getDeviceTime(context).at });
  });
}
