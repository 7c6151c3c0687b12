import { i18n } from './i18n';
import type { PushDevice, PushMessage } from './pushTypes';

// A longer timeout would overflow and fire at once.
const LONGEST_WAIT_MS = 2 ** 31 - 1;
const ANSWERS = { granted: 'granted', denied: 'refused', default: 'unasked' } as const;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
let handlers: Parameters<PushDevice['listen']>[0] | null = null;

function stopTimer(key: string): void {
  clearTimeout(timers.get(key));
  timers.delete(key);
}

function wait(at: Date, message: PushMessage): void {
  stopTimer(message.key);
  const left = at.getTime() - Date.now();
  if (left > 0) timers.set(message.key, setTimeout(wait, Math.min(left, LONGEST_WAIT_MS), at, message));
  else handlers?.due(message);
}

/** A browser can schedule only while the page is open. */
export const pushDevice: PushDevice = {
  schedule: async (at, message) => wait(at, message),
  cancel: async (key) => stopTimer(key),
  scheduled: async () => [...timers.keys()],
  clear: async () => [...timers.keys()].forEach(stopTimer),

  async permission({ ask }) {
    if (!('Notification' in window) || !isSecureContext) return 'unsupported';
    return ANSWERS[ask ? await Notification.requestPermission() : Notification.permission];
  },

  async present(message) {
    const options = { body: message.text, tag: message.key, icon: '/icons/icon-192.png' };
    new Notification(i18n.t('common:appName'), options).onclick = () => {
      window.focus();
      handlers?.opened(message);
    };
  },

  listen(next) {
    handlers = next;
    return () => void (handlers = null);
  },
};
