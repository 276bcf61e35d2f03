import { render } from '@testing-library/react-native';
import { useReservedRegions } from 'react-native-reserved-regions';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GeometryView } from '../../src/native/GeometryView';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reserved-regions', () => ({
  ReservedRegionsProvider: ({ children }) => children,
  useReservedRegions: jest.fn(),
}));

function renderGeometry(regions) {
  useReservedRegions.mockReturnValue(regions);
  const renderChildren = jest.fn(() => null);
  render(<GeometryView>{renderChildren}</GeometryView>);
  return renderChildren.mock.lastCall[0];
}

test('a vertical division is a book fold', () => {
  const { fold } = renderGeometry([
    { kind: 'division', frame: { x: 540, y: 0, width: 34, height: 720 } },
  ]);

  expect(fold).toEqual({ posture: 'book', start: 540, size: 34 });
});

test('a horizontal crease is a tabletop fold of size 0', () => {
  const { fold } = renderGeometry([
    { kind: 'division', frame: { x: 0, y: 420, width: 700, height: 0 } },
  ]);

  expect(fold).toEqual({ posture: 'tabletop', start: 420, size: 0 });
});

test('a camera cutout is not a fold', () => {
  const { fold } = renderGeometry([
    { kind: 'occlusion', frame: { x: 180, y: 0, width: 30, height: 40 } },
  ]);

  expect(fold).toBeNull();
});

test('passes on the safe area insets', () => {
  const insets = { top: 59, right: 0, bottom: 34, left: 0 };
  useSafeAreaInsets.mockReturnValue(insets);

  expect(renderGeometry([]).insets).toEqual(insets);
});
