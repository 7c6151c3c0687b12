import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen } from '@/components/ui';
import { useFriendCodeOwnerQuery } from '@/store/friends';

/** Leads to the profile and sends nothing by itself: unlike a scan, a link can be opened without knowing what it is. */
export default function AddFriend(): ReactElement {
  const { t } = useTranslation('friends');
  const { code } = useLocalSearchParams<{ code: string }>();
  const owner = useFriendCodeOwnerQuery({ params: { code } });
  const search = { label: t('search.open'), onPress: () => router.replace('/friends?tab=search') };
  const missing = (
    <EmptyState icon="qr-code-outline" tone="gold" title={t('code.goneTitle')} message={t('code.goneMessage')} action={search} />
  );
  return (
    <Screen title={t('code.linkTitle')}>
      <QueryView query={owner} missing={missing}>
        {({ id }) => <Redirect href={`/player/${id}`} />}
      </QueryView>
    </Screen>
  );
}
