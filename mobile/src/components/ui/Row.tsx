import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type RowProps = {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A second line: text, or an element such as a `Tag`. */
  detail?: ReactNode;
  value?: string;
  /** Replaces the chevron and is part of the row's target. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row's target. */
  actions?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio, a checkbox or a switch, with `checked`. */
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  highlighted?: boolean;
  danger?: boolean;
  disabled?: boolean;
  testID?: string;
};

export function Row(props: RowProps): ReactElement {
  const { label, icon, leading, detail, value, trailing, actions, onPress, role, checked, highlighted, danger, disabled, testID } = props;
  const leadsOn = onPress && !danger && !actions && checked === undefined;
  const mark = checked ? (
    <Icon name="checkmark-circle" size={22} color="green" />
  ) : (
    leadsOn && <Icon name="chevron-forward" size={16} color="muted" />
  );
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={danger ? 'coral' : 'green'} />)}
      <Column grow gap="none">
        <Text variant="strong" color={danger ? 'coral' : 'ink'} numberOfLines={2}>
          {label}
        </Text>
        {!!detail && (typeof detail === 'string' ? <Text variant="caption">{detail}</Text> : <Inline wrap>{detail}</Inline>)}
      </Column>
      {!!value && (
        <Text variant="caption" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? mark}
    </>
  );
  return (
    <Inline gap="none" testID={testID} style={highlighted && styles.highlighted}>
      {onPress ? (
        <Touchable role={role} aria-checked={role && checked} disabled={disabled} onPress={() => onPress()} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {actions && <Inline style={styles.actions}>{actions}</Inline>}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    outlineOffset: -3,
  },
  highlighted: { backgroundColor: colors.greenTint },
  value: { maxWidth: '50%', textAlign: 'right' },
  actions: { paddingRight: spacing.md, paddingVertical: spacing.xs },
});
