import type { Playback } from '@padel/contract';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorNotice, Notice, Spinner } from '@/components/ui';
import { request } from '@/lib/http';
import { serverUrl } from '@/lib/server';
import { ScoreOverlay } from './ScoreOverlay';
import { Stage } from './Stage';

const TICK_SEC = 0.25;
// The system's own full screen would leave the overlay behind.
const INLINE = { enable: false };

function Film({ url, recording, onFailed }: { url: string; recording: Playback; onFailed: () => void }): ReactElement {
  const { players, timeline, look, overlay } = recording;
  const [second, setSecond] = useState(0);
  const player = useVideoPlayer(url, (created) => Object.assign(created, { timeUpdateEventInterval: TICK_SEC }));
  useEventListener(player, 'timeUpdate', ({ currentTime }) => setSecond(currentTime));
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onFailed());
  const score = timeline.filter(({ atSec }) => atSec <= second).at(-1)?.score;
  return (
    <>
      <VideoView player={player} nativeControls playsInline fullscreenOptions={INLINE} style={styles.video} />
      {overlay && score && <ScoreOverlay aboveControls match={{ players, score }} look={look} />}
    </>
  );
}

export function RecordingPlayer({ recording }: { recording: Playback }): ReactElement {
  const { t } = useTranslation('video');
  const [link, setLink] = useState<{ url?: string; error?: unknown; unplayable?: true } | null>(null);
  const recordingId = recording.id;
  useEffect(() => {
    if (!link)
      request('POST /recordings/:recordingId/link', { params: { recordingId } }).then(setLink, (error: unknown) => setLink({ error }));
  }, [link, recordingId]);
  const retry = (): void => setLink(null);

  if (link?.error) return <ErrorNotice error={link.error} onRetry={retry} />;
  if (link?.unplayable) return <Notice tone="coral" text={t('playback.unplayable')} action={{ label: t('retry'), onPress: retry }} />;
  return (
    <Stage fill>
      {link?.url ? <Film url={serverUrl(link.url)} recording={recording} onFailed={() => setLink({ unplayable: true })} /> : <Spinner />}
    </Stage>
  );
}

const styles = StyleSheet.create({ video: { position: 'absolute', width: '100%', height: '100%' } });
