import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '@/theme';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <View style={[styles.face, selected && styles.selected]}>
              <Text variant="label" color={selected ? 'white' : 'muted'} center numberOfLines={2}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touch, minHeight: sizes.touch, paddingVertical: spacing.xs },
  face: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: radius.sm },
  selected: { backgroundColor: colors.green },
});
