import type { ReactElement } from 'react';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeTiles } from '@/components/home/HomeTiles';
import { Screen } from '@/components/ui';

export default function Home(): ReactElement {
  return (
    <Screen header={<HomeHeader />}>
      <HomeTiles />
    </Screen>
  );
}
