import { createCirclePath, createRoundedRectanglePath } from '../../../domain/vehiclePaths';
import type { Drawing } from './drawing';

const WHEEL = createCirclePath(330, 520, 215);
const SCREEN = createRoundedRectanglePath(590, 290, 290, 170, 16);

// prettier-ignore
export const DASHBOARD: Drawing = {
  subject: `${WHEEL} ${SCREEN}`,
  parts: {
    windscreen: { role: 'daylight', path: 'M170,40 C420,10 780,10 1030,40 Q1056,44 1066,70 L1160,300 C960,262 780,250 600,250 C420,250 240,262 40,300 L134,70 Q144,44 170,40 Z' },
    mirror: { role: 'trim', path: `${createRoundedRectanglePath(505, 66, 190, 60, 26)} M590,66 L590,18 L610,18 L610,66 Z` },
    footwell: { role: 'cavity', path: 'M-40,600 L1240,600 L1240,1290 L-40,1290 Z', isFillOnly: true },
    fascia: { role: 'darkLining', path: 'M-40,320 C200,266 400,250 600,250 C800,250 1000,266 1240,320 L1240,720 C1100,716 980,704 880,700 L600,700 C420,704 200,716 -40,720 Z', isFillOnly: true },
    cluster: { role: 'screen', path: 'M190,470 C190,380 230,350 330,350 C430,350 470,380 470,470 Z', isFillOnly: true },
    dials: { role: 'marking', path: 'M232,450 C214,384 318,372 312,438 M348,438 C342,372 446,384 428,450' },
    fasciaEdges: { role: 'seam', path: 'M-40,430 L128,420 M-40,720 L215,712 M445,704 L590,700 M880,700 C980,704 1100,716 1240,720 M880,412 L1240,430 M530,412 L590,410' },
    glovebox: { role: 'seam', path: 'M920,560 L1160,570 L1152,676 L926,666 Z M1000,594 L1080,597' },
    vents: { role: 'cavity', path: `${createRoundedRectanglePath(596, 486, 132, 52, 14)} ${createRoundedRectanglePath(742, 486, 132, 52, 14)} ${createRoundedRectanglePath(1040, 456, 130, 56, 14)} ${createRoundedRectanglePath(10, 456, 88, 56, 14)}` },
    ventSlats: { role: 'marking', path: 'M612,512 L712,512 M758,512 L858,512 M1056,484 L1154,484 M26,484 L82,484' },
    console: { role: 'trim', path: 'M612,566 L858,566 Q878,566 878,588 L880,700 L960,1290 L540,1290 L590,700 L592,588 Q592,566 612,566 Z' },
    knobs: { role: 'metal', path: `${createCirclePath(648, 620, 25)} ${createCirclePath(735, 620, 25)} ${createCirclePath(822, 620, 25)}` },
    gearLever: { role: 'metal', path: 'M706,740 C706,706 768,706 768,740 C768,762 754,772 750,786 L750,826 L724,826 L724,786 C720,772 706,762 706,740 Z' },
    gearGate: { role: 'seam', path: 'M706,790 L680,790 Q664,790 662,806 L658,850 Q658,868 676,868 L800,868 Q818,868 818,850 L812,806 Q810,790 794,790 L768,790' },
    screen: { role: 'screen', path: SCREEN },
    steeringWheel: { role: 'tyre', path: `${WHEEL} M156,486 C186,296 474,296 504,486 C460,490 420,484 394,466 C360,448 300,448 266,466 C240,484 200,490 156,486 Z M156,556 C200,552 240,562 262,596 C280,622 294,654 298,694 C226,680 170,626 156,556 Z M504,556 C460,552 420,562 398,596 C380,622 366,654 362,694 C434,680 490,626 504,556 Z` },
    horn: { role: 'trim', path: createRoundedRectanglePath(266, 474, 128, 112, 48) },
    badge: { role: 'metal', path: createCirclePath(330, 528, 20) },
  },
};
