import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareLiveSheet } from '@/components/scoring/ShareLiveSheet';
import { Button, ErrorNotice, IconButton, Notice } from '@/components/ui';
import { hasWebRtc } from '@/lib/webrtc';
import { useVideoSupportQuery } from '@/store/video';
import { usePublishing } from '@/store/video-live';
import { CameraLayout, type ModeProps } from './CameraLayout';
import { MediaView } from './MediaView';
import { useCamera } from './useCamera';

type Props = ModeProps & { onShare: () => void };

function Streaming({ onShare, ...props }: Props): ReactElement {
  const { t } = useTranslation(['video', 'scoring']);
  const { match, settings, busy, onBusy, onProblem } = props;
  const [error, setError] = useState<unknown>(null);
  const camera = useCamera(settings, onProblem);
  const onRefused = useCallback(
    (refusal: unknown) => {
      setError(refusal);
      onBusy(false);
    },
    [onBusy],
  );
  const live = usePublishing(match.id, busy ? camera : null, onRefused);
  const toggle = (): void => {
    setError(null);
    onBusy(!busy);
  };
  const action = (
    <>
      <Button
        grow
        variant={busy ? 'danger' : 'lime'}
        label={t(busy ? 'stream.stop' : 'stream.start')}
        disabled={!camera}
        onPress={toggle}
      />
      <IconButton onDark large icon="share-outline" label={t('scoring:scorer.share')} onPress={onShare} />
    </>
  );
  return (
    <CameraLayout {...props} picture={camera && <MediaView stream={camera} label={t('preview')} />} action={action}>
      {busy && <Notice tone={live ? 'green' : 'gold'} icon="radio-outline" text={t(live ? 'stream.live' : 'stream.connecting')} />}
      <ErrorNotice error={error} />
    </CameraLayout>
  );
}

export function StreamMode(props: ModeProps): ReactElement {
  const { t } = useTranslation(['video', 'scoring']);
  const { data: support } = useVideoSupportQuery();
  const [sharing, setSharing] = useState(false);
  const share = (): void => setSharing(true);
  const obstacle = support?.streaming === false ? 'errors.streaming_unavailable' : !hasWebRtc() && 'stream.unsupported';
  return (
    <>
      {obstacle ? (
        <CameraLayout
          {...props}
          picture={null}
          problem={<Notice text={t(obstacle)} />}
          action={<Button grow variant="lime" label={t('scoring:scorer.share')} onPress={share} />}
        />
      ) : (
        <Streaming {...props} onShare={share} />
      )}
      {sharing && <ShareLiveSheet matchId={props.match.id} onClose={() => setSharing(false)} />}
    </>
  );
}
