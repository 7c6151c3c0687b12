import type { DueWorkout, Workout } from '@padel/contract';
import type { HealthPermission, HealthStore } from './healthTypes';
import { createSignal } from './signal';

/** Loaded late, since the libraries fail on import where their native code is missing, as in Expo Go. */
const load = async (): Promise<HealthStore> => (await import('./healthStore')).healthStore;

/** Null until it has been checked. */
export const healthPermission = createSignal<HealthPermission | null>(null);

export async function checkHealthPermission(): Promise<void> {
  const permission = load().then((store) => store.permission());
  healthPermission.set(await permission.catch(() => 'unavailable' as const));
}

export async function askHealthPermission(): Promise<void> {
  await (await load()).ask();
  await checkHealthPermission();
}

export async function openHealthSettings(): Promise<void> {
  await (await load()).openSettings();
}

/** Health Connect gives 0 where nothing was measured. */
const whole = (figure?: number | null): number | undefined => Math.round(figure ?? 0) || undefined;

export async function logWorkout(match: DueWorkout): Promise<Workout> {
  const { healthSampleId, kcal, avgHr, maxHr } = await (await load()).log(match);
  const durationSec = Math.round((Date.parse(match.endedAt) - Date.parse(match.startedAt)) / 1000);
  return { durationSec, kcal: whole(kcal), avgHr: whole(avgHr), maxHr: whole(maxHr), healthSampleId };
}
