import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSheet } from '@/components/history/ExportSheet';
import { FilterChips } from '@/components/history/FilterChips';
import { filterOf, type Chosen } from '@/components/history/filters';
import { HistoryList } from '@/components/history/HistoryList';
import { IconButton, Screen, SearchField, useDebounced } from '@/components/ui';

export default function History(): ReactElement {
  const { t } = useTranslation('history');
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Chosen>({});
  const [exporting, setExporting] = useState(false);
  const filter = filterOf(chosen, useDebounced(search));
  const clear = (): void => {
    setSearch('');
    setChosen({});
  };
  const actions = (
    <>
      <IconButton icon="download-outline" label={t('export.title')} onPress={() => setExporting(true)} />
      <IconButton icon="add" label={t('typeResult')} onPress={() => router.push('/match/result')} />
    </>
  );
  return (
    <Screen title={t('title')} actions={actions} scroll={false}>
      <SearchField label={t('filter.search')} value={search} maxLength={100} onChangeText={setSearch} />
      <FilterChips chosen={chosen} onChange={setChosen} />
      <HistoryList filter={filter} onClear={clear} />
      {exporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Screen>
  );
}
