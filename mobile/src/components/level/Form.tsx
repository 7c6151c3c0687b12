import type { LevelForm } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, grounds, Inline, QueryView, Row, Rows, Section, Text, Touchable } from '@/components/ui';
import { joinFacts } from '@/lib/format';
import { useLevelFormQuery } from '@/store/levels';
import { radius, sizes, spacing, tones } from '@/theme';

const TONE_OF = { won: tones.green, drawn: tones.neutral, lost: tones.coral };

export function Form(): ReactElement {
  const { t } = useTranslation('level');
  const query = useLevelFormQuery();

  const recordRow = (role: string, record: LevelForm['bestPartner']): ReactElement | null =>
    record && (
      <Row
        leading={<Avatar name={record.player.displayName} url={record.player.avatarUrl} />}
        label={record.player.displayName}
        detail={joinFacts(role, t('form.record', { won: record.won, lost: record.lost }))}
        onPress={() => router.push(`/player/${record.player.id}`)}
      />
    );

  return (
    <Section title={t('form.title')} trailing={<Text variant="caption">{t('form.latest')}</Text>}>
      <QueryView compact query={query}>
        {({ results, bestPartner, toughestOpponent }) => (
          <Rows>
            <Inline style={styles.results}>
              {results.map(({ matchId, result }) => (
                <Touchable
                  key={matchId}
                  role="link"
                  label={t(`form.result.${result}`)}
                  onPress={() => router.push(`/match/${matchId}`)}
                  style={[styles.result, grounds[TONE_OF[result].ground]]}
                >
                  <Text variant="figure" color={TONE_OF[result].text}>
                    {t(`form.letter.${result}`)}
                  </Text>
                </Touchable>
              ))}
            </Inline>
            {recordRow(t('form.bestPartner'), bestPartner)}
            {recordRow(t('form.toughestOpponent'), toughestOpponent)}
          </Rows>
        )}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  results: { padding: spacing.lg },
  result: { flex: 1, maxWidth: 64, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
