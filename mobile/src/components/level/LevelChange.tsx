import type { Match } from '@padel/contract';
import { LEVEL } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Inline, Tag, Text } from '@/components/ui';
import { formatLevel } from '@/lib/format';
import { useLevelExplanationQuery } from '@/store/levels';
import { useMe } from '@/store/session';
import { spacing, type Tone } from '@/theme';
import { ChangeTag } from './ChangeTag';
import { whyUnrated } from './pending';

function NoChange({ status, tone, text }: { status: string; tone: Tone; text: string }): ReactElement {
  const { t } = useTranslation('level');
  return (
    <Card testID="level-change" style={styles.card}>
      <Inline spread>
        <Text variant="overline">{t('title')}</Text>
        <Tag tone={tone} label={status} />
      </Inline>
      <Text variant="caption">{text}</Text>
    </Card>
  );
}

/** What an ended match did to the player's level, and why. `pending` says that the server does not have all of it yet. */
export function LevelChange({ match, pending }: { match: Match; pending?: boolean }): ReactElement | null {
  const { t } = useTranslation('level');
  const me = useMe();
  const played = match.players.some(({ userId }) => userId === me.id);
  const { currentData } = useLevelExplanationQuery({ params: { id: match.id } }, { skip: !played || !match.rated });
  if (!played || match.state === 'live' || match.state === 'setup') return null;

  const why = match.rated ? null : whyUnrated(match);
  if (why) return <NoChange tone="neutral" status={t('change.unrated')} text={t(`change.why.${why}`)} />;
  if (pending && !match.rated) return <NoChange tone="gold" status={t('pending')} text={t('change.pending')} />;
  const explained = currentData?.change;
  const change = explained ?? match.levelChange;
  if (!change) return <NoChange tone="gold" status={t('updating')} text={t('change.updating')} />;

  const [before, after] = [formatLevel(change.before), formatLevel(change.after)];
  return (
    <Card testID="level-change" style={styles.card}>
      <Inline spread>
        <Column gap="none">
          <Text variant="overline">{t('title')}</Text>
          <Text variant="title" color="muted" tabular accessibilityLabel={t('change.fromTo', { before, after })}>
            {`${before} → `}
            <Text variant="title" color={change.after < change.before ? 'coral' : 'green'} tabular>
              {after}
            </Text>
          </Text>
        </Column>
        <Column grow gap="xs" style={styles.side}>
          {currentData?.updating ? <Tag tone="gold" label={t('updating')} /> : <ChangeTag change={change.after - change.before} />}
          {explained && (
            <Text variant="caption" style={styles.chance}>
              {t(match.format === 'americano' ? 'change.chanceARound' : 'change.chance', { percent: Math.round(explained.chance * 100) })}
            </Text>
          )}
        </Column>
      </Inline>
      {explained && (
        <Text variant="caption">
          {explained.settlingMatch
            ? t('change.settling', { k: formatLevel(explained.k), number: explained.settlingMatch, total: LEVEL.settlingMatches })
            : t('change.settled', { k: formatLevel(explained.k) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  side: { alignItems: 'flex-end' },
  chance: { textAlign: 'right' },
});
