import { api, mutation, query } from './api';

export const { useWorkoutQuery, useDueWorkoutsQuery, useReportWorkoutMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    workout: query(build, 'GET /matches/:id/workout', ['workouts']),
    dueWorkouts: query(build, 'GET /me/due-workouts', ['workouts', 'matches']),
    reportWorkout: mutation(build, 'PUT /matches/:id/workout'),
  }),
});
