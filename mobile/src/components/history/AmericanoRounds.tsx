import type { Match } from '@padel/contract';
import { leaderOf, TEAMS, type SetRecord } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pairText, playerName } from '@/components/scoring/format';
import { Card, Column, Inline, Section, Text } from '@/components/ui';
import { joinFacts } from '@/lib/format';
import { useSetFact } from './GameByGame';

export function AmericanoRounds({ match, records }: { match: Match; records: readonly SetRecord[] }): ReactElement | null {
  const { t } = useTranslation('history');
  const factOf = useSetFact();
  const rounds = match.score.americano?.rounds ?? [];
  if (rounds.length === 0) return null;
  return (
    <Section title={t('summary.rounds')}>
      <Card>
        {rounds.map(({ pairing, points }, index) => {
          const [left, right] = TEAMS.map((team) => (
            <Text key={team} variant={leaderOf(points) === team ? 'label' : 'caption'} grow center>
              {joinFacts(...pairing[team].map((slot) => playerName(match.players, slot)))}
            </Text>
          ));
          return (
            <Column key={index} gap="none">
              <Text variant="overline" center>
                {joinFacts(t('round', { number: index + 1 }), factOf(records[index]))}
              </Text>
              <Inline>
                {left}
                <Text variant="heading" tabular>
                  {pairText(points)}
                </Text>
                {right}
              </Inline>
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}
