import { createRoundedRectanglePath, transformPath } from '../../../domain/vehiclePaths';
import { SIDE_VIEW } from '../../../domain/vehicleSideView';
import type { Drawing } from './drawing';

const PAGE = createRoundedRectanglePath(315, 50, 570, 800, 10);
const RECEIPT =
  'M400,60 L800,60 L800,840 L767,816 L733,840 L700,816 L667,840 L633,816 L600,840 L567,816 L533,840 L500,816 L467,840 L433,816 L400,840 Z';
const SIGNATURE =
  'M630,770 C660,700 680,700 664,750 C654,784 690,730 700,748 C708,768 724,732 736,748 C748,764 780,750 812,738';
const SIGNATURE_LINES = 'M370,790 L540,790 M610,790 L830,790';
const LINE_SPACING = 44;

function createTextLines(left: number, top: number, lengths: number[]): string {
  return lengths
    .map((length, index) => {
      const y = top + index * LINE_SPACING;
      return `M${left},${y} L${left + length},${y}`;
    })
    .join(' ');
}

export const AGREEMENT: Drawing = {
  subject: PAGE,
  isUpright: true,
  parts: {
    page: { role: 'paper', path: PAGE },
    title: { role: 'guide', path: createRoundedRectanglePath(370, 110, 300, 36, 8) },
    details: { role: 'seam', path: createRoundedRectanglePath(370, 190, 460, 160, 8) },
    detailText: { role: 'guide', path: createTextLines(400, 226, [260, 340, 200]) },
    terms: { role: 'seam', path: createTextLines(370, 410, [460, 430, 460, 300, 460, 380]) },
    signatureLines: { role: 'seam', path: SIGNATURE_LINES },
    signature: { role: 'marking', path: SIGNATURE },
  },
};

const PRINTED_CAR = transformPath(
  [SIDE_VIEW.body, SIDE_VIEW.windows, SIDE_VIEW.frontWheel.tyre, SIDE_VIEW.rearWheel.tyre].join(
    ' ',
  ),
  ({ x, y }) => ({ x: 369 + x * 1.1, y: 220 + y * 1.25 }),
);

export const CHECK_OUT_SHEET: Drawing = {
  subject: PAGE,
  isUpright: true,
  parts: {
    page: { role: 'paper', path: PAGE },
    title: { role: 'guide', path: createRoundedRectanglePath(370, 110, 300, 36, 8) },
    car: { role: 'seam', path: PRINTED_CAR },
    damageCross: { role: 'marking', path: 'M630,292 L664,326 M664,292 L630,326' },
    checkboxes: {
      role: 'seam',
      path: [0, 1, 2, 3]
        .map((index) => createRoundedRectanglePath(370, 456 + index * LINE_SPACING, 26, 26, 4))
        .join(' '),
    },
    items: { role: 'seam', path: createTextLines(420, 470, [400, 320, 370, 260]) },
    signatureLines: { role: 'seam', path: SIGNATURE_LINES },
    signature: { role: 'marking', path: SIGNATURE },
  },
};

export const RETURN_RECEIPT: Drawing = {
  subject: RECEIPT,
  isUpright: true,
  parts: {
    page: { role: 'paper', path: RECEIPT },
    title: { role: 'guide', path: createRoundedRectanglePath(480, 110, 240, 36, 8) },
    detailText: { role: 'guide', path: createTextLines(440, 226, [260, 320, 200]) },
    items: { role: 'seam', path: createTextLines(440, 410, [190, 150, 200, 130]) },
    amounts: { role: 'seam', path: createTextLines(700, 410, [60, 60, 60, 60]) },
    total: { role: 'seam', path: createRoundedRectanglePath(440, 590, 320, 56, 6) },
    barcode: {
      role: 'seam',
      path: [460, 478, 510, 528, 546, 582, 612, 630, 666, 684, 716, 740]
        .map((x) => `M${x},690 L${x},770`)
        .join(' '),
    },
  },
};
