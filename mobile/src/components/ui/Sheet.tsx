import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Column, Inline } from './Layout';
import { Reveal } from './Reveal';
import { Text } from './Text';
import { ToastHost } from './Toast';

export type SheetProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Buttons, side by side, that stay in view. */
  footer?: ReactNode;
  /** False gives a tall sheet for a `List`, which scrolls by itself. */
  scroll?: boolean;
};

export function Sheet({ visible, onClose, title, subtitle, children, footer, scroll = true }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  const clearOfTop = { paddingTop: insets.top + spacing.xl };
  const clearOfBottom = { paddingBottom: insets.bottom + spacing.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, clearOfTop]}>
          <Reveal rise={48} style={[styles.sheet, !scroll && styles.tall, clearOfBottom]}>
            <View style={styles.grip} />
            <Column gap="none" style={styles.heading}>
              <Text variant="heading" heading={2} center>
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="caption" center>
                  {subtitle}
                </Text>
              )}
            </Column>
            <View style={styles.close}>
              <IconButton plain icon="close" color="muted" label={t('close')} onPress={onClose} />
            </View>
            {scroll ? (
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.tall]}>{children}</View>
            )}
            {footer && <Inline style={styles.footer}>{footer}</Inline>}
          </Reveal>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
    ...shadows.sheet,
  },
  tall: { flex: 1 },
  grip: { alignSelf: 'center', width: 40, height: 4, marginTop: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.line },
  heading: { paddingHorizontal: sizes.button, paddingTop: spacing.md, paddingBottom: spacing.sm },
  close: { position: 'absolute', top: spacing.lg, right: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
