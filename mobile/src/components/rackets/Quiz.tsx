import type { QuizAnswers } from '@padel/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ChipGroup, Column, Icon, Inline, QueryView, Section, Text } from '@/components/ui';
import { useRecommendationsQuery } from '@/store/rackets';
import { spacing } from '@/theme';
import { RacketRow } from './RacketRow';
import type { CompareToggle } from './useComparison';

const QUESTIONS = [
  ['experience', ['beginner', 'intermediate', 'advanced']],
  ['style', ['control', 'allround', 'power']],
  ['weight', ['light', 'medium', 'heavy']],
  ['arm', ['fine', 'sensitive']],
] as const;

type Answers = Partial<QuizAnswers>;

const isComplete = (answers: Answers): answers is QuizAnswers => QUESTIONS.every(([question]) => answers[question]);

function Recommendations({ answers, toggle }: { answers: QuizAnswers; toggle: CompareToggle }): ReactElement {
  const { t } = useTranslation('rackets');
  const query = useRecommendationsQuery({ query: answers });
  return (
    <Section title={t('quiz.results')}>
      <QueryView compact query={query}>
        {({ items }) =>
          items.map(({ racket, reasons }) => (
            <Card flush key={racket.id}>
              <RacketRow racket={racket} actions={toggle(racket)} />
              <Column gap="xs" style={styles.reasons}>
                {reasons.map((reason) => (
                  <Inline key={reason}>
                    <Icon name="checkmark" size={16} color="green" />
                    <Text grow variant="caption">
                      {t(`reason.${reason}`)}
                    </Text>
                  </Inline>
                ))}
              </Column>
            </Card>
          ))
        }
      </QueryView>
    </Section>
  );
}

type Props = { answers: Answers; onChange: (answers: Answers) => void; toggle: CompareToggle };

export function Quiz({ answers, onChange, toggle }: Props): ReactElement {
  const { t } = useTranslation('rackets');
  return (
    <>
      {QUESTIONS.map(([question, choices]) => (
        <ChipGroup<string>
          key={question}
          label={t(`quiz.question.${question}`)}
          options={choices.map((value) => ({ value, label: t(`quiz.answer.${value}`) }))}
          value={answers[question]}
          onChange={(value) => onChange({ ...answers, [question]: value })}
        />
      ))}
      {isComplete(answers) ? <Recommendations answers={answers} toggle={toggle} /> : <Text variant="caption">{t('quiz.hint')}</Text>}
    </>
  );
}

const styles = StyleSheet.create({ reasons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
