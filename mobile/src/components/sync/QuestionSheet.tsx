import type { Match } from '@padel/contract';
import type { Answer, Question } from '@padel/sync';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { teamName } from '@/components/scoring/format';
import { Button, Row, Rows, Sheet, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { ScoreText } from './ScoreText';

type Props = { match: Match; question: Question; onAnswer: (answer: Answer) => void; onClose: () => void };

/** The sheet rises under a thumb that is scoring, and that tap must not answer it. */
const DEAF_MS = 500;
const ICONS = { keep: 'cloud-outline', mine: 'swap-horizontal', after: 'add-circle-outline' } as const;

/** Two devices counted differently. Each answer shows the score that it leads to, and closing decides nothing. */
export function QuestionSheet({ match, question, onAnswer, onClose }: Props): ReactElement {
  const { t } = useTranslation('sync');
  const dates = useDates();
  const { kind, from, taps, scores } = question;
  const teams = t('versus', { a: teamName(match, 'A'), b: teamName(match, 'B') });
  const [tap] = taps;
  const [deaf, setDeaf] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDeaf(false), DEAF_MS);
    return () => clearTimeout(timer);
  }, []);

  if (kind === 'offer' && tap) {
    const what = tap.team ? t('offer.point', { team: teamName(match, tap.team) }) : t('offer.undo');
    const footer = (
      <>
        <Button grow variant="secondary" label={t('offer.leave')} disabled={deaf} onPress={() => onAnswer('keep')} />
        <Button grow label={t('offer.add')} disabled={deaf} onPress={() => onAnswer('after')} />
      </>
    );
    return (
      <Sheet visible title={t('offer.title')} subtitle={teams} footer={footer} onClose={onClose}>
        <Text color="muted" center>
          {t(`offer.${from}`, { what, time: dates.time(tap.createdAt) })}
        </Text>
        <Rows>
          <Row label={t('offer.now')} detail={<ScoreText score={scores.keep} />} />
          <Row label={t('offer.withIt')} detail={<ScoreText score={scores.after} />} />
        </Rows>
      </Sheet>
    );
  }

  return (
    <Sheet visible title={t('ask.title')} subtitle={teams} onClose={onClose}>
      <Text color="muted" center>
        {t(`ask.${from}.message`, { count: taps.length })}
      </Text>
      <Rows>
        {(['keep', 'mine', 'after'] as const).map((answer) => (
          <Row
            key={answer}
            icon={ICONS[answer]}
            label={answer === 'keep' ? t('ask.keep') : t(`ask.${from}.${answer}`)}
            detail={<ScoreText score={scores[answer]} />}
            disabled={deaf}
            onPress={() => onAnswer(answer)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
