import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveBoard } from '@/components/scoring/LiveBoard';
import { LiveScreen } from '@/components/scoring/LiveScreen';
import { Button, EmptyState } from '@/components/ui';
import { LiveVideo } from '@/components/video/LiveVideo';
import { useFriendsMatch } from '@/store/scoring-live';

function FriendsMatch({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('scoring');
  const live = useFriendsMatch(id);
  const hidden = <EmptyState icon="eye-off-outline" tone="gold" title={t('viewer.hiddenTitle')} message={t('viewer.hiddenMessage')} />;
  return (
    <LiveScreen live={live} missing={hidden} back>
      {(match) => (
        <>
          <LiveBoard match={match} cutOff={live.cutOff}>
            <LiveVideo source={{ matchId: id }} match={match} />
          </LiveBoard>
          {match.state !== 'live' && <Button variant="lime" label={t('viewer.details')} onPress={() => router.replace(`/match/${id}`)} />}
        </>
      )}
    </LiveScreen>
  );
}

export default function WatchMatch(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FriendsMatch key={id} id={id} />;
}
