import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countryName, findCountries } from '@/lib/countries';
import { EmptyState } from './EmptyState';
import { List } from './List';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

/** A row for `Rows` that opens a searchable list. The value is an ISO 3166 code such as AT. */
export function CountryPicker({ value, onChange }: { value?: string | null; onChange: (code: string) => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const close = (): void => {
    setOpen(false);
    setSearch('');
  };
  const pick = (code: string): void => {
    onChange(code);
    close();
  };
  return (
    <>
      <Row
        icon="flag-outline"
        label={t('country.label')}
        value={value ? countryName(value, i18n.language) : t('choose')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet visible scroll={false} title={t('country.label')} onClose={close}>
          <SearchField label={t('country.search')} value={search} onChangeText={setSearch} />
          <List
            grouped
            items={findCountries(search, i18n.language)}
            keyOf={({ code }) => code}
            renderItem={({ code, name }) => <Row label={name} checked={code === value} onPress={() => pick(code)} />}
            empty={<EmptyState icon="search" title={t('country.none')} />}
          />
        </Sheet>
      )}
    </>
  );
}
