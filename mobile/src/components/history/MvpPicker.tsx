import type { Slot } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, Inline, Section, Text, Touchable } from '@/components/ui';
import { firstName } from '@/lib/format';
import { colors, radius, spacing } from '@/theme';

type Props = {
  players: readonly { slot: Slot; name: string; avatarUrl?: string | null }[];
  value: Slot | null;
  /** Left out for anyone but the owner. Tapping the MVP again picks nobody. */
  onChange?: (slot: Slot | null) => void;
};

export function MvpPicker({ players, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('history');
  const hint = onChange && value === null && <Text variant="caption">{t('summary.mvpHint')}</Text>;
  return (
    <Section title={t('summary.mvp')} trailing={hint}>
      <Inline gap="xs" role={onChange && 'radiogroup'} aria-label={onChange && t('summary.mvp')}>
        {players.map(({ slot, name, avatarUrl }) => {
          const picked = slot === value;
          const face = (
            <>
              <View style={[styles.halo, picked && styles.glow]}>
                <Avatar name={name} url={avatarUrl} size={54} ring={picked ? 'gold' : 'line'} />
              </View>
              <Inline gap="xs" style={styles.name}>
                {picked && <Icon name="star" size={13} color="goldText" />}
                <Text variant="label" numberOfLines={1} style={styles.shrink}>
                  {firstName(name)}
                </Text>
              </Inline>
            </>
          );
          return onChange ? (
            <Touchable
              key={slot}
              role="radio"
              label={name}
              aria-checked={picked}
              onPress={() => onChange(picked ? null : slot)}
              style={styles.player}
            >
              {face}
            </Touchable>
          ) : (
            <View key={slot} accessible role="img" aria-label={picked ? `${t('summary.mvp')}: ${name}` : name} style={styles.player}>
              {face}
            </View>
          );
        })}
      </Inline>
    </Section>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, minWidth: 0, alignItems: 'center', gap: spacing.xs },
  halo: { padding: 3, borderRadius: radius.pill },
  glow: { backgroundColor: colors.goldTint },
  name: { maxWidth: '100%' },
  shrink: { flexShrink: 1 },
});
