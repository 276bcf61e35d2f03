import { BOOT } from '../../../src/components/vehicle/drawings/boot';
import type { Drawing } from '../../../src/components/vehicle/drawings/drawing';
import { FRONT } from '../../../src/components/vehicle/drawings/front';
import { FRONT_CORNER } from '../../../src/components/vehicle/drawings/frontCorner';
import { FRONT_SEATS } from '../../../src/components/vehicle/drawings/frontSeats';
import { FRONT_WHEEL } from '../../../src/components/vehicle/drawings/frontWheel';
import { REAR } from '../../../src/components/vehicle/drawings/rear';
import { REAR_CORNER } from '../../../src/components/vehicle/drawings/rearCorner';
import { REAR_SEATS } from '../../../src/components/vehicle/drawings/rearSeats';
import { REAR_WHEEL } from '../../../src/components/vehicle/drawings/rearWheel';
import { REAR_WINDOW } from '../../../src/components/vehicle/drawings/rearWindow';
import { ROOF } from '../../../src/components/vehicle/drawings/roof';
import { SIDE } from '../../../src/components/vehicle/drawings/side';
import { SIDE_WINDOWS } from '../../../src/components/vehicle/drawings/sideWindows';
import { SILL } from '../../../src/components/vehicle/drawings/sill';
import { UNDER_FRONT_BUMPER } from '../../../src/components/vehicle/drawings/underFrontBumper';
import { UNDER_REAR_BUMPER } from '../../../src/components/vehicle/drawings/underRearBumper';
import { WINDSCREEN } from '../../../src/components/vehicle/drawings/windscreen';
import { BOOT_SHADING } from './boot';
import { FRONT_SHADING } from './front';
import { FRONT_CORNER_SHADING } from './frontCorner';
import { FRONT_SEATS_SHADING } from './frontSeats';
import { FRONT_WHEEL_SHADING } from './frontWheel';
import { REAR_SHADING } from './rear';
import { REAR_CORNER_SHADING } from './rearCorner';
import { REAR_SEATS_SHADING } from './rearSeats';
import { REAR_WHEEL_SHADING } from './rearWheel';
import { REAR_WINDOW_SHADING } from './rearWindow';
import { ROOF_SHADING } from './roof';
import type { Shading } from './shading';
import { SIDE_SHADING } from './side';
import { SIDE_WINDOWS_SHADING } from './sideWindows';
import { SILL_SHADING } from './sill';
import { UNDER_FRONT_BUMPER_SHADING } from './underFrontBumper';
import { UNDER_REAR_BUMPER_SHADING } from './underRearBumper';
import { WINDSCREEN_SHADING } from './windscreen';

/** The shading of each perspective drawing. Flat drawings have none. */
export const DRAWING_SHADINGS = new Map<Drawing, Shading>([
  [BOOT, BOOT_SHADING],
  [FRONT, FRONT_SHADING],
  [FRONT_CORNER, FRONT_CORNER_SHADING],
  [FRONT_SEATS, FRONT_SEATS_SHADING],
  [FRONT_WHEEL, FRONT_WHEEL_SHADING],
  [REAR, REAR_SHADING],
  [REAR_CORNER, REAR_CORNER_SHADING],
  [REAR_SEATS, REAR_SEATS_SHADING],
  [REAR_WHEEL, REAR_WHEEL_SHADING],
  [REAR_WINDOW, REAR_WINDOW_SHADING],
  [ROOF, ROOF_SHADING],
  [SIDE, SIDE_SHADING],
  [SIDE_WINDOWS, SIDE_WINDOWS_SHADING],
  [SILL, SILL_SHADING],
  [UNDER_FRONT_BUMPER, UNDER_FRONT_BUMPER_SHADING],
  [UNDER_REAR_BUMPER, UNDER_REAR_BUMPER_SHADING],
  [WINDSCREEN, WINDSCREEN_SHADING],
]);
