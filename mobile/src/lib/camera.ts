import type { StreamSettings } from '@padel/contract';
import { Camera } from 'expo-camera';
import { Platform } from 'react-native';
import { loadWebRtc } from './webrtc';

export type Capture = Pick<StreamSettings, 'resolution' | 'audio'>;
export type CameraProblem = 'cameraDenied' | 'microphoneDenied' | 'microphoneMissing' | 'cameraMissing' | 'insecure';

export const QUALITY = {
  '720p': { width: 1280, height: 720, bitrate: 2_500_000 },
  '1080p': { width: 1920, height: 1080, bitrate: 5_000_000 },
} as const;

/** Asks a phone's system. A browser asks when the camera is opened. */
export async function askForCamera(audio: boolean): Promise<CameraProblem | null> {
  if (Platform.OS === 'web') return null;
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'cameraDenied';
  return audio && !(await Camera.requestMicrophonePermissionsAsync()).granted ? 'microphoneDenied' : null;
}

export function closeCamera(stream: MediaStream & { release?: () => void }): void {
  for (const track of stream.getTracks()) track.stop();
  stream.release?.();
}

const wasDenied = (error: unknown): boolean => /NotAllowed|Security/.test(String((error as Error).name));

export async function openCamera({ resolution, audio }: Capture): Promise<MediaStream | CameraProblem> {
  const refusal = await askForCamera(audio);
  if (refusal) return refusal;
  const { mediaDevices } = await loadWebRtc();
  if (!mediaDevices) return 'insecure';
  const { width, height } = QUALITY[resolution];
  try {
    return await mediaDevices.getUserMedia({ audio, video: { width, height, frameRate: 30, facingMode: 'environment' } });
  } catch (error) {
    if (!audio) return wasDenied(error) ? 'cameraDenied' : 'cameraMissing';
    // One error stands for both devices, so the camera is tried alone to learn which is at fault.
    const silent = await openCamera({ resolution, audio: false });
    if (typeof silent === 'string') return silent;
    closeCamera(silent);
    return wasDenied(error) ? 'microphoneDenied' : 'microphoneMissing';
  }
}
