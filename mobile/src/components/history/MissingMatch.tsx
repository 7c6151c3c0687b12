import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen } from '@/components/ui';
import type { ShownMatch } from './useShownMatch';

/** Stands in while a match loads, and says why when it cannot. */
export function MissingMatch({ title, shown: { query, view } }: { title: string; shown: ShownMatch }): ReactElement {
  const { t } = useTranslation('history');
  const missing = (
    <EmptyState
      icon="trash-outline"
      title={t(view.missing === 'deleted' ? 'summary.deleted' : 'summary.missing')}
      action={{ label: t('summary.toHistory'), onPress: () => router.dismissTo('/history') }}
    />
  );
  return (
    <Screen title={title}>
      <QueryView query={query} missing={missing}>
        {() => missing}
      </QueryView>
    </Screen>
  );
}
