import type { Attachment, Message } from '@padel/contract';
import { useEffect, useSyncExternalStore } from 'react';
import { request } from '@/lib/http';
import { newId } from '@/lib/ids';
import { createSignal } from '@/lib/signal';
import { storage } from '@/lib/storage';
import { topicsChanged } from './api';
import { useAppDispatch } from './hooks';

export type Draft = { body: string; attachment: Attachment | null };
export type Unsent = Draft & { id: string; createdAt: string; state: 'sending' | 'sent' | 'failed'; error?: unknown };

type Outgoing = { unsent: Unsent[]; send: (draft: Draft) => void; retry: (message: Unsent) => void; discard: (id: string) => void };

/** By storage key, which names the sender, the reader and the message. */
const kept = createSignal<Record<string, Unsent>>({});

const put = (key: string, message: Unsent): void => kept.set({ ...kept.get(), [key]: message });

function drop(key: string): void {
  kept.set(Object.fromEntries(Object.entries(kept.get()).filter(([other]) => other !== key)));
  void storage.remove(key).catch(() => undefined);
}

async function restore(prefix: string): Promise<void> {
  for (const key of await storage.keys(prefix)) {
    const message = await storage.read<Unsent>(key);
    if (message && !kept.get()[key]) put(key, { ...message, state: 'failed' });
  }
}

/** A message stays on the device until the thread shows it. Its id stays too, so the server takes it only once. */
export function useOutgoing(userId: string, otherId: string, arrived: readonly Message[]): Outgoing {
  const dispatch = useAppDispatch();
  const prefix = `unsent:${userId}:${otherId}:`;
  const own = Object.entries(useSyncExternalStore(kept.subscribe, kept.get)).filter(([key]) => key.startsWith(prefix));

  useEffect(() => void restore(prefix).catch(() => undefined), [prefix]);
  useEffect(() => {
    for (const { id } of arrived) if (kept.get()[prefix + id]) drop(prefix + id);
  }, [arrived, own.length, prefix]);

  async function deliver({ id, body, attachment, createdAt }: Omit<Unsent, 'state'>): Promise<void> {
    const key = prefix + id;
    const message = { id, body, attachment, createdAt };
    put(key, { ...message, state: 'sending' });
    // A full disk is no reason not to send.
    await storage.write(key, message).catch(() => undefined);
    try {
      await request('POST /users/:id/messages', { params: { id: otherId }, body: { id, body, attachment } });
      if (kept.get()[key]) put(key, { ...message, state: 'sent' });
      void storage.remove(key).catch(() => undefined);
      dispatch(topicsChanged(['messages']));
    } catch (error) {
      if (kept.get()[key]) put(key, { ...message, state: 'failed', error });
    }
  }

  return {
    unsent: own
      .map(([, message]) => message)
      .filter(({ id }) => !arrived.some((message) => message.id === id))
      .sort((one, other) => other.createdAt.localeCompare(one.createdAt)),
    send: (draft) => void deliver({ ...draft, id: newId(), createdAt: new Date().toISOString() }),
    retry: (message) => void deliver(message),
    discard: (id) => drop(prefix + id),
  };
}
