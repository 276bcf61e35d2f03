import {
  createCirclePath,
  createRoundedRectanglePath,
  repeatPathAround,
} from '../../../domain/vehiclePaths';
import type { Drawing } from './drawing';

export const DIAL_CENTER = { x: 600, y: 450 };

const DIAL = createCirclePath(DIAL_CENTER.x, DIAL_CENTER.y, 380);

const DIAL_PARTS: Drawing['parts'] = {
  bezel: { role: 'metal', path: DIAL },
  face: { role: 'screen', path: createCirclePath(DIAL_CENTER.x, DIAL_CENTER.y, 360) },
};

const NEEDLE_HUB = createCirclePath(DIAL_CENTER.x, DIAL_CENTER.y, 30);

// prettier-ignore
export const ODOMETER: Drawing = {
  subject: `${DIAL} ${createRoundedRectanglePath(390, 570, 420, 110, 18)}`,
  parts: {
    ...DIAL_PARTS,
    majorTicks: { role: 'marking', path: repeatPathAround('M277,537 L322,525', DIAL_CENTER, 9, 26.25) },
    minorTicks: { role: 'marking', path: repeatPathAround('M266,461 L288,460', DIAL_CENTER, 8, 26.25) },
    hub: { role: 'trim', path: NEEDLE_HUB },
    readout: { role: 'cavity', path: createRoundedRectanglePath(390, 570, 420, 110, 18) },
    needle: { role: 'guide', path: 'M572,438 L425,275 L588,422' },
    digits: { role: 'guide', path: `${createRoundedRectanglePath(425, 595, 36, 60, 18)} M492,607 L510,595 L510,655 M551,608 C554,589 586,591 585,611 C584,625 562,638 550,655 L587,655 M614,602 C628,586 660,602 630,623 C664,630 644,668 613,649 M703,655 L703,595 L674,638 L714,638 M772,595 L743,595 L740,622 C784,606 784,672 738,650` },
    unit: { role: 'guide', path: 'M552,708 L552,760 M578,726 L552,746 M562,739 L580,760 M598,760 L598,726 M598,738 C600,722 622,722 622,738 L622,760 M622,738 C624,722 646,722 646,738 L646,760' },
  },
};

// prettier-ignore
export const FUEL_GAUGE: Drawing = {
  subject: DIAL,
  parts: {
    ...DIAL_PARTS,
    majorTicks: { role: 'marking', path: repeatPathAround('M310,283 L362,313', DIAL_CENTER, 3, 60) },
    minorTicks: { role: 'marking', path: repeatPathAround('M310,283 L334,297', DIAL_CENTER, 9, 15) },
    emptyLetter: { role: 'marking', path: 'M356,360 L312,360 L312,436 L356,436 M312,398 L348,398' },
    fullLetter: { role: 'marking', path: 'M892,360 L848,360 L848,436 M848,398 L884,398' },
    hub: { role: 'trim', path: NEEDLE_HUB },
    pump: { role: 'marking', path: `M530,730 L530,580 Q530,560 550,560 L620,560 Q640,560 640,580 L640,730 M512,730 L658,730 ${createRoundedRectanglePath(550, 582, 70, 50, 6)} M640,650 L654,650 Q666,650 666,664 L666,696 C666,718 698,718 698,696 L698,612 L668,578 M682,594 L682,622 L698,630` },
    needle: { role: 'guide', path: 'M604,420 L732,222 L624,432' },
  },
};

const BATTERY_DISPLAY = createRoundedRectanglePath(130, 170, 940, 560, 64);

// prettier-ignore
export const BATTERY_GAUGE: Drawing = {
  subject: BATTERY_DISPLAY,
  parts: {
    bezel: { role: 'metal', path: BATTERY_DISPLAY },
    display: { role: 'screen', path: createRoundedRectanglePath(150, 190, 900, 520, 46) },
    battery: { role: 'marking', path: `${createRoundedRectanglePath(330, 270, 510, 230, 32)} M840,340 L864,340 Q878,340 878,354 L878,416 Q878,430 864,430 L840,430` },
    bolt: { role: 'guide', path: 'M612,300 L528,400 L578,400 L560,470 L644,368 L594,368 Z' },
    percentSign: { role: 'guide', path: `${createCirclePath(562, 576, 19)} ${createCirclePath(632, 638, 19)} M640,556 L554,658` },
  },
};
