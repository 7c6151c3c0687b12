import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { setPageTitle } from '@/lib/page';
import { colors, spacing } from '@/theme';

const CASE = { width: 300, height: 360 };

/** Fills a watch-sized window, and draws a watch in a larger one. */
export function WatchCase({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('watch');
  const { width, height } = useWindowDimensions();
  useEffect(() => setPageTitle(t('title')), [t]);
  return (
    <View role="main" style={styles.page}>
      <StatusBar style="light" />
      <View style={[styles.screen, width > CASE.width && height > CASE.height && styles.bezel]}>{children}</View>
    </View>
  );
}

/** A face whose content may be taller than the watch. */
export function Face({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} showsVerticalScrollIndicator={false} contentContainerStyle={styles.face}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.night },
  screen: { flex: 1, width: '100%', maxWidth: CASE.width, maxHeight: CASE.height, padding: spacing.xs },
  bezel: { overflow: 'hidden', padding: spacing.lg, borderWidth: 8, borderColor: colors.nightRaised, borderRadius: 56 },
  face: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xs },
});
