import {
  createCirclePath,
  createRoundedRectanglePath,
  repeatPathAround,
} from '../../../domain/vehiclePaths';
import type { Drawing } from './drawing';

const PLATE = createRoundedRectanglePath(130, 340, 940, 220, 24);

// prettier-ignore
export const NUMBER_PLATE: Drawing = {
  subject: PLATE,
  parts: {
    holder: { role: 'trim', path: createRoundedRectanglePath(112, 322, 976, 262, 36), isFillOnly: true },
    plate: { role: 'plate', path: PLATE },
    countryBand: { role: 'accent', path: 'M154,340 L224,340 L224,560 L154,560 Q130,560 130,536 L130,364 Q130,340 154,340 Z' },
    letters: { role: 'guide', path: 'M286,515 L330,385 L374,515 M301,472 L359,472 M414,446 L450,446 C496,446 496,385 450,385 L414,385 L414,515 L454,515 C504,515 504,446 450,446 M604,408 C580,368 524,380 524,450 C524,520 580,532 604,492' },
    digits: { role: 'guide', path: 'M716,410 L752,385 L752,515 M812,414 C818,372 886,376 884,420 C882,450 836,478 810,515 L888,515 M932,402 C964,364 1034,402 966,446 C1042,458 1000,546 928,502' },
  },
};

const SPARE_CENTER = { x: 470, y: 450 };
const SPARE_TYRE = createCirclePath(SPARE_CENTER.x, SPARE_CENTER.y, 330);

// prettier-ignore
export const SPARE_WHEEL: Drawing = {
  subject: SPARE_TYRE,
  parts: {
    well: { role: 'darkLining', path: createRoundedRectanglePath(90, 80, 1020, 740, 120) },
    tyre: { role: 'tyre', path: SPARE_TYRE },
    tread: { role: 'seam', path: repeatPathAround('M470,122 L476,150', SPARE_CENTER, 40) },
    rim: { role: 'metal', path: createCirclePath(470, 450, 220) },
    hubRing: { role: 'seam', path: `${createCirclePath(470, 450, 196)} ${createCirclePath(470, 450, 96)}` },
    holes: { role: 'cavity', path: `${repeatPathAround(createCirclePath(470, 304, 24), SPARE_CENTER, 10)} ${repeatPathAround(createCirclePath(470, 386, 10), SPARE_CENTER, 5)} ${createCirclePath(470, 450, 32)}` },
    spanner: { role: 'metal', path: 'M868,190 L868,244 L908,244 L908,190 C958,214 952,284 906,306 L906,690 C906,716 870,716 870,690 L870,306 C824,284 818,214 868,190 Z' },
    sealantBottle: { role: 'accent', path: 'M992,420 L992,380 L1028,380 L1028,420 Q1062,428 1062,466 L1062,690 Q1062,710 1042,710 L978,710 Q958,710 958,690 L958,466 Q958,428 992,420 Z' },
    sealantLabel: { role: 'paper', path: 'M958,510 L1062,510 L1062,630 L958,630 Z' },
  },
};

const CABLE_COIL = `${createCirclePath(600, 350, 270)} ${createCirclePath(600, 350, 180)}`;
const CABLE_PLUGS =
  'M330,650 L330,712 C300,716 280,730 262,752 L226,770 L226,590 L262,608 C280,632 300,646 330,650 Z M870,650 L870,712 C900,716 920,730 938,752 L974,770 L974,590 L938,608 C920,632 900,646 870,650 Z';
const CABLE_SOCKETS = `${createRoundedRectanglePath(116, 610, 110, 140, 16)} ${createRoundedRectanglePath(974, 610, 110, 140, 16)}`;

// prettier-ignore
export const CHARGING_CABLE: Drawing = {
  subject: `${CABLE_COIL} ${CABLE_PLUGS} ${CABLE_SOCKETS}`,
  parts: {
    leads: { role: 'accent', path: 'M330,666 C420,666 480,648 520,608 L558,617 C510,674 430,696 330,696 Z M870,666 C780,666 720,648 680,608 L642,617 C690,674 770,696 870,696 Z' },
    coil: { role: 'accent', path: CABLE_COIL },
    turns: { role: 'seam', path: `${createCirclePath(600, 350, 240)} ${createCirclePath(600, 350, 210)}` },
    bolt: { role: 'guide', path: 'M630,240 L530,370 L592,370 L570,460 L670,330 L608,330 Z' },
    plugs: { role: 'paper', path: CABLE_PLUGS },
    sockets: { role: 'trim', path: CABLE_SOCKETS },
    pins: { role: 'marking', path: 'M140,646 L196,646 M140,680 L196,680 M140,714 L196,714 M1004,646 L1060,646 M1004,680 L1060,680 M1004,714 L1060,714' },
  },
};

const KEY_FOB =
  'M430,270 L550,270 C596,270 614,300 614,344 L608,520 C606,574 576,600 530,600 L450,600 C404,600 374,574 372,520 L366,344 C366,300 384,270 430,270 Z';
const KEY_BLADE =
  'M462,600 L518,600 L518,660 L506,676 L518,696 L504,718 L518,740 L506,762 L516,784 L488,824 L462,800 Z';
const KEY_TAG = 'M668,262 L740,262 L840,400 Q850,416 836,428 L730,504 Q714,514 702,500 L640,360 Z';

// prettier-ignore
export const KEYS: Drawing = {
  subject: `${KEY_FOB} ${KEY_BLADE}`,
  isUpright: true,
  parts: {
    tag: { role: 'accent', path: `${KEY_TAG} ${createCirclePath(690, 296, 11)}` },
    ring: { role: 'metal', path: 'M470,270 C410,160 480,70 580,70 C690,70 750,180 696,290 L684,284 C732,186 680,86 580,86 C490,86 428,166 488,270 Z' },
    blade: { role: 'metal', path: KEY_BLADE },
    groove: { role: 'seam', path: 'M482,616 L482,780' },
    fob: { role: 'trim', path: KEY_FOB },
    buttons: { role: 'darkLining', path: `${createRoundedRectanglePath(412, 322, 156, 104, 26)} ${createRoundedRectanglePath(412, 446, 156, 104, 26)}` },
    padlocks: { role: 'marking', path: `${createRoundedRectanglePath(466, 370, 48, 36, 6)} M475,370 L475,358 C475,338 505,338 505,358 L505,370 ${createRoundedRectanglePath(466, 494, 48, 36, 6)} M475,494 L475,480 C475,460 503,460 505,476` },
  },
};
