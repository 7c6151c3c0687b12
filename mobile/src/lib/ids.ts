import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';
import { storage } from './storage';

const DEVICE_KEY = 'deviceId';

/** A UUID. `crypto.randomUUID` is missing over plain HTTP, but random bytes are not. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}

let deviceId = newId();

/** The same on every launch. It is loaded before the first screen. */
export function getDeviceId(): string {
  return deviceId;
}

export async function loadDeviceId(): Promise<void> {
  const stored = await storage.read<string>(DEVICE_KEY);
  if (stored) deviceId = stored;
  else await storage.write(DEVICE_KEY, deviceId);
}
