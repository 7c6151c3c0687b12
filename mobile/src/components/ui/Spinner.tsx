import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, spacing, type ColorName } from '@/theme';

export function Spinner({ small, color = 'green' }: { small?: boolean; color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} size={small ? 18 : 28} color={colors[color]} style={!small && styles.alone} />;
}

const styles = StyleSheet.create({
  alone: { padding: spacing.xl },
});
