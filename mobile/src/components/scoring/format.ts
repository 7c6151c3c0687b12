import { FIXED_PAIRING, isMatchTiebreak, type MatchRules, type Pair, type Pairing, type Score, type Slot, type Team } from '@padel/rules';
import type { TFunction } from 'i18next';
import { firstName, joinFacts } from '@/lib/format';
import { i18n } from '@/lib/i18n';

export type Named = { slot: Slot; name: string; deleted?: boolean };

/** What it takes to show a score. A player's `Match` and a live link's `LiveMatch` both fit. */
export type Scored = MatchRules & { score: Score; players: readonly Named[] };

export type ScoringText = TFunction<'scoring'>;

/** The first name, or the whole name where that alone would not tell who is meant. */
export function playerName(players: readonly Named[], slot: Slot): string {
  const player = players.find((seated) => seated.slot === slot);
  if (!player) return '';
  if (player.deleted) return i18n.t('deletedPlayer');
  const short = firstName(player.name);
  const shared = players.some((other) => other !== player && firstName(other.name) === short);
  return shared || /\s\d+$/.test(player.name) ? player.name : short;
}

/** Who plays with whom right now. */
export function pairingIn(score: Score): Pairing {
  return score.americano?.pairing ?? FIXED_PAIRING;
}

export function teamNames({ players, score }: Pick<Scored, 'players' | 'score'>, team: Team): [string, string] {
  const [first, second] = pairingIn(score)[team];
  return [playerName(players, first), playerName(players, second)];
}

/** "Lena · Max" */
export function teamName(match: Pick<Scored, 'players' | 'score'>, team: Team): string {
  return joinFacts(...teamNames(match, team));
}

/** "Lena and Max", for a sentence or a voice. */
export function teamInWords(match: Scored, team: Team, t: ScoringText): string {
  const [first, second] = teamNames(match, team);
  return t('pair', { first, second });
}

/** "6–4", with the figure of `side` first. */
export function pairText([a, b]: Pair | [string, string], side: Team = 'A'): string {
  return side === 'A' ? `${a}–${b}` : `${b}–${a}`;
}

/** The finished sets or rounds: "6–4", "7–6 (12–10)", and "[11–9]" for a match tiebreak. */
export function setTexts(match: MatchRules & { score: Score }, side: Team = 'A'): string[] {
  const { sets, tiebreaks, americano } = match.score;
  if (americano) return americano.rounds.map(({ points }) => pairText(points, side));
  return sets.map((set, index) => {
    const tiebreak = tiebreaks[index];
    if (isMatchTiebreak(match, index)) return `[${pairText(set, side)}]`;
    return tiebreak ? `${pairText(set, side)} (${pairText(tiebreak, side)})` : pairText(set, side);
  });
}

/** "6–4  3–6  2–1": every set, the one that was left unfinished included. */
export function resultText(match: MatchRules & { score: Score }, side: Team = 'A'): string {
  const { decided, phase, games, points } = match.score;
  const finished = setTexts(match, side);
  const running = pairText(phase === 'round' || phase === 'matchTiebreak' ? points : games, side);
  const worthShowing = !decided && (running !== '0–0' || finished.length === 0);
  return [...finished, ...(worthShowing ? [phase === 'matchTiebreak' ? `[${running}]` : running] : [])].join('\u2002');
}

/** "6–4 · 2–1 · 40–15": the whole score on one line, team A first. */
export function scoreLine({ sets, games, points, decided, phase, americano }: Score): string {
  const finished = americano ? americano.rounds.map((round) => round.points) : sets;
  const running = decided ? [] : phase === 'round' || phase === 'matchTiebreak' ? [points] : [games, points];
  return joinFacts(...[...finished, ...running].map((pair) => pairText(pair)));
}

/** "Standard · Golden Point" or "Americano · 24 points a round". */
export function rulesText({ format, deuceRule, pointsPerRound }: MatchRules, t: ScoringText): string {
  return joinFacts(
    t(`format.${format}`),
    format === 'americano' ? t('pointsARound', { points: pointsPerRound }) : t(`deuceRule.${deuceRule}`),
  );
}
