import { sideOf, type Pair, type Team } from '@padel/rules';
import { pairingIn, playerName, teamInWords, type Scored, type ScoringText } from './format';
import { nameMoment } from './moment';

/** The score as an umpire calls it, the servers' points first. `lastPoint` names who won a game that just ended. */
export function callScore(match: Scored, t: ScoringText, lastPoint?: Team): string {
  const { score } = match;
  const moment = nameMoment(match, t);
  if (score.decided) return moment.text;

  const said = moment.weight !== 'calm' && moment.text.replaceAll(' · ', ', ');
  const sentences = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join('. ');
  const figures = (pair: Pair | string[]): string => pair.join(', ');

  if (score.points.every((points) => points === '0')) {
    const serves = t('serves', { name: playerName(match.players, score.servingSlot) });
    if (score.pointsPlayed === 0 || score.americano) return sentences(said, serves);
    const endedSet = score.games[0] + score.games[1] === 0 ? score.sets.at(-1) : undefined;
    const won = lastPoint && t(endedSet ? 'call.set' : 'call.game', { team: teamInWords(match, lastPoint, t) });
    return sentences(won, t('call.games', { score: figures(endedSet ?? score.games) }), said, serves);
  }
  if (score.deuceCount > 0) return sentences(said);

  const [a = '', b = ''] = score.points.map((points) => (points === '0' && score.phase === 'game' ? t('call.love') : points));
  const serversFirst = sideOf(pairingIn(score), score.servingSlot) === 'A' ? [a, b] : [b, a];
  return sentences(a === b ? t('call.all', { points: a }) : figures(serversFirst), said);
}
