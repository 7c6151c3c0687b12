import type { ReactElement } from 'react';
import { useScoringActions, useSyncView } from '@/store/scoring';
import { Announcer } from './Announcer';
import { pairingIn } from './format';
import { HandsFreeSheet } from './HandsFreeSheet';
import { ServerSheet } from './ServerSheet';
import { ShareLiveSheet } from './ShareLiveSheet';
import type { HandsFree } from './useHandsFree';

export type ScorerSheet = 'server' | 'share' | 'handsFree' | 'end';

type Props = {
  matchId: string;
  sheet: ScorerSheet | null;
  handsFree: HandsFree;
  onHandsFree: (choices: HandsFree) => void;
  onClose: () => void;
};

/** What follows the score but can wait for its frame: the call, and the sheet that is open. */
export function ScorerExtras({ matchId, sheet, handsFree, onHandsFree, onClose }: Props): ReactElement | null {
  const { match, points } = useSyncView(matchId);
  const { pickServer } = useScoringActions(matchId);
  if (!match) return null;
  return (
    <>
      <Announcer match={match} lastPoint={points.at(-1)?.team} aloud={handsFree.aloud} />
      {sheet === 'server' && (
        <ServerSheet
          players={match.players}
          pairing={pairingIn(match.score)}
          server={match.score.servingSlot}
          onPick={(slot) => void pickServer(slot)}
          onClose={onClose}
        />
      )}
      {sheet === 'share' && <ShareLiveSheet matchId={matchId} onClose={onClose} />}
      {sheet === 'handsFree' && <HandsFreeSheet match={match} choices={handsFree} onChange={onHandsFree} onClose={onClose} />}
    </>
  );
}
