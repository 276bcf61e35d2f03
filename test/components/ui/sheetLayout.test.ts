import { DISPLAYS } from '../../../dev/shared/displays';
import { getSheetLayout } from '../../../src/components/ui/sheetLayout';

test.each([
  ['phone', 1, 'bottom'],
  ['smallPhone', 1, 'bottom'],
  ['smallPhone', 2, 'inline'],
  ['landscape', 1, 'side'],
  ['landscape', 2, 'inline'],
  ['tabletop', 1, 'side'],
  ['fold', 1, 'bottom'],
])('on %s at text scale %i, a sheet’s buttons are %s', (displayName, fontScale, expected) => {
  const display = DISPLAYS[displayName];

  const layout = getSheetLayout({ ...display, fontScale, hasTwoPanes: display.width >= 640 });

  expect(layout.footerPosition).toBe(expected);
});
