import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';

export default function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <EmptyState
        icon="compass-outline"
        title={t('goneTitle')}
        message={t('unknownPage')}
        action={{ label: t('goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
