import type { OwnPlayRequest } from '@padel/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerRow } from '@/components/friends/PlayerRow';
import { Button, Column, EmptyState, List, QueryView, Row, Rows, Section, Text, toastError } from '@/components/ui';
import { useNow } from '@/components/venues/useNow';
import { useDates } from '@/lib/dates';
import { formatLevel, joinFacts } from '@/lib/format';
import { useAcceptPlayRequestMutation, useCancelPlayRequestMutation, usePlayRequestsQuery } from '@/store/matchmaking';

type Window = { from: string; to: string };

const stillOpen = <Item extends Window>(items: Item[], now: number): Item[] => items.filter(({ to }) => Date.parse(to) > now);

function OwnRequest({ request, now }: { request: OwnPlayRequest; now: number }): ReactElement {
  const { t } = useTranslation('matchmaking');
  const dates = useDates();
  const [accept, accepting] = useAcceptPlayRequestMutation();
  const [cancel, cancelling] = useCancelPlayRequestMutation();
  const offers = stillOpen(request.offers, now);
  const span = ({ from, to }: Window): string =>
    `${dates.dayAndTime(from)} – ${isSameDay(from, to) ? dates.time(to) : dates.dayAndTime(to)}`;
  const levels = t('levels', { min: formatLevel(request.levelMin), max: formatLevel(request.levelMax) });
  const take = (id: string): void =>
    void accept({ params: { id }, body: { ownId: request.id } })
      .unwrap()
      .then(({ userId }) => router.push(`/messages/with/${userId}`), toastError);

  return (
    <Section title={span(request)}>
      <Column>
        <Text color="muted">{joinFacts(request.placeName, t('km', { km: request.radiusKm }), levels)}</Text>
        {offers.length === 0 && <Text>{t('noOffers')}</Text>}
        <Rows>
          {offers.map((offer) => (
            <PlayerRow
              key={offer.id}
              user={offer.user}
              fact={span(offer)}
              actions={
                <Button
                  small
                  label={t('accept')}
                  name={t('acceptName', { name: offer.user.displayName })}
                  disabled={accepting.isLoading}
                  onPress={() => take(offer.id)}
                />
              }
            />
          ))}
          <Row
            danger
            icon="close-circle-outline"
            label={t('cancel')}
            disabled={cancelling.isLoading}
            onPress={() =>
              void cancel({ params: { id: request.id } })
                .unwrap()
                .catch(toastError)
            }
          />
        </Rows>
      </Column>
    </Section>
  );
}

export function PlayersTab(): ReactElement {
  const { t } = useTranslation('matchmaking');
  const query = usePlayRequestsQuery();
  const now = useNow();
  const empty = <EmptyState icon="people-outline" title={t('emptyTitle')} message={t('emptyMessage')} />;
  return (
    <QueryView query={query}>
      {({ items }) => (
        <List
          items={stillOpen(items, now)}
          keyOf={({ id }) => id}
          renderItem={(request) => <OwnRequest request={request} now={now} />}
          empty={empty}
        />
      )}
    </QueryView>
  );
}
