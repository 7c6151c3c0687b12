export type PermissionName = 'camera' | 'location';
export type PermissionState = 'granted' | 'denied' | 'undetermined' | 'unavailable';

const readers = {
  camera: async () => (await import('expo-camera')).Camera.getCameraPermissionsAsync(),
  location: async () => (await import('expo-location')).getForegroundPermissionsAsync(),
};

/** Looks without asking. */
export function permissionState(name: PermissionName): Promise<PermissionState> {
  return readers[name]().then(
    ({ status }) => `${status}` as const,
    () => 'unavailable',
  );
}
