import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui';
import { spacing } from '@/theme';
import { FILTER_KINDS, type Chosen, type FilterKind } from './filters';
import { FilterSheet } from './FilterSheet';

export function FilterChips({ chosen, onChange }: { chosen: Chosen; onChange: (chosen: Chosen) => void }): ReactElement {
  const { t } = useTranslation('history');
  const [open, setOpen] = useState<FilterKind | null>(null);
  return (
    <>
      <ScrollView
        horizontal
        role="toolbar"
        aria-label={t('filter.label')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {Object.values(chosen).some(Boolean) && <Chip icon="close" label={t('filter.reset')} onPress={() => onChange({})} />}
        {FILTER_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="button"
            label={chosen[kind]?.label ?? t(`filter.${kind}`)}
            selected={!!chosen[kind]}
            onPress={() => setOpen(kind)}
          />
        ))}
      </ScrollView>
      {open && (
        <FilterSheet
          kind={open}
          value={chosen[open]}
          onPick={(choice) => {
            onChange({ ...chosen, [open]: choice });
            setOpen(null);
          }}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
