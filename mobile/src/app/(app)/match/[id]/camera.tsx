import { Redirect, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Spinner } from '@/components/ui';
import { CameraScreen } from '@/components/video/CameraScreen';
import { useScorer } from '@/store/scoring';

export default function FilmMatch(): ReactElement {
  const { t } = useTranslation('video');
  const { id, mode } = useLocalSearchParams<{ id: string; mode?: string }>();
  const scorer = useScorer(id);
  // The camera must not run on behind another screen.
  const inFront = useIsFocused();
  const firstMode = mode === 'stream' ? mode : 'record';

  if (scorer.match && inFront) return <CameraScreen scorer={scorer} match={scorer.match} firstMode={firstMode} />;
  // The scorer says why there is no match.
  if (scorer.missing) return <Redirect href={`/match/${id}/score`} />;
  return (
    <Screen title={t(`${firstMode}.title`)} offlineNotice={false}>
      <Spinner />
    </Screen>
  );
}
