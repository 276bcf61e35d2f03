import { fitSize, getUprightSize } from '../../src/domain/photoGeometry';

test.each([1, 2, 3, 4])('orientation %d keeps width and height', (orientation) => {
  expect(getUprightSize({ width: 4, height: 3, orientation })).toEqual({ width: 4, height: 3 });
});

test.each([5, 6, 7, 8])('orientation %d swaps width and height', (orientation) => {
  expect(getUprightSize({ width: 4, height: 3, orientation })).toEqual({ width: 3, height: 4 });
});

test.each([[{ width: 200, height: 900 }], [{ width: 900, height: 150 }]])(
  'a 4:3 photo fits %j without cropping',
  (bounds) => {
    expect(fitSize({ width: 400, height: 300 }, bounds)).toEqual({ width: 200, height: 150 });
  },
);
