import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, SearchField, useDebounced } from '@/components/ui';
import { usePlayerSearchInfiniteQuery } from '@/store/profiles';
import { PlayedWith } from './PlayedWith';
import { RelatedRow } from './RelatedRow';

function Results({ q, onShowCode }: { q: string; onShowCode: () => void }): ReactElement {
  const { t } = useTranslation('friends');
  return (
    <List
      grouped
      query={usePlayerSearchInfiniteQuery({ query: { q } })}
      keyOf={({ id }) => id}
      renderItem={(user) => <RelatedRow user={user} />}
      empty={
        <EmptyState
          icon="search"
          title={t('search.noneTitle')}
          message={t('search.noneMessage')}
          action={{ label: t('code.show'), icon: 'qr-code-outline', onPress: onShowCode }}
        />
      }
    />
  );
}

export function SearchTab({ onShowCode }: { onShowCode: () => void }): ReactElement {
  const { t } = useTranslation('friends');
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim(), 150);
  const start = (
    <EmptyState
      icon="person-add-outline"
      title={t('search.startTitle')}
      message={t('search.startMessage')}
      action={{ label: t('scan.open'), icon: 'scan-outline', onPress: () => router.push('/scan') }}
    />
  );
  return (
    <>
      <SearchField label={t('search.field')} value={typed} onChangeText={setTyped} maxLength={100} autoFocus />
      {q === '' || q === '@' ? (
        <List items={[]} keyOf={String} renderItem={() => null} header={<PlayedWith />} empty={start} />
      ) : (
        <Results q={q} onShowCode={onShowCode} />
      )}
    </>
  );
}
