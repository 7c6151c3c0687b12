import type { Score } from '@padel/rules';
import type { IconName } from '@/components/ui';
import { joinFacts } from '@/lib/format';
import { playerName, teamInWords, type Scored, type ScoringText } from './format';

export type NamedMoment = {
  text: string;
  /** What the players have to do about it. */
  hint?: string;
  /** `calm` only says where the match stands. */
  weight: 'calm' | 'notable' | 'big' | 'won';
  icon?: IconName;
};

function winnersText(match: Scored, t: ScoringText): string {
  const { winner, americano } = match.score;
  if (winner) return t('moment.won', { count: 2, names: teamInWords(match, winner, t) });
  const best = americano?.standings.filter(({ place }) => place === 1) ?? [];
  return t('moment.won', { count: best.length, names: best.map(({ slot }) => playerName(match.players, slot)).join(', ') });
}

function situation(match: Scored, t: ScoringText): string | null {
  const { moment, phase, deuceCount, points } = match.score;
  if (moment.deciding) return moment.deciding === 'tiebreak' ? t('moment.decidingPoint') : t(`deuceRule.${moment.deciding}`);
  if (phase === 'tiebreak' || phase === 'matchTiebreak') return t(`moment.${phase}`);
  if (points.includes('AD')) return t('moment.advantage', { team: teamInWords(match, points[0] === 'AD' ? 'A' : 'B', t) });
  if (deuceCount === 0) return null;
  return deuceCount === 1 && match.deuceRule !== 'star' ? t('moment.deuce') : t('moment.deuceNumber', { number: deuceCount });
}

function stake({ moment }: Score, t: ScoringText): string | null {
  if (moment.matchPoint.length > 0) return t('moment.matchPoint');
  if (moment.setPoint.length > 0) return t('moment.setPoint');
  return moment.breakPoint && !moment.deciding ? t('moment.breakPoint') : null;
}

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** What hangs on the next point, in words: "Golden Point · match point", "Deuce 2", "Change ends". */
export function nameMoment(match: Scored, t: ScoringText): NamedMoment {
  const { decided, americano, points, moment, sets, games } = match.score;
  if (decided) return { text: winnersText(match, t), weight: 'won', icon: 'trophy' };

  if (americano) {
    const { round } = americano;
    const left = match.pointsPerRound - Number(points[0]) - Number(points[1]);
    if (round > 1 && left === match.pointsPerRound)
      return { text: t('moment.newRound', { round }), weight: 'notable', icon: 'swap-horizontal' };
    return { text: t('moment.round', { round, left }), weight: 'calm' };
  }

  const atStake = stake(match.score, t);
  const text = capitalised(joinFacts(situation(match, t), atStake, moment.changeEnds && t('moment.changeEnds')));
  if (!text) return { text: t('moment.set', { set: sets.length + 1, game: games[0] + games[1] + 1 }), weight: 'calm' };
  if (moment.deciding) return { text, hint: capitalised(t('moment.chooseSide')), weight: 'big', icon: 'flash' };
  if (atStake) return { text, weight: 'big', icon: 'flash' };
  return { text, weight: 'notable', icon: moment.changeEnds ? 'swap-horizontal' : undefined };
}
