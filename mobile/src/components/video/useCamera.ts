import { useEffect, useState } from 'react';
import { closeCamera, openCamera, type CameraProblem, type Capture } from '@/lib/camera';

/** The camera as a stream, open for as long as the component is mounted. `onProblem` must be stable. */
export function useCamera({ resolution, audio }: Capture, onProblem: (problem: CameraProblem) => void): MediaStream | null {
  const [camera, setCamera] = useState<MediaStream | null>(null);
  useEffect(() => {
    let wanted = true;
    const opening = openCamera({ resolution, audio });
    void opening.then((result) => wanted && (typeof result === 'string' ? onProblem(result) : setCamera(result)));
    return () => {
      wanted = false;
      setCamera(null);
      void opening.then((result) => typeof result === 'string' || closeCamera(result));
    };
  }, [resolution, audio, onProblem]);
  return camera;
}
