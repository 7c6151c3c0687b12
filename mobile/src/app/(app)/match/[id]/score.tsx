import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveScorer } from '@/components/scoring/LiveScorer';
import { EmptyState, Screen, Spinner } from '@/components/ui';
import { useFollowing, useMatchPart } from '@/store/scoring';

export default function ScoreMatch(): ReactElement {
  const { t } = useTranslation(['scoring', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  useFollowing(id, { scoring: true });
  const { known, ended, missing } = useMatchPart(id, ({ match, missing }) => ({
    known: match !== null,
    // Here or on another device. A match that only ran idle stays, since a late point reopens it.
    ended: match !== null && match.state !== 'live' && !match.closedIdle,
    missing,
  }));

  if (ended) return <Redirect href={`/match/${id}?ended=1`} />;
  if (known) return <LiveScorer matchId={id} />;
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
