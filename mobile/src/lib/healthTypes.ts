import type { DueWorkout, Workout } from '@padel/contract';

export type HealthPermission = 'unasked' | 'granted' | 'denied' | 'unavailable';

export type Measured = Omit<Workout, 'durationSec'>;

export type HealthStore = {
  /** Whether workouts may be written. Reading heart rate and calories is optional. */
  permission(): Promise<HealthPermission>;
  ask(): Promise<void>;
  /** Leads to where a refusal can be taken back. */
  openSettings(): Promise<void>;
  /** Writes the match's workout, once however often it is called, and reads what was measured during it. */
  log(match: DueWorkout): Promise<Measured>;
};
