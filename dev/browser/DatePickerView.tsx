import 'react-day-picker/style.css';

import { format, parseISO } from 'date-fns';
import { DayPicker } from 'react-day-picker';

import type { DatePickerViewProps } from '../../src/platform/views';

export function DatePickerView({ value, colorScheme, onChange }: DatePickerViewProps) {
  const selectedDate = parseISO(value);
  return (
    <DayPicker
      className={`calendar calendar-${colorScheme}`}
      mode="single"
      required
      fixedWeeks
      showOutsideDays
      weekStartsOn={1}
      defaultMonth={selectedDate}
      selected={selectedDate}
      onSelect={(date) => onChange(format(date, 'yyyy-MM-dd'))}
    />
  );
}
