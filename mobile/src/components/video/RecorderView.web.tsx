import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QUALITY } from '@/lib/camera';
import { recordStream } from '@/lib/recordStream';
import { MediaView } from './MediaView';
import type { RecorderViewProps } from './RecorderView';
import { useCamera } from './useCamera';

export function RecorderView({ capture, onReady, onProblem }: RecorderViewProps): ReactElement | null {
  const { t } = useTranslation('video');
  const camera = useCamera(capture, onProblem);
  const { bitrate } = QUALITY[capture.resolution];
  useEffect(() => {
    onReady(camera && { start: (id) => recordStream(id, camera, bitrate) });
    return () => onReady(null);
  }, [camera, bitrate, onReady]);
  return camera && <MediaView stream={camera} label={t('preview')} />;
}
