import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, spacing } from '@/theme';
import { field } from './field';
import { Labelled, type Caption } from './Labelled';

export type TextFieldProps = TextInputProps & Caption & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, hideLabel, style, ...input }: TextFieldProps): ReactElement {
  return (
    <Labelled label={label} hint={hint} error={error} hideLabel={hideLabel}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted}
        {...input}
        style={[field.box, field.text, input.multiline && styles.multiline, !!error && field.invalid, style]}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
