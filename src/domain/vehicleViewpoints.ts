import type { SlotKey } from './slots';
import type { Point } from './vehiclePaths';

/** In the coordinates of `TOP_VIEW`: the nose is the origin, and the car's left is negative x. */
export interface Viewpoint {
  camera: Point;
  target: Point;
}

function defineViewpoint(x: number, y: number, targetX: number, targetY: number): Viewpoint {
  return { camera: { x, y }, target: { x: targetX, y: targetY } };
}

function mirrorViewpoint({ camera, target }: Viewpoint): Viewpoint {
  return defineViewpoint(-camera.x, camera.y, -target.x, target.y);
}

const FRONT = defineViewpoint(0, -105, 0, 70);
const REAR = defineViewpoint(0, 525, 0, 350);
const BOOT = defineViewpoint(0, 500, 0, 320);
const INSIDE = defineViewpoint(0, 240, 0, 80);
const FRONT_LEFT = defineViewpoint(-220, -70, -30, 100);
const REAR_LEFT = defineViewpoint(-220, 490, -30, 320);
const LEFT = defineViewpoint(-290, 210, -50, 210);
const LEFT_CLOSE = defineViewpoint(-210, 230, -40, 230);
const FRONT_LEFT_WHEEL = defineViewpoint(-220, 84, -70, 84);
const REAR_LEFT_WHEEL = defineViewpoint(-220, 337, -70, 337);

/** Where to stand for each slot. Null where the subject is not at a fixed position on the car. */
export const VIEWPOINTS: Record<SlotKey, Viewpoint | null> = {
  exterior_front: FRONT,
  exterior_front_left: FRONT_LEFT,
  exterior_front_right: mirrorViewpoint(FRONT_LEFT),
  exterior_left: LEFT,
  exterior_right: mirrorViewpoint(LEFT),
  exterior_rear_left: REAR_LEFT,
  exterior_rear_right: mirrorViewpoint(REAR_LEFT),
  exterior_rear: REAR,

  wheel_front_left: FRONT_LEFT_WHEEL,
  wheel_front_right: mirrorViewpoint(FRONT_LEFT_WHEEL),
  wheel_rear_left: REAR_LEFT_WHEEL,
  wheel_rear_right: mirrorViewpoint(REAR_LEFT_WHEEL),

  glass_windscreen: defineViewpoint(0, -60, 0, 160),
  glass_left: LEFT_CLOSE,
  glass_right: mirrorViewpoint(LEFT_CLOSE),
  glass_rear: BOOT,

  interior_boot: BOOT,
  interior_rear_seats: defineViewpoint(-170, 230, 20, 300),
  interior_front_seats: defineViewpoint(-170, 140, 20, 210),
  interior_dashboard: INSIDE,
  odometer: INSIDE,
  energy_level: INSIDE,

  extra_roof: defineViewpoint(-190, 160, 20, 260),
  extra_under_front_bumper: FRONT,
  extra_under_rear_bumper: REAR,
  extra_sill_left: LEFT_CLOSE,
  extra_sill_right: mirrorViewpoint(LEFT_CLOSE),
  extra_number_plate: REAR,
  extra_spare_wheel: BOOT,
  extra_charging_cable: BOOT,
  extra_keys: null,

  paperwork_agreement: null,
  paperwork_check_out_sheet: null,
  paperwork_return_receipt: null,
  damage: null,
};
