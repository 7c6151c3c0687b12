import { useEffect, useState } from 'react';
import { storage } from '@/lib/storage';

export type HandsFree = { aloud: boolean; big: boolean };

const KEY = 'hands-free';

/** This device's choices. If they cannot be stored they still last for the match. */
export function useHandsFree(): [HandsFree, (choices: HandsFree) => void] {
  const [choices, setChoices] = useState<HandsFree>({ aloud: false, big: false });
  useEffect(() => {
    storage.read<HandsFree>(KEY).then(
      (stored) => stored && setChoices(stored),
      () => undefined,
    );
  }, []);
  const choose = (next: HandsFree): void => {
    setChoices(next);
    storage.write(KEY, next).catch(() => undefined);
  };
  return [choices, choose];
}
