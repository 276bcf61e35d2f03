import type { SlotKey } from '../../../domain/slots';
import type { PowerType } from '../../../domain/types';
import { CHARGING_CABLE, KEYS, NUMBER_PLATE, SPARE_WHEEL } from './accessories';
import { BOOT } from './boot';
import { DAMAGE } from './damage';
import { DASHBOARD } from './dashboard';
import type { Drawing } from './drawing';
import { FRONT } from './front';
import { FRONT_CORNER } from './frontCorner';
import { FRONT_SEATS } from './frontSeats';
import { FRONT_WHEEL } from './frontWheel';
import { BATTERY_GAUGE, FUEL_GAUGE, ODOMETER } from './gauges';
import { AGREEMENT, CHECK_OUT_SHEET, RETURN_RECEIPT } from './paperwork';
import { REAR } from './rear';
import { REAR_CORNER } from './rearCorner';
import { REAR_SEATS } from './rearSeats';
import { REAR_WHEEL } from './rearWheel';
import { REAR_WINDOW } from './rearWindow';
import { ROOF } from './roof';
import { SIDE } from './side';
import { SIDE_WINDOWS } from './sideWindows';
import { SILL } from './sill';
import { UNDER_FRONT_BUMPER } from './underFrontBumper';
import { UNDER_REAR_BUMPER } from './underRearBumper';
import { WINDSCREEN } from './windscreen';

export interface SlotDrawing {
  drawing: Drawing;
  /** Drawings show the car's left side. Slots on its right use the mirror image. */
  isMirrored?: boolean;
}

const SLOT_DRAWINGS: Record<SlotKey, SlotDrawing> = {
  exterior_front: { drawing: FRONT },
  exterior_front_left: { drawing: FRONT_CORNER },
  exterior_front_right: { drawing: FRONT_CORNER, isMirrored: true },
  exterior_left: { drawing: SIDE },
  exterior_right: { drawing: SIDE, isMirrored: true },
  exterior_rear_left: { drawing: REAR_CORNER },
  exterior_rear_right: { drawing: REAR_CORNER, isMirrored: true },
  exterior_rear: { drawing: REAR },

  wheel_front_left: { drawing: FRONT_WHEEL },
  wheel_front_right: { drawing: FRONT_WHEEL, isMirrored: true },
  wheel_rear_left: { drawing: REAR_WHEEL },
  wheel_rear_right: { drawing: REAR_WHEEL, isMirrored: true },

  glass_windscreen: { drawing: WINDSCREEN },
  glass_left: { drawing: SIDE_WINDOWS },
  glass_right: { drawing: SIDE_WINDOWS, isMirrored: true },
  glass_rear: { drawing: REAR_WINDOW },

  interior_boot: { drawing: BOOT },
  interior_rear_seats: { drawing: REAR_SEATS },
  interior_front_seats: { drawing: FRONT_SEATS },
  interior_dashboard: { drawing: DASHBOARD },
  odometer: { drawing: ODOMETER },
  energy_level: { drawing: FUEL_GAUGE },

  extra_roof: { drawing: ROOF },
  extra_under_front_bumper: { drawing: UNDER_FRONT_BUMPER },
  extra_under_rear_bumper: { drawing: UNDER_REAR_BUMPER },
  extra_sill_left: { drawing: SILL },
  extra_sill_right: { drawing: SILL, isMirrored: true },
  extra_number_plate: { drawing: NUMBER_PLATE },
  extra_spare_wheel: { drawing: SPARE_WHEEL },
  extra_charging_cable: { drawing: CHARGING_CABLE },
  extra_keys: { drawing: KEYS },

  paperwork_agreement: { drawing: AGREEMENT },
  paperwork_check_out_sheet: { drawing: CHECK_OUT_SHEET },
  paperwork_return_receipt: { drawing: RETURN_RECEIPT },
  damage: { drawing: DAMAGE },
};

export function getSlotDrawing(slotKey: SlotKey, powerType: PowerType): SlotDrawing {
  return slotKey === 'energy_level' && powerType === 'electric'
    ? { drawing: BATTERY_GAUGE }
    : SLOT_DRAWINGS[slotKey];
}
