import { TEAMS, type Team } from '@padel/rules';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gradient, Icon, Text, Touchable } from '@/components/ui';
import { joinFacts } from '@/lib/format';
import { instantTap } from '@/lib/instantTap';
import { colors, radius, shadows, sizes, spacing } from '@/theme';
import { pairingIn, playerName, teamNames, type Scored } from './format';

type Props = {
  match: Scored;
  /** Left out, the pads only show the points. */
  onPoint?: (team: Team) => void;
  disabled?: boolean;
  /** Makes the server's name a button of its own. */
  onChangeServer?: () => void;
  /** For a watch: tight, with a ball in place of the server's line. */
  compact?: boolean;
};

const inkOf = { A: 'white', B: 'ink' } as const;

// The parts of a pad take plain values, so a point renders only the figure that it changes.
const ServerLine = memo(function ServerLine({ name, team, onChangeServer }: Pick<Props, 'onChangeServer'> & { name: string; team: Team }) {
  const { t } = useTranslation('scoring');
  const line = (
    <>
      <Icon name="tennisball" size={14} color={team === 'A' ? 'lime' : 'green'} />
      <Text variant="label" color={inkOf[team]} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.serverName}>
        {t('serves', { name })}
      </Text>
    </>
  );
  if (!onChangeServer) return <View style={[styles.server, styles.untouchable]}>{line}</View>;
  return (
    <Touchable label={t('scorer.changeServer', { name })} onPress={onChangeServer} style={[styles.server, styles[`server${team}`]]}>
      {line}
    </Touchable>
  );
});

type PadProps = Pick<Props, 'onPoint' | 'disabled' | 'compact'> & {
  team: Team;
  first: string;
  second: string;
  points: string;
  /** Takes the place of the points once the match is decided. */
  verdict: 'trophy' | 'remove' | null;
  serves: boolean;
  fontSize: number;
};

const PairNames = memo(function PairNames({ team, first, second, compact }: Pick<PadProps, 'team' | 'first' | 'second' | 'compact'>) {
  return (
    <Text
      variant={compact ? 'label' : 'section'}
      color={inkOf[team]}
      center
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      style={[styles.names, compact && styles.compactNames]}
    >
      {joinFacts(first, second)}
    </Text>
  );
});

const Pad = memo(function Pad({ team, first, second, points, verdict, serves, fontSize, onPoint, disabled, compact }: PadProps) {
  const { t } = useTranslation('scoring');
  const label = t('pointFor', { team: t('pair', { first, second }) });
  const figure = { fontSize, lineHeight: Math.round(fontSize * 1.1), letterSpacing: fontSize * -0.03 };
  const look = [styles.pad, styles[team], compact && styles.compact];
  const face = (
    <>
      {team === 'A' && <Gradient style={StyleSheet.absoluteFill} />}
      <PairNames team={team} first={first} second={second} compact={compact} />
      {verdict ? (
        <Icon name={verdict} size={fontSize * 0.7} color={inkOf[team]} />
      ) : (
        <Text
          variant="display"
          tabular
          color={inkOf[team]}
          allowFontScaling={false}
          selectable={false}
          testID={`points-${team}`}
          style={figure}
        >
          {points}
        </Text>
      )}
      {serves && compact && (
        <View style={styles.ball}>
          <Icon name="tennisball" size={12} color={team === 'A' ? 'lime' : 'green'} />
        </View>
      )}
    </>
  );
  if (!onPoint) return <View style={look}>{face}</View>;
  const press = (): void => onPoint(team);
  return (
    <Touchable label={label} testID={`pad-${team}`} disabled={disabled} onPress={press} {...(!disabled && instantTap(press))} style={look}>
      {face}
    </Touchable>
  );
});

function Half({ team, match, onPoint, disabled, compact, onChangeServer }: Props & { team: Team }): ReactElement {
  const { score, players } = match;
  const [room, setRoom] = useState(0);
  const [first, second] = teamNames(match, team);
  const serves = !score.decided && pairingIn(score)[team].includes(score.servingSlot);
  const verdict = score.winner === team ? 'trophy' : 'remove';
  return (
    <View
      style={styles.half}
      onLayout={({ nativeEvent: { layout } }) => setRoom(Math.floor(Math.min(layout.width * 0.6, layout.height * 0.56)))}
    >
      <Pad
        {...{ team, first, second, serves, onPoint, disabled, compact }}
        points={score.points[team === 'A' ? 0 : 1]}
        verdict={score.decided ? verdict : null}
        fontSize={room || 48}
      />
      {serves && !compact && <ServerLine name={playerName(players, score.servingSlot)} team={team} onChangeServer={onChangeServer} />}
    </View>
  );
}

/** The two point buttons. They fill the room that they are given, and their figures grow with it. */
export function Pads(props: Props): ReactElement {
  return (
    <View style={[styles.pads, props.compact && styles.compactPads]}>
      {TEAMS.map((team) => (
        <Half key={team} {...props} team={team} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pads: { flex: 1, flexDirection: 'row', gap: spacing.md },
  compactPads: { gap: spacing.xs },
  half: { flex: 1, minWidth: 0 },
  pad: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.xl,
    userSelect: 'none',
    ...shadows.raised,
  },
  compact: { borderRadius: radius.md },
  A: { backgroundColor: colors.green, borderWidth: 2, borderColor: colors.green },
  B: { backgroundColor: colors.lime, borderWidth: 2, borderColor: colors.greenDark },
  names: { position: 'absolute', top: spacing.lg + spacing.xs, left: spacing.sm, right: spacing.sm },
  compactNames: { top: spacing.xs, left: 2, right: 2, fontSize: 11, lineHeight: 13 },
  ball: { position: 'absolute', bottom: spacing.xs },
  server: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    maxWidth: '90%',
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  serverA: { backgroundColor: colors.glass },
  serverB: { backgroundColor: colors.courtLine },
  untouchable: { pointerEvents: 'none' },
  serverName: { flexShrink: 1 },
});
