import type { FoundVenue } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Inline, Row, Tag, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { isOutdated, venueSummary } from './describe';
import { FavoriteButton } from './FavoriteButton';

export function VenueRow({ venue, now }: { venue: FoundVenue; now: number }): ReactElement {
  const { t } = useTranslation('venues');
  const dates = useDates();
  const { nextFree } = venue;
  const summary = venueSummary(t, venue);
  const detail = (
    <Column grow gap="xs">
      <Column gap="none">
        {!!summary && <Text variant="caption">{summary}</Text>}
        {!!venue.address && (
          <Text variant="caption" numberOfLines={1}>
            {venue.address}
          </Text>
        )}
      </Column>
      {nextFree && (
        <Inline wrap gap="xs">
          <Tag icon="ellipse" label={t('slots.freeAt', { when: dates.dayAndTime(nextFree.start, now) })} />
          {isOutdated(nextFree.fetchedAt, now) && <Tag tone="gold" label={t('slots.outdated')} />}
        </Inline>
      )}
    </Column>
  );
  return (
    <Row
      label={venue.name}
      detail={detail}
      actions={<FavoriteButton plain venue={venue} />}
      onPress={() => router.push({ pathname: '/venue/[id]', params: { id: venue.id } })}
    />
  );
}
