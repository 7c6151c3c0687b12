/** `target` is the route that a tap opens. Messages with one `key` are one message, wherever they come from. */
export type PushMessage = { key: string; text: string; target: string; notificationId?: string };

export type PushPermission = 'granted' | 'refused' | 'unasked' | 'unsupported';

/** `arrived` while the app is in front, which then shows it itself; `opened` when the system's notification was tapped. */
export type PushListener = (message: PushMessage, event: 'arrived' | 'opened') => void;

/** How notifications reach a player. The shipped one is local; one backed by a push service can take its place. */
export interface PushChannel {
  /** Asks the system for permission, unless it was answered before. In-app delivery works either way. */
  register(): Promise<PushPermission>;
  /** Returns the function that unsubscribes. */
  onReceive(listener: PushListener): () => void;
  /** Replaces what is scheduled under the same key. A time that has passed delivers at once. */
  schedule(at: Date, payload: PushMessage): Promise<void>;
  cancel(key: string): Promise<void>;
  /** The keys that are waiting. */
  scheduled(): Promise<string[]>;
}

/** The part that differs between a phone and a browser. */
export type PushDevice = Pick<PushChannel, 'schedule' | 'cancel' | 'scheduled'> & {
  permission(options: { ask: boolean }): Promise<PushPermission>;
  /** Shows a system notification now. */
  present(message: PushMessage): Promise<void>;
  /** Removes all that are waiting or shown. */
  clear(): Promise<void>;
  listen(handlers: { due: (message: PushMessage) => void; opened: (message: PushMessage) => void }): () => void;
};
