import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveScorer } from '@/components/scoring/LiveScorer';
import { EmptyState, Screen, Spinner } from '@/components/ui';
import { useScorer } from '@/store/scoring';

export default function ScoreMatch(): ReactElement {
  const { t } = useTranslation(['scoring', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const scorer = useScorer(id);
  const { match, missing } = scorer;

  // Ended here or on another device. A match that only ran idle stays, since a late point reopens it.
  if (match && match.state !== 'live' && !match.closedIdle) return <Redirect href={`/match/${id}?ended=1`} />;
  if (match) return <LiveScorer scorer={scorer} match={match} />;
  return (
    <Screen title={t('scorer.title')} offlineNotice={false}>
      {missing ? (
        <EmptyState
          icon={missing === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
          tone="gold"
          title={t(`scorer.${missing}`)}
          message={missing === 'offline' ? t('scorer.offlineHint') : undefined}
          action={{ label: t('common:goHome'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
