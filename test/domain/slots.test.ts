import { getOptionalSlotKeys, getSlot, GUIDED_SLOT_KEYS } from '../../src/domain/slots';

test.each([
  ['exterior', 8],
  ['wheels', 4],
  ['glass', 4],
  ['interior', 4],
  ['odometer', 1],
  ['energy', 1],
])('the %s group has %d guided shots', (group, shotCount) => {
  const slotKeys = GUIDED_SLOT_KEYS.filter((slotKey) => getSlot(slotKey, 'fuel').group === group);

  expect(slotKeys).toHaveLength(shotCount);
});

test.each([
  ['electric', true],
  ['fuel', false],
])('for a %s car, the charging cable is offered: %s', (powerType, isOffered) => {
  expect(getOptionalSlotKeys(powerType).includes('extra_charging_cable')).toBe(isOffered);
});
