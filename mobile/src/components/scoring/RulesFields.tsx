import { POINTS_PER_ROUND, type MatchRules } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Chip, ChipGroup, Column, Inline, Segmented, Stepper, Text } from '@/components/ui';
import { withFormat } from '@/store/scoring-setup';

const FORMATS = ['standard', 'americano', 'fast4'] as const;
const DEUCE_RULES = ['advantage', 'golden', 'star'] as const;
const SETS_TO_WIN = [1, 2] as const;

/** Format, and what that format leaves to choose. */
export function RulesFields({ value, onChange }: { value: MatchRules; onChange: (rules: MatchRules) => void }): ReactElement {
  const { t } = useTranslation('scoring');
  const change = (changes: Partial<MatchRules>): void => onChange({ ...value, ...changes });
  const { format, deuceRule, setsToWin, finalSet } = value;
  const setsHint = [format === 'fast4' && t('setup.fast4Hint'), finalSet && t('setup.matchTiebreakHint')].filter(Boolean).join(' ');
  return (
    <>
      <Segmented
        label={t('format.label')}
        options={FORMATS.map((each) => ({ value: each, label: t(`format.${each}`) }))}
        value={format}
        onChange={(chosen) => chosen !== format && onChange(withFormat(value, chosen))}
      />
      {format === 'americano' ? (
        <Card>
          <Stepper
            label={t('setup.points')}
            value={value.pointsPerRound}
            min={POINTS_PER_ROUND.min}
            max={POINTS_PER_ROUND.max}
            onChange={(pointsPerRound) => change({ pointsPerRound })}
          />
          <Text variant="caption">{t('setup.americanoHint')}</Text>
        </Card>
      ) : (
        <>
          <ChipGroup
            label={t('deuceRule.label')}
            hint={t(`deuceHint.${deuceRule}`)}
            options={DEUCE_RULES.map((each) => ({ value: each, label: t(`deuceRule.${each}`) }))}
            value={deuceRule}
            onChange={(chosen) => change({ deuceRule: chosen })}
          />
          <Column gap="sm">
            <Inline wrap style={styles.sets}>
              <ChipGroup
                label={t('setup.sets')}
                options={SETS_TO_WIN.map((each) => ({ value: each, label: t('sets', { count: 2 * each - 1 }) }))}
                value={setsToWin}
                onChange={(chosen) => change({ setsToWin: chosen, finalSet: chosen === 2 ? finalSet : null })}
              />
              {setsToWin === 2 && (
                <Chip
                  role="checkbox"
                  icon={finalSet ? 'checkmark' : 'add'}
                  label={t('setup.matchTiebreak')}
                  selected={!!finalSet}
                  onPress={() => change({ finalSet: finalSet ? null : 'matchTiebreak10' })}
                />
              )}
            </Inline>
            {!!setsHint && <Text variant="caption">{setsHint}</Text>}
          </Column>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sets: { alignItems: 'flex-end' },
});
