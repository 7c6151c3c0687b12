import { isAsyncThunkAction, isFulfilled, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';
import { isGone, isUnreachable } from '@/lib/http';
import { cache, evictCaches } from '@/lib/storage';
import { queriesRestored } from './api';
import { listeners } from './listeners';
import type { AppThunk } from './reducer';

type Entry = NonNullable<Parameters<typeof queriesRestored>[0][string]>;

const NAME = 'queries';
export const MAX_CHARACTERS = 500_000;
const SAVE_AFTER_MS = 200;

/** The last good result of each query, oldest first. It outlives RTK Query's own entries, which go when they turn stale. */
let saved = new Map<string, { entry: Entry; size: number }>();
let owner: string | null = null;
let pendingSave: ReturnType<typeof setTimeout> | undefined;

function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

function keep(key: string, entry: Entry): void {
  const short = { ...entry, data: firstPageOnly(entry.data) } as Entry;
  const size = JSON.stringify(short).length;
  saved.delete(key);
  if (size < MAX_CHARACTERS / 2) saved.set(key, { entry: short, size });

  let total = [...saved.values()].reduce((sum, kept) => sum + kept.size, 0);
  for (const [oldest, kept] of saved) {
    if (total <= MAX_CHARACTERS) break;
    saved.delete(oldest);
    total -= kept.size;
  }
}

const savedEntries = (): Record<string, Entry> => Object.fromEntries([...saved].map(([key, { entry }]) => [key, entry]));

function saveSoon(userId: string): void {
  pendingSave ??= setTimeout(() => {
    pendingSave = undefined;
    void cache.write(userId, NAME, savedEntries());
  }, SAVE_AFTER_MS);
}

function cacheKeyOf(action: UnknownAction): string | undefined {
  return isAsyncThunkAction(action) ? (action.meta.arg as { queryCacheKey?: string } | undefined)?.queryCacheKey : undefined;
}

listeners.startListening({
  predicate: (action) => isFulfilled(action) || isRejectedWithValue(action),
  effect(action, { dispatch, getState }) {
    const key = cacheKeyOf(action);
    const entry = key && getState().api.queries[key];
    if (!owner || !key || !entry) return;

    if (entry.status === 'fulfilled') keep(key, entry);
    else if (isGone(entry.error)) saved.delete(key);
    else {
      const fallback = isUnreachable(entry.error) && entry.data === undefined && saved.get(key);
      if (fallback) dispatch(queriesRestored({ [key]: fallback.entry }));
      return;
    }
    saveSoon(owner);
  },
});

/** Shows what this player last saw, and keeps saving it. */
export const restoreQueries =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const entries = (await cache.read<Record<string, Entry>>(userId, NAME)) ?? {};
    owner = userId;
    saved = new Map(Object.entries(entries).map(([key, entry]) => [key, { entry, size: JSON.stringify(entry).length }]));
    dispatch(queriesRestored(entries));
  };

export async function forgetQueries(): Promise<void> {
  const userId = owner;
  clearTimeout(pendingSave);
  pendingSave = undefined;
  owner = null;
  saved.clear();
  if (userId) await evictCaches(userId);
}
