import type { VideoType } from '@padel/contract';
import { set } from 'idb-keyval';
import { recordingParts } from './recordingFiles.web';

/** `finished` settles when the file is whole on this device, also if the camera stopped by itself. */
export type Take = { mimeType: VideoType; finished: Promise<void>; stop: () => void };

const PART_MS = 2000;
/** H.264 with AAC plays on every phone. Browsers that cannot write it write WebM. */
const MP4 = 'video/mp4;codecs=avc1,mp4a.40.2';

/** Records in a browser. Each part is stored as it comes, so a closed tab loses only the last seconds. */
export function recordStream(id: string, stream: MediaStream, videoBitsPerSecond: number): Take {
  const asMp4 = MediaRecorder.isTypeSupported(MP4) || !MediaRecorder.isTypeSupported('video/webm');
  const mimeType = asMp4 ? 'video/mp4' : 'video/webm';
  const recorder = new MediaRecorder(stream, { mimeType: MediaRecorder.isTypeSupported(MP4) ? MP4 : mimeType, videoBitsPerSecond });
  const stop = (): void => void (recorder.state === 'inactive' || recorder.stop());
  let stored = Promise.resolve();
  let index = 0;
  recorder.ondataavailable = ({ data }) => {
    stored = stored.then(() => set([id, index++], data, recordingParts));
    stored.catch(stop);
  };
  const whole = new Promise((stopped) => (recorder.onstop = stopped)).then(() => stored);
  void navigator.storage.persist();
  recorder.start(PART_MS);
  return { mimeType, stop, finished: navigator.locks.request(id, () => whole).then(() => undefined) };
}
