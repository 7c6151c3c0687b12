// What `/watch` keeps and asks as a device of its own, apart from whoever is signed in on the same browser.
import type { RouteReply, WatchAccount, WatchSetup } from '@padel/contract';
import type { SyncEngine } from '@padel/sync';
import { useEffect, useState } from 'react';
import { isUnreachable, refusedToken, request, toApiError } from '@/lib/http';
import { isOnline, onNetworkChange } from '@/lib/network';
import { cache, storage } from '@/lib/storage';
import { asReply, useEngine } from './scoring-engine';

const ACCOUNT_KEY = 'watchAccount';
const SETUPS_CACHE = 'watchSetups';
const COLLECT_MS = 1000;

type Paired = {
  /** Undefined while it is being read. */
  account: WatchAccount | null | undefined;
  keep: (account: WatchAccount | null) => Promise<void>;
};

/** A revoked token leads back to pairing. The outbox stays, for when the same player pairs again. */
export function useWatchAccount(): Paired {
  const [account, setAccount] = useState<Paired['account']>();
  const keep: Paired['keep'] = async (next) => {
    setAccount(next);
    await (next ? storage.write(ACCOUNT_KEY, next) : storage.remove(ACCOUNT_KEY));
  };
  useEffect(() => void storage.read<WatchAccount>(ACCOUNT_KEY).then(setAccount, () => setAccount(null)), []);
  useEffect(() => refusedToken.subscribe((token) => void (token === account?.token && keep(null))));
  return { account, keep };
}

export async function unpair({ token }: WatchAccount): Promise<void> {
  await request('POST /auth/sign-out', undefined, { token });
}

export type PairingState = { code?: string; error?: unknown };

/** Keeps a valid code showing until a phone approves it. Returns the function that stops. */
export function startPairing(name: string, show: (state: PairingState) => void, onPaired: (account: WatchAccount) => void): () => void {
  let pairing: RouteReply<'POST /watch/pairings'> | undefined;
  let timer: ReturnType<typeof setTimeout>;
  let stopped = false;

  async function step(): Promise<void> {
    try {
      if (pairing) {
        const { account } = await request('POST /watch/pairings/collect', { body: { secret: pairing.secret } });
        if (account) return onPaired(account);
      }
      pairing ??= await request('POST /watch/pairings', { body: { name } });
      show({ code: pairing.code });
    } catch (error) {
      if (!isUnreachable(error)) pairing = undefined;
      show(toApiError(error).code === 'pairing_expired' ? {} : { error });
    }
    if (!stopped) timer = setTimeout(step, COLLECT_MS);
  }

  void step();
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}

/** The watch's own outbox. Taps that disagree with the log go to the server, and `onSetAside` names their match. */
export function useWatchEngine({ token, userId }: WatchAccount, onSetAside: (matchId: string) => void): SyncEngine {
  return useEngine({
    owner: `watch-${userId}`,
    userId,
    token,
    deviceKind: 'watch',
    async handOver(id, { baseSeq, events }) {
      const reply = await asReply(request('POST /matches/:id/hand-over', { params: { id }, body: { baseSeq, taps: events } }, { token }));
      if (reply.ok && reply.data.setAside.length > 0) onSetAside(id);
      return reply;
    },
  });
}

/** The last list is kept, so that a match can start with no signal. */
export function useWatchSetups({ token, userId }: WatchAccount): WatchSetup[] {
  const [setups, setSetups] = useState<WatchSetup[]>([]);
  useEffect(() => {
    const refresh = async (): Promise<void> => {
      const reply = await asReply(request('GET /watch/setups', undefined, { token }));
      if (!reply.ok) return;
      setSetups(reply.data.items);
      await cache.write(userId, SETUPS_CACHE, reply.data.items);
    };
    void cache
      .read<WatchSetup[]>(userId, SETUPS_CACHE)
      .then((kept) => kept && setSetups(kept))
      .then(refresh);
    return onNetworkChange(() => void (isOnline() && refresh()));
  }, [token, userId]);
  return setups;
}
