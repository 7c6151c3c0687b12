import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { VenueSheet, type VenueChoice } from './VenueSheet';

/** A row for `Rows` that opens the venue search. */
export function VenuePicker({ value, onChange, placeholder }: VenueChoice & { placeholder?: string }): ReactElement {
  const { t } = useTranslation(['venues', 'common']);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="location-outline"
        label={t('picker.label')}
        value={value?.name ?? placeholder ?? t('common:optional')}
        onPress={() => setOpen(true)}
      />
      {open && <VenueSheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
