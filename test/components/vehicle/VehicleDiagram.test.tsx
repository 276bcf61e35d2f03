import { render, screen, userEvent } from '@testing-library/react-native';

import { VehicleDiagram } from '../../../src/components/vehicle/VehicleDiagram';

function createMarks(zone, count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `mark-${index}`,
    number: index + 1,
    origin: 'pickup',
    zone,
  }));
}

function renderDiagram(marks) {
  const onZonePress = jest.fn();
  render(<VehicleDiagram marks={marks} orientation="horizontal" onZonePress={onZonePress} />);
  return onZonePress;
}

test('pressing a zone reports it', async () => {
  const onZonePress = renderDiagram([]);

  await userEvent.press(screen.getByRole('button', { name: 'Rear left door' }));

  expect(onZonePress).toHaveBeenCalledWith('door_rear_left');
});

test('the label of a zone counts its marks', () => {
  renderDiagram(createMarks('bonnet', 2));

  expect(screen.getByRole('button', { name: 'Bonnet, 2 marks' })).toBeOnTheScreen();
});

test('pressing a mark that overflowed its zone reports the zone of the mark', async () => {
  const onZonePress = renderDiagram(createMarks('mirror_left', 6));

  await userEvent.press(screen.getByRole('button', { name: 'Damage 6, Left mirror' }));

  expect(onZonePress).toHaveBeenCalledWith('mirror_left');
});

test('a diagram without a handler has no buttons', () => {
  render(<VehicleDiagram marks={[]} orientation="vertical" />);

  expect(screen.queryAllByRole('button')).toEqual([]);
});
