import { getDetailPath } from '../../../src/components/vehicle/drawings/drawing';
import { getSlotDrawing } from '../../../src/components/vehicle/drawings/slotDrawings';
import { GUIDED_SLOT_KEYS, SLOT_KEYS } from '../../../src/domain/slots';

const POINT = /-?\d+(?:\.\d+)?,-?\d+(?:\.\d+)?/g;
const VALID_COMMANDS = /^(?:[ML]P ?|QP P ?|CP P P ?|Z ?)+$/;

test.each(SLOT_KEYS)('the outline of %s is well-formed path data', (slotKey) => {
  const { drawing } = getSlotDrawing(slotKey, 'fuel');

  const commands = `${drawing.subject} ${getDetailPath(drawing)}`.replace(POINT, 'P');

  expect(commands).toMatch(VALID_COMMANDS);
});

test('each of the 22 guided slots has its own outline', () => {
  const outlines = GUIDED_SLOT_KEYS.map((slotKey) => {
    const { drawing, isMirrored } = getSlotDrawing(slotKey, 'fuel');
    return `${isMirrored} ${getDetailPath(drawing)}`;
  });

  expect(new Set(outlines).size).toBe(22);
});

test('exactly the slots on the right are mirrored', () => {
  const mirroredSlotKeys = SLOT_KEYS.filter((key) => getSlotDrawing(key, 'fuel').isMirrored);

  expect(mirroredSlotKeys).toEqual(SLOT_KEYS.filter((key) => key.endsWith('_right')));
});

test.each([
  ['fuel', 'pump'],
  ['electric', 'battery'],
])('the energy level outline for %s power shows a %s', (powerType, partName) => {
  expect(getSlotDrawing('energy_level', powerType).drawing.parts).toHaveProperty(partName);
});
