import type { Match } from '@padel/contract';
import { otherTeam, ownResultOf, SLOTS, teamOf, type OwnResult, type Slot, type Standing, type Team } from '@padel/rules';
import type { TFunction } from 'i18next';
import { playerName, teamNames } from '@/components/scoring/format';
import { joinFacts } from '@/lib/format';

const PLACES = ['first', 'second', 'third', 'fourth'] as const;

export type HistoryText = TFunction<'history'>;

/** A match as one player saw it. Without a seat in it, they see it from the winners' side. */
export type Standpoint = {
  slot: Slot | null;
  side: Team;
  result: OwnResult | 'live' | 'played';
  /** Their line in an Americano's standings, or else the leader's. */
  standing: Standing | null;
};

export function standpointOf({ players, score, endedAt }: Match, userId: string): Standpoint {
  const slot = players.find((player) => player.userId === userId)?.slot ?? null;
  const standings = score.americano?.standings ?? [];
  const ended = slot ? ownResultOf(score, slot) : score.decided ? 'played' : 'unfinished';
  return {
    slot,
    side: slot ? teamOf(slot) : (score.winner ?? 'A'),
    result: endedAt ? ended : 'live',
    standing: standings.find((line) => line.slot === slot) ?? standings[0] ?? null,
  };
}

/** "with Max · vs Ana, Tom" */
export function companyText(match: Match, { slot, side }: Standpoint, t: HistoryText): string {
  const names = (slots: readonly Slot[]): string =>
    slots.flatMap((other) => (other === slot ? [] : playerName(match.players, other))).join(', ');
  if (match.score.americano) return slot ? t('with', { names: names(SLOTS) }) : names(SLOTS);
  const own = names(SLOTS.filter((other) => teamOf(other) === side));
  const other = teamNames(match, otherTeam(side)).join(', ');
  return slot ? joinFacts(t('with', { names: own }), t('versus', { names: other })) : t('sides', { one: own, other });
}

export function placeText({ place }: Standing, t: HistoryText): string {
  return t(`place.${PLACES[place - 1] ?? 'fourth'}`);
}
