import { isRunning } from '@padel/sync';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resultText, scoreLine } from '@/components/scoring/format';
import { nameMoment } from '@/components/scoring/moment';
import { ParkedCard } from '@/components/sync/ParkedCard';
import { Spinner, Text } from '@/components/ui';
import { useScorer } from '@/store/scoring';
import { useSyncEngine } from '@/store/scoring-engine';
import { PadsFace } from './PadsFace';
import { QuestionFace } from './QuestionFace';
import { Face } from './WatchCase';

type Props = { matchId: string; setAside: boolean; onSetAsideSeen: () => void; onLeave: () => void };

/** The pads, unless something needs the player's answer first. */
export function MatchFace({ matchId, setAside, onSetAsideSeen, onLeave }: Props): ReactElement {
  const { t } = useTranslation('watch');
  const { t: scoringText } = useTranslation('scoring');
  const { t: syncText } = useTranslation('sync');
  const scorer = useScorer(matchId);
  const { confirmPrompt, dismissPrompt } = useSyncEngine().scorer(matchId);
  const [ending, setEnding] = useState(false);
  const { match, missing, prompt, parked, unsent } = scorer;
  const done = [{ label: t('done'), onPress: onLeave }];

  if (parked[0]) {
    return (
      <QuestionFace title={syncText('tag.parked')} actions={done}>
        <ParkedCard matchId={matchId} parked={parked[0]} />
      </QuestionFace>
    );
  }
  if (missing) return <QuestionFace title={scoringText(`scorer.${missing}`)} actions={done} />;
  if (!match) {
    return (
      <Face>
        <Spinner color="lime" />
      </Face>
    );
  }
  if (setAside) {
    return <QuestionFace title={t('setAside.title')} detail={t('setAside.hint')} actions={[{ label: t('ok'), onPress: onSetAsideSeen }]} />;
  }
  if (prompt?.kind === 'repeat') {
    const actions = [
      { label: syncText('repeat.same'), onPress: dismissPrompt },
      { label: syncText('repeat.add'), onPress: confirmPrompt },
    ];
    return <QuestionFace title={syncText('repeat.device')} detail={scoreLine(match.score)} actions={actions} />;
  }
  if (prompt) {
    const actions = [
      { label: syncText('retry'), onPress: confirmPrompt },
      { label: t('ok'), onPress: dismissPrompt },
    ];
    return <QuestionFace title={syncText('unsaved.title')} detail={syncText('unsaved.message')} actions={actions} />;
  }

  const verdict = match.score.decided ? nameMoment(match, scoringText).text : undefined;
  if (!isRunning(match) && !match.closedIdle) {
    return (
      <QuestionFace
        title={verdict ?? scoringText('viewer.abandoned')}
        detail={unsent ? t('notSent') : syncText('tag.synced')}
        actions={done}
      >
        <Text variant="title" color="lime" center tabular>
          {resultText(match)}
        </Text>
      </QuestionFace>
    );
  }
  if (ending) {
    const actions = [
      { label: scoringText('scorer.endConfirm'), onPress: () => void scorer.end().then(() => setEnding(false)) },
      { label: scoringText('scorer.playOn'), onPress: () => setEnding(false) },
      { label: t('leave'), onPress: onLeave },
    ];
    return <QuestionFace title={verdict ?? scoringText('scorer.endTitle')} actions={actions} />;
  }
  return <PadsFace match={match} scorer={scorer} onEnd={() => setEnding(true)} />;
}
