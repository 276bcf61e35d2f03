import { findResumeShot, getPaperworkShots } from '../../domain/captureLap';
import {
  type CaptureScope,
  createMarkShot,
  createNewDamageShot,
  createSlotShot,
  getShotStatus,
  type Shot,
} from '../../domain/captureShots';
import { findDamageMark } from '../../domain/rentalRecord';
import type { CaptureTarget } from '../../navigation/routes';

export interface CaptureStart {
  shot: Shot;
  isChecklistOpen: boolean;
}

function findTargetShot(scope: CaptureScope, target?: CaptureTarget): Shot | undefined {
  switch (target?.kind) {
    case 'slot':
      return createSlotShot(target.slotKey);
    case 'newDamage':
      return createNewDamageShot(target.zone);
    case 'damageMark': {
      const mark = findDamageMark(scope.record, target.damageMarkId);
      return mark && createMarkShot(mark);
    }
    case 'paperwork': {
      const shots = getPaperworkShots(scope);
      return shots.find((shot) => getShotStatus(scope, shot) !== 'taken') ?? shots[0];
    }
    default:
      return undefined;
  }
}

/** What Capture shows first. With no shot to ask for, the renter chooses one from the checklist. */
export function getCaptureStart(scope: CaptureScope, target?: CaptureTarget): CaptureStart {
  const shot = findTargetShot(scope, target) ?? findResumeShot(scope);
  return {
    shot: shot ?? createSlotShot('exterior_front'),
    isChecklistOpen: !shot || target?.kind === 'checklist',
  };
}
