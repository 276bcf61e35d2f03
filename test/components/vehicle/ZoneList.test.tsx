import { render, screen, userEvent } from '@testing-library/react-native';

import { ZoneList } from '../../../src/components/vehicle/ZoneList';
import { ZONES } from '../../../src/domain/zones';

test('every zone has a row', () => {
  render(<ZoneList marks={[]} onSelect={jest.fn()} />);

  const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual(Object.values(ZONES).map(({ label }) => label));
});

test('pressing a row selects its zone', async () => {
  const onSelect = jest.fn();
  render(<ZoneList marks={[]} onSelect={onSelect} />);

  await userEvent.press(screen.getByRole('button', { name: 'Right sill' }));

  expect(onSelect).toHaveBeenCalledWith('sill_right');
});
