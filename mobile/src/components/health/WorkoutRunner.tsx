import type { DueWorkout } from '@padel/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { logWorkout } from '@/lib/health';
import { onForeground } from '@/lib/network';
import { useDueWorkoutsQuery, useReportWorkoutMutation } from '@/store/workouts';
import { useHealthPermission } from './useHealthPermission';

/** Logs the matches that the server lists as due, so it does not matter on which device a match ended, or whether offline. */
export function WorkoutRunner(): null {
  const granted = useHealthPermission() === 'granted';
  const { data, fulfilledTimeStamp, isFetching, isSuccess, refetch } = useDueWorkoutsQuery(undefined, { skip: !granted });
  const [report] = useReportWorkoutMutation();
  const taken = useRef(new Set<string>());

  const log = useEffectEvent((match: DueWorkout): void => {
    if (taken.current.has(match.matchId)) return;
    taken.current.add(match.matchId);
    logWorkout(match)
      .then((body) => report({ params: { id: match.matchId }, body }).unwrap())
      // The match stays due, and is tried again with the next list.
      .catch(() => taken.current.delete(match.matchId));
  });

  useEffect(() => {
    if (granted && isSuccess && !isFetching) data.items.forEach((match) => log(match));
  }, [granted, isSuccess, isFetching, data, fulfilledTimeStamp]);
  useEffect(() => (granted ? onForeground(() => void refetch()) : undefined), [granted, refetch]);
  return null;
}
