import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';

import type { DatePickerViewProps } from '../platform/views';

/** The picker works in the device's time zone. Noon exists on every day; midnight does not. */
export function DatePickerView({ value, colorScheme, onChange }: DatePickerViewProps) {
  return (
    <DatePicker
      mode="date"
      date={parseISO(`${value}T12:00`)}
      theme={colorScheme}
      onDateChange={(date) => onChange(lightFormat(date, 'yyyy-MM-dd'))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
