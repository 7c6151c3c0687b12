import { FIXED_PAIRING, teamOf, TEAMS, type Slot } from '@padel/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, CourtDrawing, Icon, Text, Touchable } from '@/components/ui';
import type { SetupPlayer } from '@/store/scoring-setup';
import { useMe } from '@/store/session';
import { colors, radius, spacing } from '@/theme';
import { playerName } from './format';
import { SeatSheet } from './SeatSheet';

type Props = {
  /** A seat that is missing is empty. */
  players: readonly SetupPlayer[];
  onChange: (players: SetupPlayer[]) => void;
  /** Whose seat shows the ball. */
  server?: Slot;
};

const AVATAR = 46;

function Seat({ slot, players, server, onPress }: Omit<Props, 'onChange'> & { slot: Slot; onPress: () => void }): ReactElement {
  const { t } = useTranslation(['scoring', 'common']);
  const me = useMe();
  const player = players.find((seated) => seated.slot === slot);
  const caption = !player ? t('setup.add') : player.userId === me.id ? t('common:you') : playerName(players, slot);
  return (
    <Touchable
      label={player ? t('setup.seat', { slot, name: player.name }) : t('setup.emptySeat', { slot })}
      testID={`seat-${slot}`}
      onPress={onPress}
      style={styles.seat}
    >
      <View>
        {player ? (
          <Avatar name={player.name} url={player.avatarUrl} size={AVATAR} ring={teamOf(slot) === 'B' ? 'lime' : undefined} />
        ) : (
          <View style={styles.empty}>
            <Icon name="add" size={22} color="white" />
          </View>
        )}
        {server === slot && (
          <View style={styles.ball}>
            <Icon name="tennisball" size={16} color="lime" />
          </View>
        )}
      </View>
      <Text variant="label" color="white" center numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}

/** The four seats on a drawn court, a pair on each side of the net. */
export function CourtSeats({ players, onChange, server }: Props): ReactElement {
  const [choosing, setChoosing] = useState<Slot | null>(null);
  return (
    <CourtDrawing style={styles.court}>
      {TEAMS.map((team) => (
        <View key={team} style={styles.side}>
          {FIXED_PAIRING[team].map((slot) => (
            <Seat key={slot} slot={slot} players={players} server={server} onPress={() => setChoosing(slot)} />
          ))}
        </View>
      ))}
      {choosing && <SeatSheet slot={choosing} players={players} onChange={onChange} onClose={() => setChoosing(null)} />}
    </CourtDrawing>
  );
}

const styles = StyleSheet.create({
  court: { flexDirection: 'row', paddingVertical: spacing.md, paddingHorizontal: '16%' },
  side: { flex: 1, minWidth: 0 },
  seat: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, padding: spacing.xs },
  empty: {
    width: AVATAR,
    height: AVATAR,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.onGreen,
    backgroundColor: colors.glass,
  },
  ball: { position: 'absolute', right: -6, bottom: -2, padding: 1, borderRadius: radius.pill, backgroundColor: colors.greenDark },
});
