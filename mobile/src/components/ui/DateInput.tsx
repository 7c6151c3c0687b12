import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useDates } from '@/lib/dates';
import { colors } from '@/theme';
import { Button } from './Button';
import type { DateInputProps } from './dateInputProps';
import { Inline } from './Layout';

export function DateInput({ label, value, onChange, mode = 'datetime', min, max }: DateInputProps): ReactElement {
  const dates = useDates();
  const picker = { value, minimumDate: min, maximumDate: max, onValueChange: (_: unknown, picked: Date) => onChange(picked) };

  if (Platform.OS === 'ios') {
    return (
      <Inline>
        <DateTimePicker
          {...picker}
          mode={mode}
          display="compact"
          locale={dates.locale}
          accentColor={colors.green}
          themeVariant="light"
          aria-label={label}
        />
      </Inline>
    );
  }

  // Android has one dialog for the day and another for the time.
  const opener = (part: 'date' | 'time', text: string): ReactElement => (
    <Button
      grow
      variant="outline"
      icon={part === 'date' ? 'calendar-outline' : 'time-outline'}
      label={text}
      name={`${label}: ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, mode: part })}
    />
  );
  return (
    <Inline>
      {mode !== 'time' && opener('date', dates.day(value))}
      {mode !== 'date' && opener('time', dates.time(value))}
    </Inline>
  );
}
