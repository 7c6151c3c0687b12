import type { VenueDetail } from '@padel/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CourtDrawing, FigureTile, Inline, openLink, Row, Rows } from '@/components/ui';
import { directionsUrl } from '@/lib/maps';
import { useNow } from './useNow';

const UNKNOWN = '–';

export function VenueFacts({ venue }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation('venues');
  const now = useNow();
  const { address, courtCount, indoor, bookingUrl, slots } = venue;
  const free = slots.filter(({ status, end }) => status === 'free' && Date.parse(end) > now).length;
  return (
    <>
      <CourtDrawing style={styles.court} />
      <Inline style={styles.tiles}>
        <FigureTile figure={courtCount ?? UNKNOWN} caption={t('detail.courts')} tone={courtCount === null ? 'neutral' : 'green'} />
        <FigureTile
          figure={indoor === null ? UNKNOWN : t(indoor ? 'detail.yes' : 'detail.no')}
          caption={t('indoor')}
          tone={indoor === null ? 'neutral' : 'green'}
        />
        <FigureTile
          figure={slots.length > 0 ? free : UNKNOWN}
          caption={t('detail.freeSlots')}
          tone={slots.length > 0 ? 'green' : 'neutral'}
        />
      </Inline>
      <Rows>
        <Row role="link" icon="map-outline" label={address ?? t('detail.map')} onPress={() => openLink(directionsUrl(venue))} />
        {!!bookingUrl && (
          <Row
            role="link"
            icon="open-outline"
            label={t('detail.book')}
            detail={new URL(bookingUrl).hostname}
            onPress={() => openLink(bookingUrl)}
          />
        )}
      </Rows>
    </>
  );
}

const styles = StyleSheet.create({ court: { minHeight: 136 }, tiles: { alignItems: 'stretch' } });
