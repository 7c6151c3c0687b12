import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, FigureTile, Inline, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { useWorkoutQuery } from '@/store/workouts';

export function WorkoutCard({ matchId }: { matchId: string }): ReactElement | null {
  const { t } = useTranslation('health');
  const dates = useDates();
  const workout = useWorkoutQuery({ params: { id: matchId } }).currentData?.workout;
  if (!workout) return null;

  const { durationSec, kcal, avgHr, maxHr } = workout;
  return (
    <Card>
      <Column gap="sm" testID="workout">
        <Text variant="overline">{t('workout.title')}</Text>
        <Inline>
          <FigureTile figure={dates.duration(durationSec / 60)} caption={t('workout.duration')} />
          {!!kcal && <FigureTile figure={kcal} caption={t('workout.kcal')} />}
        </Inline>
        {!!(avgHr || maxHr) && (
          <Inline>
            {!!avgHr && <FigureTile tone="coral" figure={avgHr} caption={t('workout.avgHr')} />}
            {!!maxHr && <FigureTile tone="coral" figure={maxHr} caption={t('workout.maxHr')} />}
          </Inline>
        )}
      </Column>
    </Card>
  );
}
