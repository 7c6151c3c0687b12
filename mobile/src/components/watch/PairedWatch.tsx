import type { WatchAccount } from '@padel/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EngineContext } from '@/store/scoring-engine';
import { useWatchEngine } from '@/store/watch-device';
import { MatchFace } from './MatchFace';
import { StartFace } from './StartFace';

/** The open match is part of the address, so that a reload returns to it. */
const open = (match?: string): void => router.setParams({ match });

export function PairedWatch({ account, onUnpaired }: { account: WatchAccount; onUnpaired: () => Promise<void> }): ReactElement {
  const { match: matchId } = useLocalSearchParams<{ match?: string }>();
  const [setAsideIn, noteSetAside] = useState<string>();
  const engine = useWatchEngine(account, noteSetAside);
  return (
    <EngineContext value={engine}>
      {matchId ? (
        <MatchFace
          key={matchId}
          matchId={matchId}
          setAside={setAsideIn === matchId}
          onSetAsideSeen={() => noteSetAside(undefined)}
          onLeave={() => open()}
        />
      ) : (
        <StartFace account={account} onOpen={open} onUnpaired={onUnpaired} />
      )}
    </EngineContext>
  );
}
