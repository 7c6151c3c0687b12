import type { ReactElement } from 'react';
import { PlayingNow } from '@/components/friends/PlayingNow';
import { LastMatch } from '@/components/history/LastMatch';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeTiles } from '@/components/home/HomeTiles';
import { HomeHero } from '@/components/scoring/HomeHero';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Screen } from '@/components/ui';
import { useFriendRequestCount } from '@/store/friends';

export default function Home(): ReactElement {
  const friendRequests = useFriendRequestCount();
  return (
    <Screen header={<HomeHeader />}>
      <HomeHero />
      <SyncNotice />
      <HomeTiles friendRequests={friendRequests} />
      <LastMatch />
      <PlayingNow />
    </Screen>
  );
}
