import type { Match } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, CourtLines, Gradient, Inline, Row, Rows, Tag, Text } from '@/components/ui';
import { useLocalMatches } from '@/store/scoring';
import { useNextSetup } from '@/store/scoring-setup';
import { colors, radius, shadows, spacing } from '@/theme';
import { rulesText, scoreLine, teamName } from './format';
import { Scoreboard } from './Scoreboard';

const newMatch = (): void => router.push('/match/new');
const resume = ({ id }: Match): void => router.push(`/match/${id}/score`);

function StartHero(): ReactElement {
  const { t } = useTranslation('scoring');
  const { setup } = useNextSetup();
  return (
    <Gradient name="soft" style={[styles.hero, styles.start]}>
      <View style={styles.court}>
        <CourtLines onTint />
      </View>
      <View style={styles.words}>
        <Text variant="overline" color="green">
          {rulesText(setup.rules, t)}
        </Text>
        <Text variant="title" heading={2} style={styles.question}>
          {t('hero.ready')}
        </Text>
      </View>
      <Button icon="play" label={t('hero.start')} onPress={newMatch} style={styles.startButton} />
    </Gradient>
  );
}

function ResumeHero({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('scoring');
  return (
    <Gradient style={styles.hero}>
      <Inline>
        <Tag tone="lime" icon="ellipse" label={t('scorer.live')} />
        <Text variant="overline" color="white" heading={2} grow numberOfLines={1}>
          {rulesText(match, t)}
        </Text>
      </Inline>
      <Scoreboard match={match} points />
      <Inline>
        <Button grow variant="lime" icon="play" label={t('hero.resume')} onPress={() => resume(match)} />
        <Button variant="text" color="white" label={t('hero.another')} onPress={newMatch} />
      </Inline>
    </Gradient>
  );
}

/** Start a match, or resume the newest running one with its live score. */
export function HomeHero(): ReactElement {
  const { t } = useTranslation('scoring');
  const [newest, ...older] = useLocalMatches().running;
  if (!newest) return <StartHero />;
  return (
    <>
      <ResumeHero match={newest} />
      {older.length > 0 && (
        <Rows>
          {older.map((match) => (
            <Row
              key={match.id}
              icon="play-circle-outline"
              label={t('versus', { A: teamName(match, 'A'), B: teamName(match, 'B') })}
              detail={scoreLine(match.score)}
              onPress={() => resume(match)}
            />
          ))}
        </Rows>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.green,
    ...shadows.raised,
  },
  start: { padding: 20, backgroundColor: colors.greenTint },
  // Only half a court shows, running off the card's edge.
  court: { position: 'absolute', top: -10, bottom: -6, left: '68%', width: 290 },
  words: { maxWidth: '76%', gap: spacing.xs },
  question: { maxWidth: 200 },
  startButton: { alignSelf: 'flex-start', paddingHorizontal: spacing.xxl },
});
