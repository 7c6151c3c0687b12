import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { newId } from '@/lib/ids';
import type { Take } from '@/lib/recordStream';
import { useMe } from '@/store/session';
import { keepRecording } from '@/store/video-uploads';
import { CameraLayout, type ModeProps } from './CameraLayout';
import { RecordingRows } from './MatchRecordings';
import { RecorderView, type Recorder } from './RecorderView';

export function RecordMode(props: ModeProps): ReactElement {
  const { t } = useTranslation('video');
  const { match, settings, onBusy, onProblem } = props;
  const me = useMe();
  const [recorder, setRecorder] = useState<Recorder | null>(null);
  const [take, setTake] = useState<Take | null>(null);
  const [cutShort, setCutShort] = useState(false);

  // Leaving the screen ends the take, which is then uploaded like any other.
  useEffect(() => take?.stop, [take]);

  const start = (): void => {
    if (!recorder) return;
    const id = newId();
    const started = recorder.start(id);
    const { overlayPosition, colorA, colorB } = settings;
    const details = { id, userId: me.id, matchId: match.id, mimeType: started.mimeType, look: { overlayPosition, colorA, colorB } };
    setTake(started);
    setCutShort(false);
    onBusy(true);
    void keepRecording(details, started.finished)
      .catch(() => setCutShort(true))
      .finally(() => {
        setTake(null);
        onBusy(false);
      });
  };

  const action = take ? (
    <Button grow variant="danger" label={t('record.stop')} onPress={take.stop} />
  ) : (
    <Button grow variant="lime" label={t('record.start')} disabled={!recorder} onPress={start} />
  );
  return (
    <CameraLayout {...props} picture={<RecorderView capture={settings} onReady={setRecorder} onProblem={onProblem} />} action={action}>
      {cutShort && <Notice tone="coral" text={t('record.cutShort')} />}
      <RecordingRows matchId={match.id} playable={!take} />
    </CameraLayout>
  );
}
