import { z } from 'zod';
import { done, id, list, text, time } from './fields';
import type { Routes } from './route';

const WEEK_SECONDS = 7 * 24 * 3600;
const heartRate = z.int().min(0).max(400);

export const workout = z.object({
  durationSec: z.int().min(0).max(WEEK_SECONDS),
  kcal: z.int().min(0).max(100_000).nullish(),
  avgHr: heartRate.nullish(),
  maxHr: heartRate.nullish(),
  /** Its id in HealthKit or Health Connect. */
  healthSampleId: text(100).nullish(),
});

export const dueWorkout = z.object({ matchId: id, startedAt: time, endedAt: time });

export const workoutRoutes = {
  'PUT /matches/:id/workout': {
    summary: 'Report your workout. One is kept: a watch’s before a phone’s, then the longer',
    access: 'scorer',
    match: 'player',
    body: workout,
    reply: done,
  },
  'GET /matches/:id/workout': {
    summary: 'Your own workout in a match',
    access: 'scorer',
    match: 'player',
    reply: z.object({ workout: workout.nullable() }),
  },
  'GET /me/due-workouts': {
    summary: 'Matches that you played in the last week and that have no workout yet',
    access: 'user',
    reply: list(dueWorkout),
  },
} satisfies Routes;

export const workoutErrors = {} as const;

export type Workout = z.input<typeof workout>;
export type DueWorkout = z.input<typeof dueWorkout>;
