import { bySlot, fairestPairing, FIXED_PAIRING, LEVEL, levelStakes, SLOTS } from '@padel/rules';
import type { BySlot, Format, Rating, Slot } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playerName } from '@/components/scoring/format';
import { Button, Column, Tag, Text } from '@/components/ui';
import { formatChange, joinFacts } from '@/lib/format';
import { useLevelRankingQuery } from '@/store/levels';
import { useMe } from '@/store/session';

type Seated = { name: string; userId?: string | null; level?: number | null; levelMatches?: number | null };
type Props = { seats: BySlot<Seated | null | undefined>; format: Format };

/** Null unless all four have an account. Seats may be remembered from the last match, so newer levels go first. */
function useRatings(seats: Props['seats']): { ratings: BySlot<Rating> | null; mySlot?: Slot } {
  const me = useMe();
  const latest = [me, ...(useLevelRankingQuery().data?.items ?? [])];
  const ratings = bySlot((slot) => {
    const { level, levelMatches } = latest.find(({ id }) => id === seats[slot]?.userId) ?? seats[slot] ?? {};
    return { level: level ? Math.round(level * 100) : LEVEL.start, ratedMatches: levelMatches ?? 0 };
  });
  return {
    ratings: SLOTS.every((slot) => seats[slot]?.userId) ? ratings : null,
    mySlot: SLOTS.find((slot) => seats[slot]?.userId === me.id),
  };
}

export function StakesTag({ seats, format }: Props): ReactElement {
  const { t } = useTranslation('level');
  const { ratings, mySlot } = useRatings(seats);
  if (!ratings) return <Tag tone="neutral" label={t('stakes.unrated')} />;
  if (!mySlot) return <Tag label={t('stakes.ratedForOthers')} />;
  const { win, loss } = levelStakes(ratings, mySlot, format);
  return <Tag label={t('stakes.rated', { win: formatChange(win / 100), loss: formatChange(loss / 100) })} />;
}

/** `onPair` gets the present slots in their new order: its first player moves to slot 1, and so on. */
export function LevelStakes({ seats, format, onPair }: Props & { onPair: (order: Slot[]) => void }): ReactElement {
  const { t } = useTranslation('level');
  const { ratings, mySlot } = useRatings(seats);
  const players = SLOTS.flatMap((slot) => (seats[slot] ? [{ ...seats[slot], slot }] : []));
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
  return (
    <Column gap="sm">
      <Text variant="caption">{`${chance} ${t('stakes.fairer', { ...teams, percent: fairPercent, rest: 100 - fairPercent })}`}</Text>
      <Button small variant="outline" icon="swap-horizontal" label={t('stakes.even')} onPress={() => onPair([...A, ...B])} />
    </Column>
  );
}
