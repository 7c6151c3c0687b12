// The pages of History beyond the first. They are stored apart from the saved queries, so that a launch does not read them.
import type { Match } from '@padel/contract';
import { useEffect, useState } from 'react';
import { cache } from '@/lib/storage';
import { itemsOf } from './api';
import { MAX_CHARACTERS } from './savedQueries';
import { useMe } from './session';

type LoadedPages = { pages: { items: Match[]; nextCursor: string | null }[] };

const NAME = 'history';

const readSaved = async (userId: string): Promise<Match[]> => (await cache.read<Match[]>(userId, NAME)) ?? [];

/** The saved matches that follow the listed ones. Within the listed span, a match that is missing was deleted. */
export function olderThan(listed: Match[], saved: Match[]): Match[] {
  const end = listed.at(-1)?.endedAt;
  const ids = new Set(listed.map(({ id }) => id));
  return saved.filter(({ id, endedAt }) => endedAt && (!end || endedAt <= end) && !ids.has(id));
}

function withinCap(matches: Match[]): Match[] {
  let size = 0;
  return matches.filter((match) => (size += JSON.stringify(match).length) <= MAX_CHARACTERS);
}

/** Saves the unfiltered pages as they load, and keeps the older matches of earlier visits behind them. */
export function useSaveHistory(loaded: LoadedPages | undefined): void {
  const userId = useMe().id;
  useEffect(() => {
    if (!loaded) return;
    let current = true;
    void readSaved(userId).then((saved) => {
      const listed = itemsOf(loaded);
      const older = loaded.pages.at(-1)?.nextCursor ? olderThan(listed, saved) : [];
      if (current) void cache.write(userId, NAME, withinCap([...listed, ...older]));
    });
    return () => void (current = false);
  }, [userId, loaded]);
}

/** Reads nothing until it is `needed`. */
export function useSavedHistory(needed: boolean): Match[] {
  const userId = useMe().id;
  const [saved, setSaved] = useState<Match[]>([]);
  useEffect(() => {
    if (needed) void readSaved(userId).then(setSaved);
  }, [userId, needed]);
  return needed ? saved : [];
}
