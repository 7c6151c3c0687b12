import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FriendsTab } from '@/components/friends/FriendsTab';
import { MyCodeSheet } from '@/components/friends/MyCodeSheet';
import { RequestsTab } from '@/components/friends/RequestsTab';
import { SearchTab } from '@/components/friends/SearchTab';
import { IconButton, Screen, Segmented } from '@/components/ui';
import { joinFacts } from '@/lib/format';
import { useFriendRequestCount } from '@/store/friends';

const TABS = ['friends', 'requests', 'search'] as const;

export default function Friends(): ReactElement {
  const { t } = useTranslation('friends');
  const params = useLocalSearchParams();
  const tab = TABS.find((name) => name === params.tab) ?? 'friends';
  const [codeShown, setCodeShown] = useState(false);
  const requests = useFriendRequestCount();
  const open = (name: (typeof TABS)[number]): void => router.setParams({ tab: name });
  const showCode = (): void => setCodeShown(true);
  const options = TABS.map((value) => ({
    value,
    label: joinFacts(t(`tabs.${value}`), value === 'requests' && requests > 0 && `${requests}`),
  }));

  return (
    <Screen title={t('title')} scroll={false} actions={<IconButton icon="qr-code-outline" label={t('code.mine')} onPress={showCode} />}>
      <Segmented label={t('title')} options={options} value={tab} onChange={open} />
      {tab === 'friends' && <FriendsTab onShowCode={showCode} />}
      {tab === 'requests' && <RequestsTab onSearch={() => open('search')} />}
      {tab === 'search' && <SearchTab onShowCode={showCode} />}
      <MyCodeSheet visible={codeShown} onClose={() => setCodeShown(false)} />
    </Screen>
  );
}
