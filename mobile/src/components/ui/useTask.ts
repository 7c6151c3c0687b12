import { useState } from 'react';

type Task<Arguments extends unknown[]> = { run: (...values: Arguments) => Promise<void>; busy: boolean; error: unknown };

/** Follows work that is not a single endpoint: whether it is under way, and how it last failed. */
export function useTask<Arguments extends unknown[]>(work: (...values: Arguments) => Promise<unknown>): Task<Arguments> {
  const [state, setState] = useState<{ busy: boolean; error: unknown }>({ busy: false, error: null });
  const run = (...values: Arguments): Promise<void> => {
    setState({ busy: true, error: null });
    return work(...values).then(
      () => setState({ busy: false, error: null }),
      (error: unknown) => setState({ busy: false, error }),
    );
  };
  return { run, ...state };
}
