import type { ReactElement } from 'react';
import { useMeQuery } from '@/store/session';

/** What runs on every screen while a player is signed in. */
export function Background(): ReactElement {
  useMeQuery();
  return <></>;
}
