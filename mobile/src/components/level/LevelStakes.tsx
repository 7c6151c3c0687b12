import { bySlot, fairestPairing, FIXED_PAIRING, LEVEL, levelStakes, SLOTS } from '@padel/rules';
import type { BySlot, Format, Rating, Slot } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playerName } from '@/components/scoring/format';
import { Button, Column, Tag, Text } from '@/components/ui';
import { formatChange, joinFacts } from '@/lib/format';
import { useMe } from '@/store/session';

type Seated = { slot: Slot; name: string; userId?: string | null; level?: number | null; levelMatches?: number | null };
type Props<Player extends Seated = Seated> = { players: readonly Player[]; format: Format };

/** The ratings are null unless all four seats hold a player with an account. */
function useRatings(players: readonly Seated[]): { ratings: BySlot<Rating> | null; mySlot?: Slot } {
  const me = useMe();
  const ratings = bySlot((slot) => {
    const { level, levelMatches } = players.find((player) => player.slot === slot) ?? {};
    return { level: level ? Math.round(level * 100) : LEVEL.start, ratedMatches: levelMatches ?? 0 };
  });
  const rated = players.filter(({ userId }) => userId).length === SLOTS.length;
  return { ratings: rated ? ratings : null, mySlot: players.find(({ userId }) => userId === me.id)?.slot };
}

export function StakesTag({ players, format }: Props): ReactElement {
  const { t } = useTranslation('level');
  const { ratings, mySlot } = useRatings(players);
  if (!ratings) return <Tag tone="neutral" label={t('stakes.unrated')} />;
  if (!mySlot) return <Tag label={t('stakes.ratedForOthers')} />;
  const { win, loss } = levelStakes(ratings, mySlot, format);
  return <Tag label={t('stakes.rated', { win: formatChange(win / 100), loss: formatChange(loss / 100) })} />;
}

/** Why the match is not rated, or the chances, with a button that reseats the four as the fairest teams. */
export function LevelStakes<Player extends Seated>({
  players,
  format,
  onChange,
}: Props<Player> & { onChange: (players: Player[]) => void }): ReactElement {
  const { t } = useTranslation('level');
  const { ratings, mySlot } = useRatings(players);
  const namesOf = (slots: Slot[]): string[] => slots.map((slot) => playerName(players, slot));

  if (!ratings) {
    const guests = namesOf(players.filter(({ userId }) => !userId).map(({ slot }) => slot));
    const why = guests.length > 0 ? t('stakes.guests', { count: guests.length, names: guests.join(', ') }) : t('stakes.fillSeats');
    return <Text variant="caption">{why}</Text>;
  }
  if (format === 'americano') return <Text variant="caption">{t('stakes.americano')}</Text>;

  const percent = Math.round(levelStakes(ratings, mySlot ?? 1).chance * 100);
  const chance = mySlot ? t('stakes.chance', { percent }) : t('stakes.chanceOf', { percent, names: joinFacts(...namesOf([1, 2])) });
  const fairest = fairestPairing(ratings);
  if (fairest.pairing === FIXED_PAIRING) return <Text variant="caption">{`${chance} ${t('stakes.fairest')}`}</Text>;

  const { A, B } = fairest.pairing;
  const fairPercent = Math.round(fairest.chance * 100);
  const teams = { teamA: joinFacts(...namesOf(A)), teamB: joinFacts(...namesOf(B)) };
  const reseated = players.map((player) => ({ ...player, slot: SLOTS[[...A, ...B].indexOf(player.slot)] ?? player.slot }));
  return (
    <Column gap="sm">
      <Text variant="caption">{`${chance} ${t('stakes.fairer', { ...teams, percent: fairPercent, rest: 100 - fairPercent })}`}</Text>
      <Button
        small
        variant="outline"
        icon="swap-horizontal"
        label={t('stakes.even')}
        onPress={() => onChange(reseated.sort((one, other) => one.slot - other.slot))}
      />
    </Column>
  );
}
