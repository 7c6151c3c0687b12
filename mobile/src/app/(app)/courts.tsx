import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '@/components/ui';
import { CourtFinder } from '@/components/venues/CourtFinder';

export default function CourtsScreen(): ReactElement {
  const { t } = useTranslation('venues');
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={<IconButton icon="add" label={t('add.title')} onPress={() => router.push('/venue/new')} />}
    >
      <CourtFinder />
    </Screen>
  );
}
