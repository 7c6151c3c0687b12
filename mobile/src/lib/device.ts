import { deviceName, modelName, osName } from 'expo-device';
import { Platform } from 'react-native';

const MAX_NAME = 60;

/** How this device appears under Settings, Devices. */
export function describeDevice(): { deviceName: string; deviceKind: 'phone' | 'web' } {
  if (Platform.OS === 'web') return { deviceKind: 'web', deviceName: modelName ?? osName ?? 'Browser' };
  return { deviceKind: 'phone', deviceName: (modelName ?? deviceName ?? Platform.OS).slice(0, MAX_NAME) };
}
