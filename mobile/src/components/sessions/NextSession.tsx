import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Row, Rows, Section } from '@/components/ui';
import { useNow } from '@/components/venues/useNow';
import { useSessionsQuery } from '@/store/sessions';
import { SessionCard } from './SessionCard';

export function NextSession(): ReactElement {
  const { t } = useTranslation('sessions');
  const query = useSessionsQuery();
  const now = useNow();
  const next = query.data?.items.find(
    ({ state, response, startAt, durationMin }) =>
      state === 'planned' && response !== 'no' && Date.parse(startAt) + durationMin * 60_000 > now,
  );
  return (
    <Section title={t('next')} action={next && { label: t('all'), onPress: () => router.push('/play?tab=sessions') }}>
      <QueryView compact query={query}>
        {() =>
          next ? (
            <SessionCard session={next} />
          ) : (
            <Rows>
              <Row icon="calendar-outline" label={t('plan')} onPress={() => router.push('/session/new')} />
            </Rows>
          )
        }
      </QueryView>
    </Section>
  );
}
