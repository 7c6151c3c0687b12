export type Signal<Value> = {
  get: () => Value;
  set: (value: Value) => void;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (value: Value) => void) => () => void;
};

/** One value that can be watched, for state that lives below the store. It fits `useSyncExternalStore`. */
export function createSignal<Value>(initial: Value): Signal<Value> {
  let current = initial;
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => current,
    set(value) {
      if (value === current) return;
      current = value;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
