import { render } from '@testing-library/react-native';
import DatePicker from 'react-native-date-picker';

import { DatePickerView } from '../../src/native/DatePickerView';

jest.mock('react-native-date-picker', () => jest.fn(() => null));

function renderPicker(onChange = jest.fn()) {
  render(<DatePickerView value="2026-03-29" colorScheme="dark" onChange={onChange} />);
  return DatePicker.mock.lastCall[0];
}

test('shows the calendar date at local noon', () => {
  expect(renderPicker().date).toEqual(new Date(2026, 2, 29, 12));
});

test.each([0, 23])('reports the local calendar date at hour %d', (hour) => {
  const onChange = jest.fn();

  renderPicker(onChange).onDateChange(new Date(2026, 11, 31, hour, 30));

  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});

test('follows the app’s colour scheme', () => {
  expect(renderPicker().theme).toBe('dark');
});
