import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Row, Rows, Section } from '@/components/ui';
import { MatchCard } from './MatchCard';
import { useOwnMatches } from './useOwnMatches';

export function LastMatch(): ReactElement {
  const { t } = useTranslation('history');
  const { query, matches, isUnsent } = useOwnMatches();
  const last = matches.find((match) => match.endedAt);
  return (
    <Section title={t('lastMatch')} action={last && { label: t('title'), onPress: () => router.push('/history') }}>
      {last ? (
        <MatchCard match={last} unsent={isUnsent(last)} />
      ) : (
        <QueryView compact query={query}>
          {() => (
            <Rows>
              <Row icon="tennisball-outline" label={t('noMatches')} onPress={() => router.push('/match/new')} />
            </Rows>
          )}
        </QueryView>
      )}
    </Section>
  );
}
