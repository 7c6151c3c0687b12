import type { Position } from '@padel/rules';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes the Android app when the build has no key. */
export function canShowMap(): boolean {
  return Platform.OS !== 'android' || !!Constants.expoConfig?.extra?.hasAndroidMapsKey;
}

/** Opens the place in the device's own maps app. */
export function directionsUrl({ lat, lng, name }: Position & { name: string }): string {
  const label = encodeURIComponent(name);
  return Platform.select({
    ios: `maps:?ll=${lat},${lng}&q=${label}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
    default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`,
  });
}
