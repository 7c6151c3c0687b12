import {
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
} from 'react-native-health-connect';
import type { HealthStore } from './healthTypes';
import { storage } from './storage';

/** Health Connect does not tell "refused" from "never asked". */
const ASKED_KEY = 'healthAsked';

const WORKOUT = { accessType: 'write', recordType: 'ExerciseSession' } as const;
const HEART_RATE = { accessType: 'read', recordType: 'HeartRate' } as const;
const ENERGY = { accessType: 'read', recordType: 'ActiveCaloriesBurned' } as const;

async function may({ accessType, recordType }: Permission): Promise<boolean> {
  return (await getGrantedPermissions()).some((granted) => granted.accessType === accessType && granted.recordType === recordType);
}

export const healthStore: HealthStore = {
  async permission() {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE || !(await initialize())) return 'unavailable';
    if (await may(WORKOUT)) return 'granted';
    return (await storage.read<boolean>(ASKED_KEY)) ? 'denied' : 'unasked';
  },

  async ask() {
    await requestPermission([WORKOUT, HEART_RATE, ENERGY]);
    await storage.write(ASKED_KEY, true);
  },

  openSettings: async () => openHealthConnectSettings(),

  async log({ matchId, startedAt: startTime, endedAt: endTime }) {
    const timeRangeFilter = { operator: 'between', startTime, endTime } as const;
    const heart = (await may(HEART_RATE)) ? await aggregateRecord({ recordType: HEART_RATE.recordType, timeRangeFilter }) : null;
    const energy = (await may(ENERGY)) ? await aggregateRecord({ recordType: ENERGY.recordType, timeRangeFilter }) : null;
    // A second record with this id takes the place of the first.
    const metadata = { clientRecordId: matchId, clientRecordVersion: 1 };
    const [healthSampleId] = await insertRecords([
      { recordType: WORKOUT.recordType, exerciseType: ExerciseType.TENNIS, title: 'Padel', startTime, endTime, metadata },
    ]);
    return { healthSampleId, kcal: energy?.ACTIVE_CALORIES_TOTAL.inKilocalories, avgHr: heart?.BPM_AVG, maxHr: heart?.BPM_MAX };
  },
};
