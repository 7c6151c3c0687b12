import type { MatchView, Prompt } from '@padel/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { teamName } from '@/components/scoring/format';
import { ConfirmSheet } from '@/components/ui';
import { useSyncEngine } from '@/store/scoring-engine';
import { ScoreText } from './ScoreText';

/** A tap that did not count yet: another device just counted the rally, or it could not be stored. */
export function PromptSheet({ view: { id, match }, prompt }: { view: MatchView; prompt: Prompt }): ReactElement {
  const { t } = useTranslation('sync');
  const { confirmPrompt, dismissPrompt } = useSyncEngine().scorer(id);
  const texts =
    prompt.kind === 'unsaved'
      ? { title: t('unsaved.title'), message: t('unsaved.message'), confirmLabel: t('retry') }
      : {
          title: t(prompt.countedOn === 'watch' ? 'repeat.watch' : 'repeat.device'),
          message: match ? t('repeat.message', { team: teamName(match, prompt.team) }) : undefined,
          confirmLabel: t('repeat.add'),
          cancelLabel: t('repeat.same'),
        };
  return (
    <ConfirmSheet visible {...texts} onConfirm={() => void confirmPrompt()} onClose={dismissPrompt}>
      {match && <ScoreText center score={match.score} />}
    </ConfirmSheet>
  );
}
