import { and, eq, sql } from 'drizzle-orm';
import type { Core } from '../../core';
import { workouts } from '../../db/schema';
import { dueWorkouts } from './due';

const NOT_MEASURED = { kcal: null, avgHr: null, maxHr: null, healthSampleId: null };

export function workoutsFeature({ clock, db, realtime, route }: Core): void {
  route('PUT /matches/:id/workout', async ({ caller: { userId, kind }, params, body }) => {
    const report = { ...NOT_MEASURED, ...body, fromWatch: kind === 'watch' };
    await db
      .insert(workouts)
      .values({ matchId: params.id, userId, ...report })
      .onConflictDoUpdate({
        target: [workouts.matchId, workouts.userId],
        set: report,
        // The order in which HealthKit replaces a workout, so that both keep the same one.
        setWhere: sql`(excluded.from_watch, excluded.duration_sec) >= (${workouts.fromWatch}, ${workouts.durationSec})`,
      });
    realtime.changed([userId], 'workouts');
    return {};
  });

  route('GET /matches/:id/workout', async ({ caller, params }) => {
    const [workout] = await db
      .select()
      .from(workouts)
      .where(and(eq(workouts.matchId, params.id), eq(workouts.userId, caller.userId)));
    return { workout: workout ?? null };
  });

  route('GET /me/due-workouts', async ({ caller }) => ({ items: await dueWorkouts(db, caller.userId, clock.now()), nextCursor: null }));
}
