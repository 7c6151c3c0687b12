import type { Match } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RacketPicker } from '@/components/rackets/RacketPicker';
import { rulesText } from '@/components/scoring/format';
import { Avatar, Row, Rows, Section, toastError } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { joinFacts } from '@/lib/format';
import { useSetOwnRacketMutation } from '@/store/history';
import { useMe } from '@/store/session';

export function MatchFacts({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { t: scoring } = useTranslation('scoring');
  const dates = useDates();
  const me = useMe();
  const [setRacket] = useSetOwnRacketMutation();
  const { venue } = match;
  const own = match.players.find(({ userId }) => userId === me.id);
  const changeRacket = (racket: { id: string } | null): void =>
    void setRacket({ params: { id: match.id }, body: { racketId: racket?.id ?? null } })
      .unwrap()
      .catch(toastError);
  return (
    <Section title={t('summary.details')}>
      <Rows>
        <Row icon="calendar-outline" label={dates.dayAndTime(match.endedAt ?? match.startedAt)} detail={rulesText(match, scoring)} />
        {venue && <Row icon="location-outline" label={venue.name} onPress={() => router.push(`/venue/${encodeURIComponent(venue.id)}`)} />}
        {own && <RacketPicker value={own.racket} onChange={changeRacket} />}
        {match.players.map(({ slot, userId, name, avatarUrl, deleted, racket }) => (
          <Row
            key={slot}
            leading={<Avatar name={name} url={avatarUrl} size={36} ring={userId ? undefined : 'line'} />}
            label={deleted ? t('common:deletedPlayer') : name}
            detail={joinFacts(!userId && t('filter.guest'), userId !== me.id && racket?.name)}
            onPress={userId && !deleted ? () => router.push(`/player/${userId}`) : undefined}
          />
        ))}
      </Rows>
    </Section>
  );
}
