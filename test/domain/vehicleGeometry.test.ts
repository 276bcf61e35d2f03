import fc from 'fast-check';

import { DIAGRAM_SIZE } from '../../src/domain/vehicleDiagram';
import { getMarkPositions } from '../../src/domain/vehicleMarks';
import { ZONE_SHAPES } from '../../src/domain/vehicleZoneShapes';
import { ZONE_KEYS } from '../../src/domain/zones';

const DIAGRAM_AREA = { x: 0, y: 0, ...DIAGRAM_SIZE };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

const createMarks = (zone, count) => Array.from({ length: count }, () => ({ zone }));

const marksArbitrary = fc.array(fc.record({ zone: fc.constantFrom(...ZONE_KEYS) }), {
  maxLength: 60,
  size: 'max',
});

function isInside({ x, y }, area, margin = 0) {
  return (
    x - margin >= area.x &&
    x + margin <= area.x + area.width &&
    y - margin >= area.y &&
    y + margin <= area.y + area.height
  );
}

function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}

function listOverlappingMarks(positions) {
  return listPairs(positions).filter(
    ([first, second]) =>
      Math.hypot(first.x - second.x, first.y - second.y) < first.radius + second.radius,
  );
}

describe('zone shapes', () => {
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
});

describe('getMarkPositions', () => {
  test('puts the only mark of a zone on its anchor, even beside a crowded zone', () => {
    const positions = getMarkPositions([...createMarks('bonnet', 30), { zone: 'windscreen' }]);

    expect(positions[30]).toMatchObject(ZONE_SHAPES.windscreen.anchor);
  });

  test('keeps four marks on a front door inside that door', () => {
    const positions = getMarkPositions(createMarks('door_front_left', 4));

    const { area } = ZONE_SHAPES.door_front_left;
    expect(positions.filter((position) => !isInside(position, area))).toEqual([]);
  });

  test('links a mark that does not fit to its zone', () => {
    const positions = getMarkPositions(createMarks('mirror_left', 6));

    expect(positions[5].leaderTarget).toEqual(ZONE_SHAPES.mirror_left.anchor);
  });

  test('never overlaps marks', () => {
    fc.assert(
      fc.property(
        marksArbitrary,
        (marks) => listOverlappingMarks(getMarkPositions(marks)).length === 0,
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps every mark whole inside the diagram', () => {
    fc.assert(
      fc.property(marksArbitrary, (marks) =>
        getMarkPositions(marks).every((mark) => isInside(mark, DIAGRAM_AREA, mark.radius)),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test.each([60, 500])('separates %i marks in one zone', (markCount) => {
    const positions = getMarkPositions(createMarks('light_rear_right', markCount));

    expect(listOverlappingMarks(positions)).toEqual([]);
  });
});
