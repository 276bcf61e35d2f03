import { DIAGRAM_SIZE } from '../../src/domain/vehicleDiagram';
import { ZONE_SHAPES } from '../../src/domain/vehicleZoneShapes';
import { ZONE_KEYS } from '../../src/domain/zones';
import { isInside, listPairs } from './geometryChecks';

test.each(ZONE_KEYS)('the anchor of %s lies in its touch target', (zone) => {
  expect(isInside(ZONE_SHAPES[zone].anchor, ZONE_SHAPES[zone].area)).toBe(true);
});

test('no two touch targets overlap', () => {
  const overlappingZones = listPairs(ZONE_KEYS).filter((zones) => {
    const [first, second] = zones.map((zone) => ZONE_SHAPES[zone].area);
    return (
      first.x < second.x + second.width &&
      second.x < first.x + first.width &&
      first.y < second.y + second.height &&
      second.y < first.y + first.height
    );
  });

  expect(overlappingZones).toEqual([]);
});

test('exactly the left zones lie left of the centre line', () => {
  const zones = ZONE_KEYS.filter((zone) => ZONE_SHAPES[zone].anchor.x < DIAGRAM_SIZE.width / 2);

  expect(zones).toEqual(ZONE_KEYS.filter((zone) => zone.endsWith('_left')));
});
