import type { Match } from '@padel/contract';
import { otherTeam } from '@padel/rules';
import { Image } from 'expo-image';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { playerName, resultText, teamName } from '@/components/scoring/format';
import { Column, CourtLines, Inline, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { joinFacts } from '@/lib/format';
import { PHOTO_SIZE } from '@/lib/resultPhoto';
import { colors, spacing } from '@/theme';

type Props = { match: Match; photo: string | null; ref: Ref<View> };

const WIDEST = 420;

/** The picture is for others, so it does not follow this device's text size. */
const FIXED = { color: 'white', allowFontScaling: false } as const;

/** The result over a photo, winners first, or over a court until there is one. */
export function ResultPicture({ match, photo, ref }: Props): ReactElement {
  const { t } = useTranslation('health');
  const dates = useDates();
  const { americano, decided, winner } = match.score;
  const side = winner ?? 'A';
  // A multiple of 4 gives a whole height; a fraction would leave a hairline in the capture.
  const size = { width: Math.floor(Math.min(useWindowDimensions().width - 2 * spacing.lg, WIDEST) / 4) * 4 };
  return (
    <View ref={ref} collapsable={false} testID="result-picture" style={[styles.picture, size]}>
      {photo && <Image source={{ uri: photo }} accessibilityLabel={t('photo.yours')} style={StyleSheet.absoluteFill} />}
      <View style={styles.above}>{!photo && <CourtLines />}</View>
      <Column gap="xs" style={styles.result}>
        <Text variant="label" {...FIXED}>
          {joinFacts(dates.date(match.startedAt), match.venue?.name, decided ? undefined : t('photo.unfinished'))}
        </Text>
        {americano ? (
          americano.standings.map(({ slot, place, points }) => (
            <Inline key={slot}>
              <Text variant="section" grow {...FIXED} color={place === 1 ? 'lime' : 'white'}>
                {joinFacts(`${place}`, playerName(match.players, slot))}
              </Text>
              <Text variant="section" {...FIXED}>
                {points}
              </Text>
            </Inline>
          ))
        ) : (
          <>
            <Text variant="section" {...FIXED} color={winner ? 'lime' : 'white'}>
              {teamName(match, side)}
            </Text>
            <Text variant="display" {...FIXED}>
              {resultText(match, side).replaceAll(' ', '\u00a0')}
            </Text>
            <Text variant="section" {...FIXED}>
              {teamName(match, otherTeam(side))}
            </Text>
          </>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', aspectRatio: PHOTO_SIZE.width / PHOTO_SIZE.height, backgroundColor: colors.green },
  above: { flex: 1 },
  result: { padding: spacing.lg, backgroundColor: colors.photoScrim },
});
