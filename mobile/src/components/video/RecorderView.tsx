import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { askForCamera, QUALITY, type CameraProblem, type Capture } from '@/lib/camera';
import { keepTake } from '@/lib/recordingFiles';
import type { Take } from '@/lib/recordStream';

export type Recorder = { start: (id: string) => Take };
export type RecorderViewProps = {
  capture: Capture;
  onReady: (recorder: Recorder | null) => void;
  onProblem: (problem: CameraProblem) => void;
};

function recorderOf(camera: CameraView): Recorder {
  return {
    start: (id) => ({
      mimeType: Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4',
      // iOS heeds the bit rate only when the codec is named.
      finished: camera.recordAsync({ codec: 'avc1' }).then((video) => video && keepTake(id, video.uri)),
      stop: () => camera.stopRecording(),
    }),
  };
}

/** The preview of a camera that can record. Both callbacks must be stable. */
export function RecorderView({ capture: { resolution, audio }, onReady, onProblem }: RecorderViewProps): ReactElement | null {
  const camera = useRef<CameraView>(null);
  const [allowed, setAllowed] = useState(false);
  useEffect(() => void askForCamera(audio).then((problem) => (problem ? onProblem(problem) : setAllowed(true))), [audio, onProblem]);
  useEffect(() => () => onReady(null), [onReady]);
  if (!allowed) return null;
  return (
    <CameraView
      ref={camera}
      mode="video"
      mute={!audio}
      videoQuality={resolution}
      videoBitrate={QUALITY[resolution].bitrate}
      onCameraReady={() => onReady(camera.current && recorderOf(camera.current))}
      onMountError={() => onProblem('cameraMissing')}
      style={StyleSheet.absoluteFill}
    />
  );
}
