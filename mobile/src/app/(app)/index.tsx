import type { ReactElement } from 'react';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeTiles } from '@/components/home/HomeTiles';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Screen } from '@/components/ui';

export default function Home(): ReactElement {
  return (
    <Screen header={<HomeHeader />}>
      <SyncNotice />
      <HomeTiles />
    </Screen>
  );
}
