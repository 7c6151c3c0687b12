import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style'> & {
  /** The name for screen readers, where the text inside does not say it. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of everything that can be tapped: it has a role, and shrinks a little under the finger. */
export function Touchable({ label, role = 'button', style, ...rest }: Props): ReactElement {
  // Browsers press only real buttons with the space bar, but tabs, radios and switches must answer to it too.
  const keyboard = role !== 'button' && {
    onKeyDown: (event: GestureResponderEvent & { key: string }) => {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      rest.onPress?.(event);
    },
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...keyboard}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
