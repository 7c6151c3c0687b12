import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, Row, Rows } from '@/components/ui';
import { useDefaultRacket } from '@/store/rackets';

export function RacketsCard(): ReactElement {
  const { t } = useTranslation('rackets');
  const racket = useDefaultRacket();
  return (
    <Rows>
      <Row
        leading={<IconDisc square icon="tennisball-outline" />}
        label={t('title')}
        detail={racket?.name ?? t('pitch')}
        onPress={() => router.push('/rackets')}
      />
    </Rows>
  );
}
