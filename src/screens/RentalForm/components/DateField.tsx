import { useState } from 'react';
import { Keyboard } from 'react-native';

import { usePlatform } from '../../../components/PlatformContext';
import {
  Button,
  Field,
  Icon,
  Row,
  Sheet,
  Text,
  Touchable,
  useFieldStyles,
} from '../../../components/ui';
import { useToday } from '../../../components/useToday';
import { useTheme } from '../../../design-system';
import { formatCalendarDate, joinLabels } from '../../../domain/format';
import type { CalendarDate } from '../../../domain/types';

const LABEL = 'Planned return';

export function DateField({ value, onPress }: { value: CalendarDate | null; onPress(): void }) {
  const fieldStyles = useFieldStyles();
  const text = value ? formatCalendarDate(value, 'weekdayDate') : 'Choose a date';
  return (
    <Field label={LABEL}>
      <Touchable
        aria-label={joinLabels(LABEL, text)}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={fieldStyles.box}
      >
        <Row isSpread isFlexible>
          <Text color={value ? 'text' : 'textSecondary'}>{text}</Text>
          <Icon name="calendar-outline" color="textSecondary" />
        </Row>
      </Touchable>
    </Field>
  );
}

interface DateSheetProps {
  value: CalendarDate | null;
  onChange(value: CalendarDate | null): void;
  onClose(): void;
}

export function DateSheet({ value, onChange, onClose }: DateSheetProps) {
  const { DatePickerView } = usePlatform();
  const { colorScheme } = useTheme();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(value ?? today);
  const applyDate = (date: CalendarDate | null) => {
    onChange(date);
    onClose();
  };

  return (
    <Sheet
      title={LABEL}
      onClose={onClose}
      footer={
        <>
          <Button label="Set date" onPress={() => applyDate(selectedDate)} />
          {value && <Button label="Remove date" variant="plain" onPress={() => applyDate(null)} />}
        </>
      }
    >
      <DatePickerView value={selectedDate} colorScheme={colorScheme} onChange={setSelectedDate} />
    </Sheet>
  );
}
