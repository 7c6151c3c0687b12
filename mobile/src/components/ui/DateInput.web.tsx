import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ChangeEvent, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, sizes } from '@/theme';
import type { DateInputProps } from './dateInputProps';
import { field } from './field';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: "yyyy-MM-dd'T'HH:mm" };

export function DateInput({ label, value, onChange, mode = 'datetime', min, max }: DateInputProps): ReactElement {
  // A half-typed date is no date yet, and must not be overwritten with the last whole one.
  const [draft, setDraft] = useState<string>();
  const written = (date: Date | undefined): string | undefined => date && lightFormat(date, PATTERNS[mode]);

  const change = ({ target: { value: text } }: ChangeEvent<HTMLInputElement>): void => {
    const day = lightFormat(value, PATTERNS.date);
    const time = lightFormat(value, PATTERNS.time);
    const typed = new Date({ date: `${text}T${time}`, time: `${day}T${text}`, datetime: text }[mode]);
    const whole = text !== '' && isValid(typed);
    setDraft(whole ? undefined : text);
    if (whole) onChange(typed);
  };

  return (
    <View style={[field.box, styles.box]}>
      <input
        type={mode === 'datetime' ? 'datetime-local' : mode}
        aria-label={label}
        value={draft ?? written(value)}
        min={mode === 'time' ? undefined : written(min)}
        max={mode === 'time' ? undefined : written(max)}
        onChange={change}
        onBlur={() => setDraft(undefined)}
        style={input}
      />
    </View>
  );
}

const input: CSSProperties = {
  minWidth: 0,
  height: sizes.touch,
  border: 0,
  background: 'none',
  font: `16px ${fonts.body}`,
  color: colors.ink,
};

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
});
