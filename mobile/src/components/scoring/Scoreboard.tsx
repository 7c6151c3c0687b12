import { figureOf, leaderOf, otherTeam, TEAMS, type Pairing, type Score, type Slot, type Team } from '@padel/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { joinFacts } from '@/lib/format';
import { colors, radius, shadows } from '@/theme';
import { boardSizes } from './boardSizes';
import { pairingIn, playerName, scoreLine, teamInWords, type Scored } from './format';

type Props = {
  match: Scored;
  /** Adds the running game's points and the server's ball, where no pads show them. */
  points?: boolean;
  /** For a near-black ground. */
  dark?: boolean;
  /** 1 on a phone; larger for a TV. */
  scale?: number;
};

type RowProps = Pick<Props, 'dark' | 'scale'> &
  Pick<Scored, 'players'> &
  Pick<Score, 'sets' | 'tiebreaks' | 'winner'> & {
    team: Team;
    pair: Pairing[Team];
    /** Each of these is null where the row does not show it. */
    games: number | null;
    points: string | null;
    server: Slot | null;
  };

// It takes only what it shows, so most points leave it alone.
const TeamRow = memo(function TeamRow(props: RowProps) {
  const { team, pair, players, sets, tiebreaks, winner, games, points, server, dark, scale = 1 } = props;
  const size = boardSizes(scale);
  const [ink, quiet] = dark ? (['white', 'onGreen'] as const) : (['ink', 'muted'] as const);
  // On a TV each player has a line, so that the ball shows who serves.
  const lines = scale > 2 ? pair.map((slot) => [slot]) : [pair];
  const fixed = { allowFontScaling: false, tabular: true, center: true, variant: 'heading' } as const;

  return (
    <View style={[styles.row, size.row, team === 'B' && [styles.second, dark && styles.secondDark]]}>
      <View style={[styles.mark, size.mark, styles[team]]} />
      <View style={styles.lines}>
        {lines.map((slots) => (
          <View key={slots[0]} style={[styles.names, size.names]}>
            <Text
              variant="strong"
              color={ink}
              numberOfLines={3 - lines.length}
              maxFontSizeMultiplier={1.3}
              style={[styles.name, size.name]}
            >
              {joinFacts(...slots.map((slot) => playerName(players, slot)))}
            </Text>
            {server && slots.includes(server) && <Icon name="tennisball" size={13 * scale} color={dark ? 'lime' : 'green'} />}
            {winner === team && <Icon name="trophy" size={14 * scale} color={dark ? 'gold' : 'goldText'} />}
          </View>
        ))}
      </View>
      {sets.map((set, index) => {
        const tiebreak = tiebreaks[index];
        const color = leaderOf(set) === otherTeam(team) ? quiet : ink;
        return (
          <View key={index} style={[styles.set, size.set]}>
            <Text {...fixed} color={color} style={size.figure}>
              {figureOf(set, team)}
            </Text>
            {tiebreak && (
              <Text {...fixed} color={color} style={size.tiebreak}>
                {figureOf(tiebreak, team)}
              </Text>
            )}
          </View>
        );
      })}
      {games !== null && (
        <View style={[size.box, dark ? styles.gamesDark : styles.games]}>
          <Text {...fixed} color={ink} style={size.figure} testID={`games-${team}`}>
            {games}
          </Text>
        </View>
      )}
      {points !== null && (
        <View style={[size.box, dark ? styles.pointsDark : styles.points]}>
          <Text {...fixed} color={dark ? 'ink' : 'white'} style={size.figure} testID={`board-points-${team}`}>
            {points}
          </Text>
        </View>
      )}
    </View>
  );
});

/** A row for each pair: finished sets, then the running one. In Americano, the running round. */
export function Scoreboard({ match, points, dark, scale = 1 }: Props): ReactElement {
  const { t } = useTranslation('scoring');
  const { score, players } = match;
  const { sets, tiebreaks, winner, phase } = score;
  const running = !score.decided;
  const countsGames = running && (phase === 'game' || phase === 'tiebreak');
  const showsPoints = running && (points || !countsGames);
  const label = `${t('board.label')}: ${TEAMS.map((team) => teamInWords(match, team, t)).join(' – ')}, ${scoreLine(match.score)}`;
  return (
    <View accessible role="img" aria-label={label} testID="scoreboard" style={[board.card, boardSizes(scale).card, dark && board.dark]}>
      {TEAMS.map((team) => (
        <TeamRow
          key={team}
          {...{ team, players, sets, tiebreaks, winner, dark, scale }}
          pair={pairingIn(score)[team]}
          games={countsGames ? figureOf(score.games, team) : null}
          points={showsPoints ? score.points[team === 'A' ? 0 : 1] : null}
          server={running && points ? score.servingSlot : null}
        />
      ))}
    </View>
  );
}

export const board = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card, ...shadows.card },
  dark: { borderColor: colors.nightRaised, backgroundColor: colors.nightRaised },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  second: { borderTopWidth: 1, borderColor: colors.line },
  secondDark: { borderColor: colors.glass },
  mark: { borderRadius: radius.pill, borderWidth: 1, borderColor: colors.courtLineOnTint },
  A: { backgroundColor: colors.greenBright },
  B: { backgroundColor: colors.lime },
  lines: { flex: 1 },
  names: { flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1 },
  set: { flexDirection: 'row', justifyContent: 'center' },
  games: { backgroundColor: colors.greenTint },
  gamesDark: { backgroundColor: colors.glass },
  points: { backgroundColor: colors.green },
  pointsDark: { backgroundColor: colors.lime },
});
