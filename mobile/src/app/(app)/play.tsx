import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayersTab } from '@/components/matchmaking/PlayersTab';
import { SessionsTab } from '@/components/sessions/SessionsTab';
import { TournamentsTab } from '@/components/tournaments/TournamentsTab';
import { Button, Screen, Segmented } from '@/components/ui';
import { useSeesTournaments } from '@/store/tournaments';

const TABS = ['sessions', 'players', 'tournaments'] as const;

export default function Play(): ReactElement {
  const { t } = useTranslation(['sessions', 'matchmaking']);
  const params = useLocalSearchParams();
  const tabs = useSeesTournaments() ? TABS : TABS.filter((name) => name !== 'tournaments');
  const tab = tabs.find((name) => name === params.tab) ?? 'sessions';
  const options = tabs.map((value) => ({ value, label: t(`tabs.${value}`) }));
  const footer =
    tab === 'sessions' ? (
      <Button grow icon="add" label={t('plan')} onPress={() => router.push('/session/new')} />
    ) : (
      tab === 'players' && <Button grow icon="add" label={t('matchmaking:new')} onPress={() => router.push('/matchmaking/new')} />
    );
  return (
    <Screen title={t('play')} scroll={false} footer={footer}>
      <Segmented label={t('play')} options={options} value={tab} onChange={(name) => router.setParams({ tab: name })} />
      {tab === 'sessions' && <SessionsTab />}
      {tab === 'players' && <PlayersTab />}
      {tab === 'tournaments' && <TournamentsTab />}
    </Screen>
  );
}
