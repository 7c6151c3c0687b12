import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LiveBoard } from '@/components/scoring/LiveBoard';
import { LiveScreen } from '@/components/scoring/LiveScreen';
import { EmptyState } from '@/components/ui';
import { LiveVideo } from '@/components/video/LiveVideo';
import { useLiveLink } from '@/store/scoring-live';

function LinkedMatch({ token }: { token: string }): ReactElement {
  const { t } = useTranslation('scoring');
  const live = useLiveLink(token);
  const gone = <EmptyState icon="link-outline" tone="gold" title={t('viewer.goneTitle')} message={t('viewer.goneMessage')} />;
  return (
    <LiveScreen live={live} missing={gone} back={Platform.OS !== 'web'}>
      {(match) => (
        <LiveBoard match={match} cutOff={live.cutOff}>
          <LiveVideo source={{ token }} match={match} />
        </LiveBoard>
      )}
    </LiveScreen>
  );
}

export default function LiveLink(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <LinkedMatch key={token} token={token} />;
}
