import { DISPLAYS } from '../../../dev/shared/displays';
import { getCaptureLayout } from '../../../src/screens/Capture/captureLayout';

function getLayout(displayName, fontScale = 1) {
  const display = DISPLAYS[displayName];
  const isLandscape = display.width > display.height;
  return getCaptureLayout({ ...display, isLandscape, fontScale, isTextLarge: fontScale > 1 });
}

test('half open like a book, the viewfinder ends at the hinge and the controls start after it', () => {
  expect(getLayout('fold')).toMatchObject({
    direction: 'row',
    viewfinderStyle: { width: 342, marginRight: 16 },
  });
});

test('in tabletop posture, the viewfinder is between the status bar and the hinge', () => {
  expect(getLayout('tabletop')).toMatchObject({
    direction: 'column',
    viewfinderStyle: { height: 342 - 28, marginBottom: 16 },
  });
});

test.each([
  ['phone', 1, false],
  ['phone', 2, true],
  ['smallPhone', 1, true],
  ['landscape', 1, true],
])('%s at text scale %i has compact controls: %s', (displayName, fontScale, expected) => {
  expect(getLayout(displayName, fontScale).isCompact).toBe(expected);
});

test('a tablet lists every shot beside the viewfinder', () => {
  expect(getLayout('tablet').hasInlineChecklist).toBe(true);
});
