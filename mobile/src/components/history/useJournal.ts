import type { Match } from '@padel/contract';
import type { Slot } from '@padel/rules';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ScorerView } from '@/store/scoring';

const AUTOSAVE_MS = 1500;

export type Journal = {
  note: string;
  mvpSlot: Slot | null;
  setNote: (note: string) => void;
  setMvpSlot: (slot: Slot | null) => void;
  /** Resolves to whether everything is in the outbox. */
  save: () => Promise<boolean>;
};

/**
 * The note and the MVP as the player is entering them. The note also saves itself after a pause; the MVP, who gets
 * notified, waits until the player saves or leaves.
 */
export function useJournal(match: Match, { saveNote, saveMvp }: ScorerView): Journal {
  const [note, setNote] = useState<string>();
  const [mvpSlot, setMvpSlot] = useState<Slot | null>();

  const flushNote = async (): Promise<boolean> => {
    if (note === undefined || note.trim() === (match.note ?? '')) return true;
    return (await saveNote(note)) === 'done';
  };
  const save = async (): Promise<boolean> => {
    const noteSaved = await flushNote();
    const mvpSaved = mvpSlot === undefined || mvpSlot === match.mvpSlot || (await saveMvp(mvpSlot)) === 'done';
    // From here on the match's own values show, which an edit may change.
    if (noteSaved) setNote(undefined);
    if (mvpSaved) setMvpSlot(undefined);
    return noteSaved && mvpSaved;
  };

  const onPause = useEffectEvent(() => void flushNote());
  useEffect(() => {
    const timer = setTimeout(() => onPause(), AUTOSAVE_MS);
    return () => clearTimeout(timer);
  }, [note]);
  const onLeave = useEffectEvent(() => void save());
  useEffect(() => () => onLeave(), []);

  return { note: note ?? match.note ?? '', mvpSlot: mvpSlot === undefined ? match.mvpSlot : mvpSlot, setNote, setMvpSlot, save };
}
