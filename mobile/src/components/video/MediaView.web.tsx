import { useEffect, useRef, type ReactElement } from 'react';
import type { MediaViewProps } from './MediaView';

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;

export function MediaView({ stream, label, sound }: MediaViewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);
  return <video ref={video} autoPlay playsInline muted={!sound} aria-label={label} style={FILL} />;
}
