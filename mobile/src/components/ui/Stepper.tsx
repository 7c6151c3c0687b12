import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Text } from './Text';

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  format?: (value: number) => string;
  hideLabel?: boolean;
};

export function Stepper({ label, value, min, max, step = 1, onChange, format = String, hideLabel }: Props): ReactElement {
  const { t } = useTranslation();
  // Rounded, so that steps of 0.1 do not drift.
  const move = (by: number): void => onChange(Math.min(max, Math.max(min, Number((value + by).toFixed(6)))));
  return (
    <Inline role="group" aria-label={label}>
      {!hideLabel && (
        <Text variant="strong" grow>
          {label}
        </Text>
      )}
      <IconButton icon="remove" label={t('less', { label })} disabled={value <= min} onPress={() => move(-step)} />
      <Text variant="figure" center aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton icon="add" label={t('more', { label })} disabled={value >= max} onPress={() => move(step)} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 40 },
});
