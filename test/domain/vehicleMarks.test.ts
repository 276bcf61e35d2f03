import fc from 'fast-check';

import { DIAGRAM_SIZE } from '../../src/domain/vehicleDiagram';
import { getMarkPositions } from '../../src/domain/vehicleMarks';
import { ZONE_SHAPES } from '../../src/domain/vehicleZoneShapes';
import { ZONE_KEYS } from '../../src/domain/zones';
import { isInside, listPairs } from './geometryChecks';

const DIAGRAM_AREA = { x: 0, y: 0, ...DIAGRAM_SIZE };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

const createMarks = (zone, count) => Array.from({ length: count }, () => ({ zone }));

const marksArbitrary = fc.array(fc.record({ zone: fc.constantFrom(...ZONE_KEYS) }), {
  maxLength: 60,
  size: 'max',
});

function listOverlappingMarks(positions) {
  return listPairs(positions).filter(
    ([first, second]) =>
      Math.hypot(first.x - second.x, first.y - second.y) < first.radius + second.radius,
  );
}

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
