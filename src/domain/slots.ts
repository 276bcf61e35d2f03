import type { PowerType, StageKind } from './types';

export const SLOT_GROUP_LABELS = {
  exterior: 'Exterior',
  wheels: 'Wheels',
  glass: 'Glass',
  interior: 'Interior',
  odometer: 'Odometer',
  energy: 'Fuel',
  oftenMissed: 'Often missed',
  paperwork: 'Paperwork',
  damage: 'Damage',
} as const;

export type SlotGroup = keyof typeof SLOT_GROUP_LABELS;

export interface Slot {
  group: SlotGroup;
  label: string;
  instruction: string;
}

function defineSlot(group: SlotGroup, label: string, instruction: string): Slot {
  return { group, label, instruction };
}

// Left and right are as seen from a seat in the car, facing forward. The order is one lap.
// prettier-ignore
const GUIDED_SLOTS = {
  exterior_front: defineSlot('exterior', 'Front', 'Face the bonnet. Fit the whole front in the outline.'),
  exterior_front_left: defineSlot('exterior', 'Front left corner', 'Stand at the corner. Show the front and the side.'),
  wheel_front_left: defineSlot('wheels', 'Front left wheel', 'Crouch and show the whole rim and tyre.'),
  exterior_left: defineSlot('exterior', 'Left side', 'Step back until both bumpers fit.'),
  glass_left: defineSlot('glass', 'Left windows', 'Move closer. Show the windows and the mirror.'),
  wheel_rear_left: defineSlot('wheels', 'Rear left wheel', 'Crouch and show the whole rim and tyre.'),
  exterior_rear_left: defineSlot('exterior', 'Rear left corner', 'Stand at the corner. Show the rear and the side.'),
  exterior_rear: defineSlot('exterior', 'Rear', 'Face the boot. Fit the whole rear in the outline.'),
  glass_rear: defineSlot('glass', 'Rear window', 'Move closer and fill the outline with the glass.'),
  interior_boot: defineSlot('interior', 'Boot', 'Open the boot. Show the floor and the loading lip.'),
  exterior_rear_right: defineSlot('exterior', 'Rear right corner', 'Stand at the corner. Show the rear and the side.'),
  wheel_rear_right: defineSlot('wheels', 'Rear right wheel', 'Crouch and show the whole rim and tyre.'),
  exterior_right: defineSlot('exterior', 'Right side', 'Step back until both bumpers fit.'),
  glass_right: defineSlot('glass', 'Right windows', 'Move closer. Show the windows and the mirror.'),
  wheel_front_right: defineSlot('wheels', 'Front right wheel', 'Crouch and show the whole rim and tyre.'),
  exterior_front_right: defineSlot('exterior', 'Front right corner', 'Stand at the corner. Show the front and the side.'),
  glass_windscreen: defineSlot('glass', 'Windscreen', 'Show all of the glass. Chips hide near the edges.'),
  interior_rear_seats: defineSlot('interior', 'Rear seats', 'Open a rear door. Show the whole bench.'),
  interior_front_seats: defineSlot('interior', 'Front seats', 'Open a front door. Show both seats.'),
  interior_dashboard: defineSlot('interior', 'Dashboard', 'Sit inside. Show the steering wheel and the screen.'),
  odometer: defineSlot('odometer', 'Odometer', 'Switch the car on. Make the total distance readable.'),
  energy_level: defineSlot('energy', 'Fuel level', 'With the car on, show the fuel gauge.'),
};

// prettier-ignore
const OPTIONAL_SLOTS = {
  extra_roof: defineSlot('oftenMissed', 'Roof', 'Hold the phone high and show the whole roof.'),
  extra_under_front_bumper: defineSlot('oftenMissed', 'Under the front bumper', 'Hold the phone low and show the bottom edge.'),
  extra_sill_left: defineSlot('oftenMissed', 'Left sill', 'Crouch and show the strip below the doors.'),
  extra_under_rear_bumper: defineSlot('oftenMissed', 'Under the rear bumper', 'Hold the phone low and show the bottom edge.'),
  extra_number_plate: defineSlot('oftenMissed', 'Number plate', 'Make every character readable.'),
  extra_spare_wheel: defineSlot('oftenMissed', 'Spare wheel or repair kit', 'Lift the boot floor and show what is there.'),
  extra_charging_cable: defineSlot('oftenMissed', 'Charging cable', 'Show each cable with both of its plugs.'),
  extra_sill_right: defineSlot('oftenMissed', 'Right sill', 'Crouch and show the strip below the doors.'),
  extra_keys: defineSlot('oftenMissed', 'Keys', 'Show every key and fob you were given.'),
};

// prettier-ignore
const PAPERWORK_SLOTS = {
  paperwork_agreement: defineSlot('paperwork', 'Rental agreement', 'Lay it flat. Take one photo for each page.'),
  paperwork_check_out_sheet: defineSlot('paperwork', 'Check-out damage sheet', 'Lay it flat. Show every mark and the signature.'),
  paperwork_return_receipt: defineSlot('paperwork', 'Return receipt', 'Lay it flat. Make the date and time readable.'),
};

const SLOTS = {
  ...GUIDED_SLOTS,
  ...OPTIONAL_SLOTS,
  ...PAPERWORK_SLOTS,
  damage: defineSlot('damage', 'Damage', 'Get close, and keep an edge of the panel in view.'),
};

const BATTERY_SLOT = defineSlot('energy', 'Battery level', 'With the car on, show the charge.');

export type SlotKey = keyof typeof SLOTS;

export const SLOT_KEYS = Object.keys(SLOTS) as SlotKey[];

/** The 22 guided slots in lap order. */
export const GUIDED_SLOT_KEYS = Object.keys(GUIDED_SLOTS) as SlotKey[];

export const OPTIONAL_SLOT_KEYS = Object.keys(OPTIONAL_SLOTS) as SlotKey[];

export const PAPERWORK_SLOT_KEYS: Record<StageKind, SlotKey[]> = {
  pickup: ['paperwork_agreement', 'paperwork_check_out_sheet'],
  return: ['paperwork_return_receipt'],
};

export function getSlot(slotKey: SlotKey, powerType: PowerType): Slot {
  return slotKey === 'energy_level' && powerType === 'electric' ? BATTERY_SLOT : SLOTS[slotKey];
}

export function getSlotGroupLabel(group: SlotGroup, powerType: PowerType): string {
  return group === 'energy' && powerType === 'electric' ? 'Battery' : SLOT_GROUP_LABELS[group];
}

export function getOptionalSlotKeys(powerType: PowerType): SlotKey[] {
  return OPTIONAL_SLOT_KEYS.filter(
    (slotKey) => slotKey !== 'extra_charging_cable' || powerType === 'electric',
  );
}

export function isGuidedSlot(slotKey: SlotKey): boolean {
  return slotKey in GUIDED_SLOTS;
}

export function isPaperworkSlot(slotKey: SlotKey): boolean {
  return slotKey in PAPERWORK_SLOTS;
}

/** Whether a set holds any number of photos of `slotKey`. In other slots a new photo replaces the old. */
export function isMultiPhotoSlot(slotKey: SlotKey): boolean {
  return slotKey === 'damage' || isPaperworkSlot(slotKey);
}
