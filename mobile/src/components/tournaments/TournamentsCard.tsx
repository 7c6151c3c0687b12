import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, grounds, Icon, IconDisc, Inline, Text } from '@/components/ui';
import { useSeesTournaments } from '@/store/tournaments';

export function TournamentsCard(): ReactElement | null {
  const { t } = useTranslation('tournaments');
  if (!useSeesTournaments()) return null;
  return (
    <Card style={grounds.violet} onPress={() => router.push('/play?tab=tournaments')}>
      <Inline gap="md">
        <IconDisc square icon="trophy" tone="glass" />
        <Column grow gap="none">
          <Text variant="strong" color="white">
            {t('title')}
          </Text>
          <Text variant="caption" color="white">
            {t('pitch')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={16} color="white" />
      </Inline>
    </Card>
  );
}
