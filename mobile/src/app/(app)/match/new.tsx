import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewMatchForm } from '@/components/scoring/NewMatchForm';
import { seatsFor } from '@/components/scoring/seats';
import { Screen, Spinner } from '@/components/ui';
import { useFriends } from '@/store/friends';
import { useNextSetup } from '@/store/scoring-setup';
import { useMe } from '@/store/session';

export default function NewMatch(): ReactElement {
  const { t } = useTranslation('scoring');
  const { players, venueId, venueName } = useLocalSearchParams<{ players?: string; venueId?: string; venueName?: string }>();
  const me = useMe();
  const { friends, query } = useFriends();
  const { setup, ready } = useNextSetup();

  if (!ready || (players && !query.data && !query.error)) {
    return (
      <Screen title={t('setup.title')}>
        <Spinner />
      </Screen>
    );
  }
  const initial = {
    ...setup,
    ...(players && { players: seatsFor(String(players).split(','), me, friends), firstServer: 1 as const }),
    ...(venueId && venueName && { venue: { id: String(venueId), name: String(venueName) } }),
  };
  // A friend who was asked for may only arrive with a later page of the list.
  return <NewMatchForm key={`${players && initial.players.length} ${venueId}`} initial={initial} />;
}
