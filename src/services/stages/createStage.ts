import type { Stage, StageKind } from '../../domain/types';
import { createId } from '../createId';

export function createStage(rentalId: string, kind: StageKind): Stage {
  return {
    id: createId(),
    rentalId,
    kind,
    status: 'notStarted',
    startedAt: null,
    finishedAt: null,
    utcOffsetMinutes: null,
    manifestHash: null,
    note: null,
    odometerReading: null,
    energyLevelPercent: null,
    handoverMethod: null,
  };
}
