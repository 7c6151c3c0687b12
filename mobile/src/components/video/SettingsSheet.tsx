import { TEAMS } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, ErrorNotice, grounds, Inline, Labelled, Rows, Sheet, SwitchRow, Text, Touchable } from '@/components/ui';
import { useVideoSupportQuery, type SettingsControl } from '@/store/video';
import { colors, radius, sizes } from '@/theme';

const SWATCHES = ['green', 'lime', 'violet', 'gold', 'coral', 'white'] as const;
const RESOLUTIONS = (['720p', '1080p'] as const).map((value) => ({ value, label: value }));
const gigabytes = (bytes: number): number => Math.round(bytes / 1e8) / 10;

function Swatches({ label, value, onChange }: { label: string; value: string; onChange: (hex: string) => void }): ReactElement {
  const { t } = useTranslation('video');
  return (
    <Labelled label={label}>
      <Inline wrap gap="xs" role="radiogroup" aria-label={label}>
        {SWATCHES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`colours.${name}`)}
            aria-checked={value === colors[name]}
            onPress={() => onChange(colors[name])}
            style={[styles.ring, value === colors[name] && styles.chosen]}
          >
            <View style={[styles.swatch, grounds[name]]} />
          </Touchable>
        ))}
      </Inline>
    </Labelled>
  );
}

export function SettingsSheet({
  settings,
  change,
  error,
  busy,
  onClose,
}: SettingsControl & { busy: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('video');
  const { data: support } = useVideoSupportQuery();
  const positions = (['top', 'bottom'] as const).map((value) => ({ value, label: t(`settings.${value}`) }));
  return (
    <Sheet visible title={t('settings.title')} onClose={onClose}>
      <ChipGroup
        label={t('settings.position')}
        options={positions}
        value={settings.overlayPosition}
        onChange={(overlayPosition) => change({ overlayPosition })}
      />

      {TEAMS.map((team) => (
        <Swatches
          key={team}
          label={t('settings.colour', { team })}
          value={settings[`color${team}`]}
          onChange={(hex) => change({ [`color${team}`]: hex })}
        />
      ))}
      {busy ? (
        <Text variant="caption">{t('settings.locked')}</Text>
      ) : (
        <>
          <ChipGroup
            label={t('settings.resolution')}
            options={RESOLUTIONS}
            value={settings.resolution}
            onChange={(resolution) => change({ resolution })}
          />

          <Rows>
            <SwitchRow label={t('settings.audio')} value={settings.audio} onChange={(audio) => change({ audio })} />
          </Rows>
        </>
      )}
      {support && (
        <Text variant="caption">
          {t('settings.limits', {
            max: gigabytes(support.maxBytes),
            used: gigabytes(support.usedBytes),
            quota: gigabytes(support.quotaBytes),
          })}
        </Text>
      )}
      <ErrorNotice error={error} onRetry={() => change({})} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ring: { width: sizes.touch, height: sizes.touch, padding: 3, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.clear },
  chosen: { borderColor: colors.ink },
  swatch: { flex: 1, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.switchOff },
});
