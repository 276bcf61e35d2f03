import type { PhotoSet, Stage } from '../../domain/types';
import { createId } from '../createId';
import type { DeviceTime } from '../deviceTime';

export function createPhotoSet(stage: Stage, addendumNumber: number, time: DeviceTime): PhotoSet {
  return {
    id: createId(),
    stageId: stage.id,
    stageKind: stage.kind,
    addendumNumber,
    createdAt: time.at,
    utcOffsetMinutes: time.utcOffsetMinutes,
    finishedAt: null,
    manifestHash: null,
    skippedSlotKeys: [],
    lastSlotKey: null,
  };
}
