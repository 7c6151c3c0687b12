import { AppState } from 'react-native';
import { onForeground } from './network';
import { pushDevice } from './pushDevice';
import type { PushChannel, PushListener, PushMessage, PushPermission } from './pushTypes';
import { createSignal } from './signal';
import { storage } from './storage';

export type { PushChannel, PushMessage, PushPermission };

const REFUSED_KEY = 'push:refused';
const DELIVERED_KEY = 'push:delivered';
const KEYS_REMEMBERED = 100;

/** Null until the system has been asked how things stand. */
export const pushPermission = createSignal<PushPermission | null>(null);

const listeners = new Set<PushListener>();
let stopListening: (() => void) | undefined;
let delivered: Promise<Set<string>> | undefined;

const tell: PushListener = (message, event) => listeners.forEach((listener) => listener(message, event));

/** Android reports a first refusal like no answer at all, so a refusal is stored until the system allows notifications. */
export async function checkPushPermission({ ask = false } = {}): Promise<PushPermission> {
  const answer = await pushDevice.permission({ ask }).catch(() => 'unsupported' as const);
  const refusedBefore = await storage.read<boolean>(REFUSED_KEY).catch(() => false);
  const permission = answer === 'unasked' && refusedBefore ? 'refused' : answer;
  pushPermission.set(permission);
  await storage.write(REFUSED_KEY, permission === 'refused').catch(() => undefined);
  return permission;
}

/** True the first time for each key, across launches too. */
async function isNew(key: string): Promise<boolean> {
  delivered ??= storage.read<string[]>(DELIVERED_KEY).then(
    (keys) => new Set(keys),
    () => new Set(),
  );
  const keys = await delivered;
  if (keys.has(key)) return false;
  await storage.write(DELIVERED_KEY, [...keys.add(key)].slice(-KEYS_REMEMBERED)).catch(() => undefined);
  return true;
}

/** Shows a message once: in the app when it is in front, otherwise through the system. */
export async function deliverPush(message: PushMessage): Promise<void> {
  if (!(await isNew(message.key))) return;
  if (AppState.currentState !== 'background') {
    tell(message, 'arrived');
    await pushDevice.cancel(message.key);
  } else if (pushPermission.get() === 'granted') {
    // Some browsers grant the permission and still cannot show one. The inbox has it anyway.
    await pushDevice.present(message).catch(() => undefined);
  }
}

/** At sign-out, so that one player's reminders never reach the next. */
export async function forgetPush(): Promise<void> {
  delivered = Promise.resolve(new Set());
  await Promise.allSettled([pushDevice.clear(), storage.remove(DELIVERED_KEY)]);
}

function listenToDevice(): () => void {
  void checkPushPermission();
  const stops = [
    onForeground(() => void checkPushPermission()),
    pushDevice.listen({
      due: (message) => void deliverPush(message),
      opened(message) {
        void isNew(message.key);
        tell(message, 'opened');
      },
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

export const pushChannel: PushChannel = {
  async register() {
    const known = await checkPushPermission();
    return known === 'unasked' ? checkPushPermission({ ask: true }) : known;
  },

  onReceive(listener) {
    listeners.add(listener);
    stopListening ??= listenToDevice();
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      stopListening?.();
      stopListening = undefined;
    };
  },

  async schedule(at, payload) {
    await pushDevice.cancel(payload.key);
    await (at.getTime() > Date.now() ? pushDevice.schedule(at, payload) : deliverPush(payload));
  },

  cancel: (key) => pushDevice.cancel(key),
  scheduled: () => pushDevice.scheduled(),
};
