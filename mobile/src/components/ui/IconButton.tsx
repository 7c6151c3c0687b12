import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, type ColorName } from '@/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  badge?: number;
  color?: ColorName;
  onDark?: boolean;
  /** No disc, for use inside a row or field. */
  plain?: boolean;
  large?: boolean;
  /** Makes it a toggle. */
  selected?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, badge = 0, color, onDark, plain, large, selected, disabled }: Props): ReactElement {
  const ink = color ?? (onDark || (selected && !plain) ? 'white' : 'ink');
  const disc = !plain && [onDark ? styles.glass : styles.card, selected && styles.selected];
  return (
    <Touchable
      label={label}
      {...(selected !== undefined && { role: 'switch', 'aria-checked': selected })}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, large && styles.large, disc]}
    >
      <Icon name={icon} size={large ? 22 : 20} color={ink} />
      <CountBadge count={badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  large: { width: 56, height: 56 },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  glass: { backgroundColor: colors.glass },
  selected: { backgroundColor: colors.green, borderColor: colors.green },
});
