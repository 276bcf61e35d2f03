import type { SlotKey } from './slots';

export const ZONE_GROUP_LABELS = {
  front: 'Front',
  left: 'Left side',
  rear: 'Rear',
  right: 'Right side',
  other: 'Roof and inside',
} as const;

export type ZoneGroup = keyof typeof ZONE_GROUP_LABELS;

export interface Zone {
  group: ZoneGroup;
  label: string;
  /** The slots whose photos show this zone, clearest view first. */
  slotKeys: SlotKey[];
}

function defineZone(group: ZoneGroup, label: string, slotKeys: SlotKey[]): Zone {
  return { group, label, slotKeys };
}

const FRONT_VIEWS: SlotKey[] = ['exterior_front', 'exterior_front_left', 'exterior_front_right'];
const REAR_VIEWS: SlotKey[] = ['exterior_rear', 'exterior_rear_left', 'exterior_rear_right'];
const LEFT_VIEWS: SlotKey[] = ['exterior_left', 'exterior_front_left', 'exterior_rear_left'];
const RIGHT_VIEWS: SlotKey[] = ['exterior_right', 'exterior_front_right', 'exterior_rear_right'];

// prettier-ignore
export const ZONES = {
  bumper_front: defineZone('front', 'Front bumper', [...FRONT_VIEWS, 'extra_under_front_bumper']),
  bonnet: defineZone('front', 'Bonnet', FRONT_VIEWS),
  windscreen: defineZone('front', 'Windscreen', ['glass_windscreen', ...FRONT_VIEWS]),
  light_front_left: defineZone('front', 'Left headlight', ['exterior_front', 'exterior_front_left']),
  light_front_right: defineZone('front', 'Right headlight', ['exterior_front', 'exterior_front_right']),

  wing_front_left: defineZone('left', 'Front left wing', ['exterior_front_left', 'wheel_front_left', 'exterior_left']),
  wheel_front_left: defineZone('left', 'Front left wheel', ['wheel_front_left', 'exterior_front_left', 'exterior_left']),
  mirror_left: defineZone('left', 'Left mirror', ['glass_left', 'exterior_front', ...LEFT_VIEWS]),
  door_front_left: defineZone('left', 'Front left door', LEFT_VIEWS),
  door_rear_left: defineZone('left', 'Rear left door', LEFT_VIEWS),
  windows_left: defineZone('left', 'Left windows', ['glass_left', ...LEFT_VIEWS]),
  sill_left: defineZone('left', 'Left sill', ['extra_sill_left', ...LEFT_VIEWS]),
  wheel_rear_left: defineZone('left', 'Rear left wheel', ['wheel_rear_left', 'exterior_rear_left', 'exterior_left']),
  wing_rear_left: defineZone('left', 'Rear left wing', ['exterior_rear_left', 'wheel_rear_left', 'exterior_left']),

  bumper_rear: defineZone('rear', 'Rear bumper', [...REAR_VIEWS, 'extra_under_rear_bumper', 'interior_boot']),
  boot_lid: defineZone('rear', 'Boot lid', REAR_VIEWS),
  window_rear: defineZone('rear', 'Rear window', ['glass_rear', ...REAR_VIEWS]),
  light_rear_left: defineZone('rear', 'Left rear light', ['exterior_rear', 'exterior_rear_left']),
  light_rear_right: defineZone('rear', 'Right rear light', ['exterior_rear', 'exterior_rear_right']),

  wing_front_right: defineZone('right', 'Front right wing', ['exterior_front_right', 'wheel_front_right', 'exterior_right']),
  wheel_front_right: defineZone('right', 'Front right wheel', ['wheel_front_right', 'exterior_front_right', 'exterior_right']),
  mirror_right: defineZone('right', 'Right mirror', ['glass_right', 'exterior_front', ...RIGHT_VIEWS]),
  door_front_right: defineZone('right', 'Front right door', RIGHT_VIEWS),
  door_rear_right: defineZone('right', 'Rear right door', RIGHT_VIEWS),
  windows_right: defineZone('right', 'Right windows', ['glass_right', ...RIGHT_VIEWS]),
  sill_right: defineZone('right', 'Right sill', ['extra_sill_right', ...RIGHT_VIEWS]),
  wheel_rear_right: defineZone('right', 'Rear right wheel', ['wheel_rear_right', 'exterior_rear_right', 'exterior_right']),
  wing_rear_right: defineZone('right', 'Rear right wing', ['exterior_rear_right', 'wheel_rear_right', 'exterior_right']),

  roof: defineZone('other', 'Roof', ['extra_roof', 'glass_windscreen', 'glass_rear']),
  interior: defineZone('other', 'Interior', ['interior_front_seats', 'interior_rear_seats', 'interior_dashboard', 'interior_boot']),
};

export type ZoneKey = keyof typeof ZONES;

export const ZONE_KEYS = Object.keys(ZONES) as ZoneKey[];
