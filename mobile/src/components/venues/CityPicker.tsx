import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { CitySheet } from './CitySheet';
import type { Place } from './describe';

type Props = { value: Place | null | undefined; onChange: (place: Place) => void; label?: string };

/** A row for `Rows` that picks a town, or the device's own position. */
export function CityPicker({ value, onChange, label }: Props): ReactElement {
  const { t } = useTranslation(['venues', 'common']);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="navigate-outline"
        label={label ?? t('city.label')}
        value={value?.name ?? t('common:choose')}
        onPress={() => setOpen(true)}
      />
      {open && <CitySheet title={label} onChange={(place) => onChange(place)} onClose={() => setOpen(false)} />}
    </>
  );
}
