import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnEntry } from '@/components/tournaments/OwnEntry';
import { RegisterSheet } from '@/components/tournaments/RegisterSheet';
import { standingOf } from '@/components/tournaments/standing';
import { TournamentFacts } from '@/components/tournaments/TournamentFacts';
import { Button, Column, EmptyState, IconButton, Inline, Notice, QueryView, Screen, Tag, Text } from '@/components/ui';
import { useSeesTournaments, useTournamentQuery } from '@/store/tournaments';

export default function TournamentScreen(): ReactElement {
  const { t } = useTranslation('tournaments');
  const { id } = useLocalSearchParams<{ id: string }>();
  const allowed = useSeesTournaments();
  const query = useTournamentQuery({ params: { id } }, { skip: !allowed });
  const [registering, setRegistering] = useState(false);
  const tournament = query.currentData;

  if (!allowed) {
    return (
      <Screen title={t('one')}>
        <EmptyState icon="trophy-outline" tone="violet" title={t('austriaOnly.title')} message={t('austriaOnly.message')} />
      </Screen>
    );
  }
  const send = (): void => router.push({ pathname: '/messages/share', params: { type: 'tournament', refId: id } });
  const heading = tournament && (
    <Column gap="sm">
      <Text variant="title" color="white" heading={2}>
        {tournament.name}
      </Text>
      <Inline>
        <Tag tone="violet" label={t(`standing.${standingOf(tournament)}`)} />
      </Inline>
    </Column>
  );
  const footer = tournament && !tournament.registration && (
    <Button grow disabled={tournament.entries !== 'open'} label={t(`action.${tournament.entries}`)} onPress={() => setRegistering(true)} />
  );
  return (
    <Screen
      title={t('one')}
      banner="violet"
      bannerContent={heading}
      actions={tournament && <IconButton onDark icon="share-outline" label={t('send')} onPress={send} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(shown) => (
          <>
            {shown.entries === 'withdrawn' && <Notice tone="coral" text={t('withdrawn')} />}
            <OwnEntry tournament={shown} onChange={() => setRegistering(true)} />
            <TournamentFacts tournament={shown} />
            <Text variant="caption" center>
              {t(`source.${shown.source}`)}
            </Text>
            {registering && <RegisterSheet tournament={shown} onClose={() => setRegistering(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
