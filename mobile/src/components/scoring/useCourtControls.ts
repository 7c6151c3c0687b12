import type { Team } from '@padel/rules';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { haptics } from '@/lib/haptics';
import { keepAwake } from '@/lib/keepAwake';
import { onKeyPress } from '@/lib/keys';
import type { Outcome, ScoringActions } from '@/store/scoring';

// Presenters and page turners send arrows or page keys; their third button, "blank screen", sends B or a full stop.
const KEYS: Record<string, Team | 'undo'> = {
  arrowleft: 'A',
  arrowup: 'A',
  pageup: 'A',
  arrowright: 'B',
  arrowdown: 'B',
  pagedown: 'B',
  backspace: 'undo',
  z: 'undo',
  b: 'undo',
  '.': 'undo',
};

const felt =
  (feedback: () => void) =>
  (outcome: Outcome): void =>
    outcome === 'done' ? feedback() : haptics.warning();

/** Point and undo as the scorer offers them: with haptics, by key too, and on a screen that stays on. */
export function useCourtControls({ tap, undo }: ScoringActions): { point: (team: Team) => void; takeBack: () => void } {
  const inFront = useIsFocused();
  const point = (team: Team): void => void tap(team).then(felt(haptics.tap));
  const takeBack = (): void => void undo().then(felt(haptics.select));

  const actionFor = useEffectEvent((key: string) => {
    const meaning = KEYS[key];
    return meaning && (meaning === 'undo' ? takeBack : () => point(meaning));
  });
  useEffect(() => (inFront ? onKeyPress((key) => actionFor(key)) : undefined), [inFront]);
  useEffect(() => (inFront ? keepAwake() : undefined), [inFront]);

  return { point, takeBack };
}
