import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSyncView } from '@/store/scoring';
import { useSyncEngine } from '@/store/scoring-engine';
import { PromptSheet } from './PromptSheet';
import { QuestionSheet } from './QuestionSheet';

/** Asks what only the player can decide. A question that is put off stays under the sync tag and on Home. */
export function SyncSheets({ matchId }: { matchId: string }): ReactElement | null {
  const view = useSyncView(matchId);
  const { answer } = useSyncEngine().scorer(matchId);
  const inFront = useIsFocused();
  const [putOff, setPutOff] = useState<string[]>([]);
  const question = view.questions.find(({ id }) => !putOff.includes(id));

  if (!inFront) return null;
  if (view.prompt) return <PromptSheet view={view} prompt={view.prompt} />;
  if (!question || !view.match) return null;
  return (
    <QuestionSheet
      key={question.id}
      match={view.match}
      question={question}
      onAnswer={(choice) => void answer(question.id, choice)}
      onClose={() => setPutOff([...putOff, question.id])}
    />
  );
}
