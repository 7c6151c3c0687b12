import type { Score } from '@padel/rules';
import type { ReactElement } from 'react';
import { scoreLine } from '@/components/scoring/format';
import { Text } from '@/components/ui';

export function ScoreText({ score, center }: { score: Score; center?: boolean }): ReactElement {
  return (
    <Text variant="section" color="green" tabular center={center}>
      {scoreLine(score)}
    </Text>
  );
}
