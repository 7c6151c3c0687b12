import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Scanner } from '@/components/friends/Scanner';
import { Button, Screen } from '@/components/ui';

export default function Scan(): ReactElement {
  const { t } = useTranslation('friends');
  const search = (
    <Button grow variant="secondary" icon="search" label={t('search.open')} onPress={() => router.dismissTo('/friends?tab=search')} />
  );
  return (
    <Screen title={t('scan.open')} footer={search}>
      <Scanner />
    </Screen>
  );
}
