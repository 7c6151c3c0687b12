import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipGroup, Inline, Sheet, Stepper } from '@/components/ui';
import { CitySheet } from './CitySheet';
import type { SearchArea } from './useSearchArea';

export type Filters = { radiusKm: number; indoor: boolean; favorite: boolean; free: boolean };

export const MAX_RADIUS_KM = 50;
export const NO_FILTERS: Filters = { radiusKm: 10, indoor: false, favorite: false, free: false };

const USUAL_RADII = [5, 10, 25, MAX_RADIUS_KM];

type Props = { area: SearchArea; filters: Filters; onChange: (filters: Filters) => void };

export function CourtFilters({ area, filters, onChange }: Props): ReactElement {
  const { t } = useTranslation(['venues', 'common']);
  const [sheet, setSheet] = useState<'city' | 'radius'>();
  const close = (): void => setSheet(undefined);
  const kilometres = (km: number): string => t('km', { km });
  const radius = {
    label: t('filters.radius'),
    value: filters.radiusKm,
    onChange: (radiusKm: number) => onChange({ ...filters, radiusKm }),
  };
  return (
    <Inline wrap>
      <Chip icon="navigate-outline" label={area.centre?.name ?? t('filters.where')} onPress={() => setSheet('city')} />
      {area.centre && <Chip label={t('filters.within', { km: filters.radiusKm })} onPress={() => setSheet('radius')} />}
      {(['indoor', 'free', 'favorite'] as const).map((name) => (
        <Chip
          key={name}
          label={t(`filters.${name}`)}
          selected={filters[name]}
          onPress={() => onChange({ ...filters, [name]: !filters[name] })}
        />
      ))}
      {sheet === 'city' && <CitySheet onChange={area.choose} onClose={close} />}
      <Sheet
        visible={sheet === 'radius'}
        title={radius.label}
        onClose={close}
        footer={<Button grow label={t('common:done')} onPress={close} />}
      >
        <Stepper {...radius} min={1} max={MAX_RADIUS_KM} format={kilometres} />
        <ChipGroup {...radius} hideLabel options={USUAL_RADII.map((value) => ({ value, label: kilometres(value) }))} />
      </Sheet>
    </Inline>
  );
}
