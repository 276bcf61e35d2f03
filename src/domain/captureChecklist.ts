import { getOptionalShots, getPaperworkShots } from './captureLap';
import {
  type CaptureScope,
  createMarkShot,
  createSlotShot,
  findPickupPhoto,
  type Shot,
} from './captureShots';
import { getPhotoSet } from './rentalRecord';
import { getSlot, GUIDED_SLOT_KEYS, SLOT_GROUP_LABELS, type SlotGroup } from './slots';

export interface ChecklistGroup {
  group: SlotGroup;
  shots: Shot[];
}

const SLOT_GROUPS = Object.keys(SLOT_GROUP_LABELS) as SlotGroup[];

/** The marks made in this stage and, at return, those photographed at pickup. */
function getMarkShots(scope: CaptureScope): Shot[] {
  const { record, stageKind } = scope;
  return record.damageMarks
    .filter(
      (mark) =>
        getPhotoSet(record, mark.photoSetId).stageKind === stageKind ||
        findPickupPhoto(scope, createMarkShot(mark)),
    )
    .map(createMarkShot);
}

/** Every shot that the stage offers, by group. Empty groups are omitted. */
export function getChecklist(scope: CaptureScope): ChecklistGroup[] {
  const shots = [
    ...GUIDED_SLOT_KEYS.map(createSlotShot),
    ...getOptionalShots(scope),
    ...getPaperworkShots(scope),
    ...getMarkShots(scope),
  ];
  const { powerType } = scope.record.rental;
  return SLOT_GROUPS.map((group) => ({
    group,
    shots: shots.filter(({ slotKey }) => getSlot(slotKey, powerType).group === group),
  })).filter((checklistGroup) => checklistGroup.shots.length > 0);
}
