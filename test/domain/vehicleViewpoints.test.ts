import { GUIDED_SLOT_KEYS, SLOT_KEYS } from '../../src/domain/slots';
import { VIEWPOINTS } from '../../src/domain/vehicleViewpoints';

test('every guided slot has a position to stand in', () => {
  expect(GUIDED_SLOT_KEYS.filter((slotKey) => VIEWPOINTS[slotKey] === null)).toEqual([]);
});

test.each(SLOT_KEYS.filter((key) => key.endsWith('_left')))('%s is taken from the left', (key) => {
  expect(VIEWPOINTS[key].camera.x).toBeLessThan(0);
});

test.each(SLOT_KEYS.filter((key) => key.endsWith('_right')))(
  '%s is taken from the right',
  (key) => {
    expect(VIEWPOINTS[key].camera.x).toBeGreaterThan(0);
  },
);
