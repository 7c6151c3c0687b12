import { useEffect } from 'react';
import { api, query } from './api';
import { useSyncEngine } from './scoring-engine';

const { useSetAsideQuery } = api.injectEndpoints({
  endpoints: (build) => ({ setAside: query(build, 'GET /me/set-aside', ['matches']) }),
});

/** Fetches the matches in which a watch's taps wait for an answer. By itself the outbox follows only running ones. */
export function useFollowSetAside(): void {
  const engine = useSyncEngine();
  const waiting = useSetAsideQuery().data?.items;
  useEffect(() => {
    const stops = waiting?.map(({ matchId }) => engine.follow(matchId, { scoring: false }));
    return () => stops?.forEach((stop) => stop());
  }, [engine, waiting]);
}
