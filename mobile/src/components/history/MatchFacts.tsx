import type { Match } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rulesText } from '@/components/scoring/format';
import { Avatar, Row, Rows, Section } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { joinFacts } from '@/lib/format';

export function MatchFacts({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { t: scoring } = useTranslation('scoring');
  const dates = useDates();
  const { venue } = match;
  return (
    <Section title={t('summary.details')}>
      <Rows>
        <Row icon="calendar-outline" label={dates.dayAndTime(match.endedAt ?? match.startedAt)} detail={rulesText(match, scoring)} />
        {venue && <Row icon="location-outline" label={venue.name} onPress={() => router.push(`/venue/${encodeURIComponent(venue.id)}`)} />}
        {match.players.map(({ slot, userId, name, avatarUrl, deleted, racket }) => (
          <Row
            key={slot}
            leading={<Avatar name={name} url={avatarUrl} size={36} ring={userId ? undefined : 'line'} />}
            label={deleted ? t('common:deletedPlayer') : name}
            detail={joinFacts(!userId && t('filter.guest'), racket?.name)}
            onPress={userId && !deleted ? () => router.push(`/player/${userId}`) : undefined}
          />
        ))}
      </Rows>
    </Section>
  );
}
