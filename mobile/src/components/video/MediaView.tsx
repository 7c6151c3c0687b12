import { lazy, Suspense, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MediaStream as NativeStream } from 'react-native-webrtc';

export type MediaViewProps = { stream: MediaStream; label: string; sound?: boolean };

const RTCView = lazy(async () => ({ default: (await import('react-native-webrtc')).RTCView }));

export function MediaView({ stream, label, sound }: MediaViewProps): ReactElement {
  const native = stream as unknown as NativeStream;
  // A phone plays received sound by itself. Its own microphone is never played back.
  useEffect(() => native.getAudioTracks().forEach((track) => track.remote && Object.assign(track, { enabled: !!sound })), [native, sound]);
  return (
    <Suspense>
      <RTCView streamURL={native.toURL()} objectFit="contain" aria-label={label} style={StyleSheet.absoluteFill} />
    </Suspense>
  );
}
