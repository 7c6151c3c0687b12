import type { Racket } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Inline, Rows, Text, Touchable } from '@/components/ui';
import { forMatch } from '@/store/rackets';
import { spacing } from '@/theme';
import { FACTS, factsOf } from './facts';
import { RacketDrawing } from './RacketDrawing';

/** Rackets side by side. Each fact's name stands above its values, so that three fit a small phone. */
export function FactTable({ rackets }: { rackets: Racket[] }): ReactElement {
  const { t } = useTranslation('rackets');
  return (
    <Rows>
      <Inline style={[styles.line, styles.top]}>
        {rackets.map((racket) => (
          <Touchable key={racket.id} onPress={() => router.push(`/rackets/${racket.id}`)} style={styles.cell}>
            <RacketDrawing shape={racket.shape} size={72} />
            <Text variant="label" center>
              {forMatch(racket).name}
            </Text>
          </Touchable>
        ))}
      </Inline>
      {FACTS.map((fact) => (
        <Column key={fact} gap="xs" style={styles.line}>
          <Text variant="overline" center>
            {t(`fact.${fact}`)}
          </Text>
          <Inline style={styles.top}>
            {rackets.map((racket) => (
              <Text key={racket.id} variant="strong" center style={styles.cell}>
                {factsOf(racket, t)[fact]}
              </Text>
            ))}
          </Inline>
        </Column>
      ))}
    </Rows>
  );
}

const styles = StyleSheet.create({
  line: { padding: spacing.md },
  top: { alignItems: 'flex-start' },
  cell: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
