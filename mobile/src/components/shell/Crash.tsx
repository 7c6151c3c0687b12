import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { i18n } from '@/lib/i18n';
import { colors } from '@/theme';

/** Stands outside the providers, as they may be what failed. */
export function Crash({ retry }: ErrorBoundaryProps): ReactElement {
  // In a browser the usual cause is a screen's script that did not arrive, and React remembers that failure.
  const again = Platform.OS === 'web' ? () => location.reload() : retry;
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        tone="coral"
        title={i18n.t('crashTitle')}
        message={i18n.t('crashMessage')}
        action={{ label: i18n.t('retry'), onPress: again }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
