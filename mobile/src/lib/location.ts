import type { Position } from '@padel/rules';

export type LocationResult = Position | 'denied' | 'unavailable';

const RECENT_MS = 5 * 60_000;
const PATIENCE_MS = 15_000;

/** Where the device is. It never throws, and with `ask: false` it never shows the permission dialog. */
export async function locate({ ask = true } = {}): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const location = await import('expo-location');
    const { granted } = await (ask ? location.requestForegroundPermissionsAsync() : location.getForegroundPermissionsAsync());
    if (!granted) return 'denied';
    // Indoors a fix may never come.
    const givenUp = new Promise<null>((resolve) => (timer = setTimeout(resolve, PATIENCE_MS, null)));
    const fix =
      (await location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
      (await Promise.race([location.getCurrentPositionAsync({ accuracy: location.Accuracy.Balanced }), givenUp]));
    // Ten metres are exact enough to find a court.
    return fix ? { lat: Number(fix.coords.latitude.toFixed(4)), lng: Number(fix.coords.longitude.toFixed(4)) } : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
