import { skipToken } from '@reduxjs/toolkit/query/react';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactTable } from '@/components/rackets/FactTable';
import { QueryView, Screen, Text } from '@/components/ui';
import { useRacketQuery } from '@/store/rackets';

const inputFor = (id: string | undefined): { params: { id: string } } | typeof skipToken => (id ? { params: { id } } : skipToken);

export default function Compare(): ReactElement {
  const { t } = useTranslation('rackets');
  const ids = [...new Set(String(useLocalSearchParams().ids ?? '').split(','))].filter(Boolean);
  const first = useRacketQuery(inputFor(ids[0]));
  const queries = [first, useRacketQuery(inputFor(ids[1])), useRacketQuery(inputFor(ids[2]))].slice(0, ids.length);
  if (ids.length < 2) return <Redirect href="/rackets" />;

  const rackets = queries.flatMap(({ data }) => data ?? []);
  return (
    <Screen title={t('compare.title')}>
      <QueryView query={queries.find(({ data }) => !data) ?? first}>{() => <FactTable rackets={rackets} />}</QueryView>
      {rackets.some(({ source }) => source === 'starter') && (
        <Text variant="caption" center>
          {t('source.starter')}
        </Text>
      )}
    </Screen>
  );
}
