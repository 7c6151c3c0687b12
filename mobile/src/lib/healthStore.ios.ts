import {
  AuthorizationStatus,
  authorizationStatusFor,
  ComparisonPredicateOperator,
  isHealthDataAvailable,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { HealthStore } from './healthTypes';

const WORKOUT = 'HKWorkoutTypeIdentifier';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const SYNC_ID = 'HKMetadataKeySyncIdentifier';

const PERMISSIONS = {
  [AuthorizationStatus.notDetermined]: 'unasked',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
} as const;

async function saveOnce(matchId: string, start: Date, end: Date): Promise<string> {
  const metadata = { withMetadataKey: SYNC_ID, operatorType: ComparisonPredicateOperator.equalTo, value: matchId };
  const [saved] = await queryWorkoutSamples({ limit: 1, filter: { metadata } });
  if (saved) return saved.uuid;
  // The watch uses the same identifier with a higher version, so its workout replaces this one when it arrives.
  const sync = { [SYNC_ID]: matchId, HKMetadataKeySyncVersion: 1 };
  // HealthKit has no padel, and `paddleSports` is the water sport.
  return (await saveWorkoutSample(WorkoutActivityType.tennis, [], start, end, undefined, sync)).uuid;
}

export const healthStore: HealthStore = {
  permission: async () => (isHealthDataAvailable() ? PERMISSIONS[authorizationStatusFor(WORKOUT)] : 'unavailable'),
  ask: async () => void (await requestAuthorization({ toShare: [WORKOUT], toRead: [WORKOUT, HEART_RATE, ENERGY] })),
  openSettings: () => Linking.openURL('x-apple-health://'),

  async log({ matchId, startedAt, endedAt }) {
    const date = { startDate: new Date(startedAt), endDate: new Date(endedAt) };
    // A refused reading comes back empty. A locked phone fails instead, and the match stays due.
    const heart = await queryStatisticsForQuantity(HEART_RATE, ['discreteAverage', 'discreteMax'], { filter: { date }, unit: 'count/min' });
    const energy = await queryStatisticsForQuantity(ENERGY, ['cumulativeSum'], { filter: { date }, unit: 'kcal' });
    return {
      healthSampleId: await saveOnce(matchId, date.startDate, date.endDate),
      kcal: energy.sumQuantity?.quantity,
      avgHr: heart.averageQuantity?.quantity,
      maxHr: heart.maximumQuantity?.quantity,
    };
  },
};
