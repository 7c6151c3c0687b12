import { AMERICANO_PAIRINGS, FIXED_PAIRING, isMatchTiebreak, TEAMS, type MatchRules } from '@padel/rules';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { playerName, type Named } from '@/components/scoring/format';
import { Card, Column, Inline, Text } from '@/components/ui';
import { field } from '@/components/ui/field';
import { colors, fonts, spacing } from '@/theme';
import { askedEntries, asksTiebreak, type Figures, type SetEntry } from './scoreEntry';

type PairProps = {
  title: string;
  /** For screen readers, when the title alone would not do. */
  name?: string;
  teams: string[];
  value: Figures;
  /** Games have one digit, so the cursor can move on by itself. */
  digits: 1 | 2;
  /** The points of a round: one figure then gives the other. */
  total?: number;
  invalid: boolean;
  onChange: (figures: Figures) => void;
};

function FigurePair({ title, name = title, teams, value, digits, total, invalid, onChange }: PairProps): ReactElement {
  const { t } = useTranslation('history');
  const second = useRef<TextInput>(null);
  const type = (index: number, text: string): void => {
    const figure = text.replace(/\D/g, '').slice(-digits);
    const rest = total && figure && Number(figure) <= total ? String(total - Number(figure)) : (value[1 - index] ?? '');
    onChange(index === 0 ? [figure, rest] : [rest, figure]);
    if (index === 0 && digits === 1 && figure) second.current?.focus();
  };
  return (
    <Column gap="xs">
      <Text variant="overline" center>
        {title}
      </Text>
      <Inline>
        <Text variant="label" grow numberOfLines={2} style={styles.left}>
          {teams[0]}
        </Text>
        {value.map((figure, index) => (
          <TextInput
            key={index}
            ref={index === 1 ? second : undefined}
            aria-label={t('form.figure', { part: name, names: teams[index] })}
            aria-invalid={invalid}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={1.4}
            value={figure}
            onChangeText={(text) => type(index, text)}
            style={[field.box, styles.figure, invalid && field.invalid]}
          />
        ))}
        <Text variant="label" grow numberOfLines={2}>
          {teams[1]}
        </Text>
      </Inline>
    </Column>
  );
}

type Props = {
  rules: MatchRules;
  players: readonly Named[];
  value: readonly SetEntry[];
  onChange: (entries: SetEntry[]) => void;
  problem: { set: number; text: string } | null;
};

export function ScoreFields({ rules, players, value, onChange, problem }: Props): ReactElement {
  const { t } = useTranslation('history');
  const americano = rules.format === 'americano';
  return (
    <Card>
      {askedEntries(rules, value).map((entry, index) => {
        const pairing = (americano && AMERICANO_PAIRINGS[index]) || FIXED_PAIRING;
        const inPoints = americano || isMatchTiebreak(rules, index);
        const title = inPoints && !americano ? t('matchTiebreak') : t(americano ? 'round' : 'set', { number: index + 1 });
        const change = (part: Partial<SetEntry>): void =>
          onChange(value.map((other, at) => (at === index ? { ...other, ...part } : other)));
        const teams = TEAMS.map((team) => pairing[team].map((slot) => playerName(players, slot)).join(',\n'));
        const shared = { teams, invalid: problem?.set === index };
        return (
          <Column key={index} gap="sm">
            <FigurePair
              {...shared}
              title={title}
              value={entry.score}
              digits={inPoints ? 2 : 1}
              total={americano ? rules.pointsPerRound : undefined}
              onChange={(score) => change({ score })}
            />
            {asksTiebreak(rules, entry, index) && (
              <FigurePair
                {...shared}
                title={t('form.tiebreakPoints')}
                name={`${title} ${t('tiebreak')}`}
                value={entry.tiebreak}
                digits={2}
                onChange={(tiebreak) => change({ tiebreak })}
              />
            )}
            {problem?.set === index && (
              <Text role="alert" variant="label" color="coral" center>
                {problem.text}
              </Text>
            )}
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  left: { textAlign: 'right' },
  figure: {
    width: 56,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.field,
    color: colors.ink,
    fontFamily: fonts.heading,
    fontSize: 22,
    textAlign: 'center',
  },
});
