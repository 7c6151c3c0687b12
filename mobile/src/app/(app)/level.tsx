import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from '@/components/level/ChartCard';
import { Form } from '@/components/level/Form';
import { LevelBanner } from '@/components/level/LevelBanner';
import { usePendingCount } from '@/components/level/pending';
import { Ranking } from '@/components/level/Ranking';
import { Card, EmptyState, IconButton, Notice, Screen, Sheet, Text } from '@/components/ui';
import { topicsChanged } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { useLevelQuery } from '@/store/levels';
import { useMe } from '@/store/session';

const EXPLANATION = ['scale', 'chance', 'step', 'order'] as const;

export default function Level(): ReactElement {
  const { t } = useTranslation('level');
  const { compare } = useLocalSearchParams<{ compare?: string }>();
  const dispatch = useAppDispatch();
  const me = useMe();
  const { data: overview } = useLevelQuery();
  const pending = usePendingCount();
  const [explaining, setExplaining] = useState(false);
  const hasPlayed = (overview ?? me).levelMatches > 0;
  const start = { label: t('empty.action'), onPress: () => router.push('/match/new') };

  return (
    <Screen
      title={t('title')}
      banner="green"
      bannerContent={<LevelBanner overview={overview} />}
      actions={<IconButton onDark icon="help" label={t('how.title')} onPress={() => setExplaining(true)} />}
      onRefresh={() => dispatch(topicsChanged(['levels']))}
    >
      {pending > 0 && <Notice icon="time-outline" text={t('pendingNotice', { count: pending })} />}
      {overview?.updating && <Notice icon="time-outline" text={t('updatingNotice')} />}
      {hasPlayed || compare ? (
        <ChartCard key={compare} friendId={compare} />
      ) : (
        <Card>
          <EmptyState icon="trending-up" title={t('empty.title')} message={t('empty.message')} action={start} />
        </Card>
      )}
      <Ranking />
      {hasPlayed && <Form />}
      <Sheet visible={explaining} title={t('how.title')} onClose={() => setExplaining(false)}>
        {EXPLANATION.map((part) => (
          <Text key={part}>{t(`how.${part}`)}</Text>
        ))}
      </Sheet>
    </Screen>
  );
}
