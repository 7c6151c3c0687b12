import { Camera } from 'expo-camera';
import { Platform } from 'react-native';
import { prepareQrReader } from './qrReader';

export type ScannerAccess = 'granted' | 'denied' | 'unavailable';

async function hasCamera(): Promise<boolean> {
  if (Platform.OS !== 'web') return true;
  // On plain HTTP a browser has no `mediaDevices` at all.
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.some(({ kind }) => kind === 'videoinput');
}

/** Gets the camera ready for QR codes. Without `ask` it only looks at the permission, as after a visit to the settings. */
export async function openScanner({ ask }: { ask: boolean }): Promise<ScannerAccess> {
  try {
    if (!(await hasCamera())) return 'unavailable';
    const { granted } = await (ask ? Camera.requestCameraPermissionsAsync() : Camera.getCameraPermissionsAsync());
    if (!granted) return 'denied';
    await prepareQrReader();
    return 'granted';
  } catch {
    return 'unavailable';
  }
}
