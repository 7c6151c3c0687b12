// The only parts of the scorer that a tap renders before its frame is painted.
import type { Team } from '@padel/rules';
import type { ReactElement } from 'react';
import { useMatchPart, type MatchView } from '@/store/scoring';
import type { Scored } from './format';
import { MomentBanner } from './MomentBanner';
import { Pads } from './Pads';
import { Scoreboard } from './Scoreboard';
import { Standings } from './Standings';

/** Leaves out what the server's confirmation changes, so that it draws nothing again. */
function scoredPart({ match }: MatchView): Scored | null {
  if (!match) return null;
  const { format, deuceRule, setsToWin, finalSet, pointsPerRound, players, score } = match;
  return { format, deuceRule, setsToWin, finalSet, pointsPerRound, players, score };
}

export function ScorerBoard({ matchId, scale }: { matchId: string; scale: number }): ReactElement | null {
  const match = useMatchPart(matchId, scoredPart);
  if (!match) return null;
  return (
    <>
      {match.score.americano ? <Standings match={match} scale={scale} /> : <Scoreboard match={match} scale={scale} />}
      <MomentBanner match={match} scale={scale} />
    </>
  );
}

type PadsProps = { matchId: string; onPoint: (team: Team) => void; onChangeServer: () => void };

export function ScorerPads({ matchId, onPoint, onChangeServer }: PadsProps): ReactElement | null {
  const match = useMatchPart(matchId, scoredPart);
  const canScore = useMatchPart(matchId, (view) => view.canScore);
  return match && <Pads match={match} disabled={!canScore} onPoint={onPoint} onChangeServer={onChangeServer} />;
}
