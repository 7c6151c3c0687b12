import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadows, sizes, spacing, type ColorName } from '@/theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** What a section, notice or empty state offers to do. */
export type Action = { label: string; onPress: () => void; icon?: IconName };

const inkOf = {
  primary: 'white',
  secondary: 'ink',
  outline: 'ink',
  text: 'green',
  danger: 'coral',
  lime: 'ink',
  glass: 'white',
} as const satisfies Record<string, ColorName>;

type Props = Action & {
  variant?: keyof typeof inkOf;
  /** A fuller name for screen readers, such as "Remove Lena's phone" for "Remove". */
  name?: string;
  iconAfter?: IconName;
  color?: ColorName;
  small?: boolean;
  grow?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Button(props: Props): ReactElement {
  const { label, name, onPress, variant = 'primary', icon, iconAfter, small, grow, loading, disabled, style, testID } = props;
  const ink = props.color ?? inkOf[variant];
  return (
    <Touchable
      label={name ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, styles[variant], small && styles.small, grow && styles.grow, style]}
    >
      {variant === 'primary' && <Gradient style={styles.fill} />}
      <View style={styles.content}>
        {loading ? <Spinner small color={ink} /> : icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant={small ? 'label' : 'button'} color={ink} center style={styles.label}>
          {label}
        </Text>
        {iconAfter && <Icon name={iconAfter} size={18} color={ink} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.button, justifyContent: 'center', paddingHorizontal: spacing.xl, borderRadius: radius.pill },
  small: { minHeight: sizes.touch, minWidth: sizes.touch, paddingHorizontal: spacing.lg },
  grow: { flex: 1, paddingHorizontal: spacing.md },
  fill: { ...StyleSheet.absoluteFill, borderRadius: radius.pill },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.green, ...shadows.raised },
  secondary: { backgroundColor: colors.field, borderWidth: 1, borderColor: colors.line },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  text: { minHeight: sizes.touch, paddingHorizontal: spacing.md },
  danger: { backgroundColor: colors.coralTint },
  lime: { backgroundColor: colors.lime },
  glass: { backgroundColor: colors.glass },
});
