import { createCirclePath } from '../../../domain/vehiclePaths';
import type { Drawing } from './drawing';

/** Damage has no typical shape, so this is a viewfinder that leaves its centre clear. */
export const DAMAGE: Drawing = {
  subject:
    'M220,290 L220,200 Q220,160 260,160 L350,160 M850,160 L940,160 Q980,160 980,200 L980,290 M980,610 L980,700 Q980,740 940,740 L850,740 M350,740 L260,740 Q220,740 220,700 L220,610',
  parts: {
    target: { role: 'guide', path: createCirclePath(600, 450, 210) },
    crosshairs: {
      role: 'guide',
      path: 'M600,206 L600,274 M600,626 L600,694 M356,450 L424,450 M776,450 L844,450',
    },
  },
};
