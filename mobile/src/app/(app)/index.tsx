import type { ReactElement } from 'react';
import { PlayingNow } from '@/components/friends/PlayingNow';
import { LastMatch } from '@/components/history/LastMatch';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeTiles } from '@/components/home/HomeTiles';
import { LevelCard } from '@/components/level/LevelCard';
import { MessagesButton } from '@/components/messages/MessagesButton';
import { InboxButton } from '@/components/notifications/InboxButton';
import { RacketsCard } from '@/components/rackets/RacketsCard';
import { HomeHero } from '@/components/scoring/HomeHero';
import { NextSession } from '@/components/sessions/NextSession';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { TournamentsCard } from '@/components/tournaments/TournamentsCard';
import { Screen } from '@/components/ui';
import { useFriendRequestCount } from '@/store/friends';

export default function Home(): ReactElement {
  const friendRequests = useFriendRequestCount();
  return (
    <Screen
      header={
        <HomeHeader>
          <MessagesButton />
          <InboxButton />
        </HomeHeader>
      }
    >
      <HomeHero />
      <SyncNotice />
      <HomeTiles friendRequests={friendRequests} />
      <LevelCard />
      <NextSession />
      <LastMatch />
      <PlayingNow />
      <TournamentsCard />
      <RacketsCard />
    </Screen>
  );
}
