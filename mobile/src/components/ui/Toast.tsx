import { useEffect, useId, useSyncExternalStore, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { errorText } from '@/lib/errors';
import { createSignal } from '@/lib/signal';
import { colors, radius, shadows, sizes, spacing } from '@/theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Reveal } from './Reveal';
import { Text } from './Text';

type Message = { text: string; icon?: IconName; action?: Action };

const SHOWN_MS = 5000;
const current = createSignal<Message | null>(null);
// A sheet covers the app, so it has a host of its own, and only the newest host draws.
const hosts = createSignal<string[]>([]);

export function toast(text: string, options?: Omit<Message, 'text'>): void {
  current.set({ text, ...options });
  AccessibilityInfo.announceForAccessibility(text);
}

export function toastError(error: unknown): void {
  toast(errorText(error), { icon: 'alert-circle' });
}

export function ToastHost(): ReactElement {
  const id = useId();
  const insets = useSafeAreaInsets();
  const message = useSyncExternalStore(current.subscribe, current.get);
  const newest = useSyncExternalStore(hosts.subscribe, hosts.get).at(-1) === id;

  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => current.set(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  const act = (): void => {
    current.set(null);
    message?.action?.onPress();
  };
  const place = { bottom: insets.bottom + 96 };
  return (
    <View aria-live="polite" style={[styles.host, place]}>
      {message && newest && (
        <Reveal key={message.text} style={[styles.toast, !message.action && styles.passive]}>
          <Icon name={message.icon ?? 'checkmark-circle'} color="lime" />
          <Text variant="strong" color="white" style={styles.text}>
            {message.text}
          </Text>
          {message.action && <Button small variant="text" color="lime" label={message.action.label} onPress={act} style={styles.action} />}
        </Reveal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: sizes.column - spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.greenDark,
    ...shadows.sheet,
  },
  passive: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: spacing.md },
  action: { paddingHorizontal: spacing.xs },
});
