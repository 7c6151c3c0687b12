import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackButton, Column, Inline, Screen, Text } from '@/components/ui';
import { colors, radius, sizes, spacing } from '@/theme';

const STEPS = [1, 2, 3] as const;

type Props = { step: (typeof STEPS)[number]; title: string; lead: string; footer: ReactNode; onBack?: () => void; children: ReactNode };

/** The frame that the steps of sign-in share: wordmark, step bar and title. */
export function StepScreen({ step, title, lead, footer, onBack, children }: Props): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const wordmark = (
    <Inline gap="md" style={styles.wordmark}>
      {onBack ? <BackButton onDark onPress={onBack} /> : <View style={styles.ball} />}
      <Text variant="section" color="white" grow>
        {t('common:appName')}
      </Text>
    </Inline>
  );
  const heading = (
    <Column gap="sm" style={styles.heading}>
      <Text variant="display" color="white" heading={1}>
        {title}
      </Text>
      <Text color="white">{lead}</Text>
      <Inline accessible role="img" aria-label={t('step', { step, steps: STEPS.length })} style={styles.bar}>
        {STEPS.map((each) => (
          <View key={each} style={[styles.step, each <= step && styles.reached]} />
        ))}
      </Inline>
    </Column>
  );
  return (
    <Screen banner="green" header={wordmark} bannerContent={heading} footer={footer} offlineNotice={false}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { minHeight: sizes.touch },
  ball: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.lime },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  bar: { marginTop: spacing.md },
  step: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.glass },
  reached: { backgroundColor: colors.lime },
});
