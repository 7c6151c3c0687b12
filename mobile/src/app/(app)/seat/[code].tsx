import type { Match, SeatOffer } from '@padel/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayedWith } from '@/components/friends/PlayedWith';
import { Scoreboard } from '@/components/scoring/Scoreboard';
import { Button, EmptyState, ErrorNotice, QueryView, Screen, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { isGone } from '@/lib/http';
import { useClaimSeatMutation, useSeatOfferQuery } from '@/store/seats';

function Offer({ offer }: { offer: SeatOffer }): ReactElement {
  const { t } = useTranslation('friends');
  const dates = useDates();
  const name = offer.players.find(({ slot }) => slot === offer.slot)?.name;
  return (
    <>
      <EmptyState icon="tennisball" title={t('seat.offer', { owner: offer.ownerName, name })} message={t('seat.explanation')} />
      <Text variant="overline">{offer.state === 'live' ? t('playing.title') : dates.dayAndTime(offer.startedAt)}</Text>
      <Scoreboard match={offer} />
    </>
  );
}

function Claimed({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('friends');
  const live = match.state === 'live';
  const open = (): void => router.replace(live ? `/match/${match.id}/score` : `/match/${match.id}`);
  return (
    <Screen title={t('seat.title')} footer={<Button grow label={t('seat.openMatch')} iconAfter="arrow-forward" onPress={open} />}>
      <EmptyState icon="checkmark" title={t('seat.claimed')} message={t(live ? 'seat.claimedLive' : 'seat.claimedPast')} />
      <PlayedWith among={match.players.map(({ userId }) => userId)} />
    </Screen>
  );
}

export default function Seat(): ReactElement {
  const { t } = useTranslation(['friends', 'common']);
  const params = { code: useLocalSearchParams<{ code: string }>().code };
  const [claim, claiming] = useClaimSeatMutation();
  const offer = useSeatOfferQuery({ params }, { skip: claiming.isSuccess });
  if (claiming.data) return <Claimed match={claiming.data} />;

  const home = { label: t('common:goHome'), onPress: () => router.replace('/') };
  const missing = <EmptyState icon="link" tone="gold" title={t('seat.goneTitle')} message={t('seat.goneMessage')} action={home} />;
  if (isGone(claiming.error)) return <Screen title={t('seat.title')}>{missing}</Screen>;

  const footer = offer.data && !offer.error && (
    <Button grow label={t('seat.claim')} loading={claiming.isLoading} onPress={() => void claim({ params })} />
  );
  return (
    <Screen title={t('seat.title')} footer={footer}>
      <QueryView query={offer} missing={missing}>
        {(seat) => <Offer offer={seat} />}
      </QueryView>
      <ErrorNotice error={claiming.error} />
    </Screen>
  );
}
