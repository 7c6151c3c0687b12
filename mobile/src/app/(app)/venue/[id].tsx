import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryView, Screen, Text } from '@/components/ui';
import { Availability } from '@/components/venues/Availability';
import { FavoriteButton } from '@/components/venues/FavoriteButton';
import { VenueFacts } from '@/components/venues/VenueFacts';
import { useVenueQuery } from '@/store/venues';

const REFRESH_MS = 120_000;

export default function VenueScreen(): ReactElement {
  const { t } = useTranslation('venues');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVenueQuery({ params: { id } }, { pollingInterval: useIsFocused() ? REFRESH_MS : 0 });
  const venue = query.currentData;
  const startMatch = (): void => router.push({ pathname: '/match/new', params: { venueId: id, venueName: venue?.name } });
  return (
    <Screen
      title={venue?.name ?? t('picker.label')}
      actions={venue && <FavoriteButton venue={venue} />}
      footer={venue && <Button grow icon="play" label={t('detail.use')} onPress={startMatch} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(shown) => (
          <>
            <VenueFacts venue={shown} />
            <Availability venue={shown} />
            <Text variant="caption" center>
              {t(`source.${shown.source}`)}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
