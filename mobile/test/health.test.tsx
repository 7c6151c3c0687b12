import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { HealthSettings } from '@/components/health/HealthSettings';
import { WorkoutRunner } from '@/components/health/WorkoutRunner';
import { healthPermission, logWorkout } from '@/lib/health';
import { page, renderScreen } from './render';

/** The device: what the player answers, and what its health store holds. */
const mockDevice = {};

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('../../node_modules/@kingstinct/react-native-healthkit/lib/commonjs/types'),
  isHealthDataAvailable: () => true,
  authorizationStatusFor: () => (mockDevice.asked ? (mockDevice.writes ? 2 : 1) : 0),
  requestAuthorization: async () => (mockDevice.asked = true),
  queryWorkoutSamples: async ({ filter }) => mockDevice.saved.filter(({ id }) => id === filter.metadata.value),
  async saveWorkoutSample(type, _samples, start, end, _totals, metadata) {
    mockDevice.saved.push({ uuid: 'sample', id: metadata.HKMetadataKeySyncIdentifier, type, minutes: (end - start) / 60_000 });
    return mockDevice.saved.at(-1);
  },
  queryStatisticsForQuantity: async () =>
    mockDevice.reads ? { sumQuantity: { quantity: 519.6 }, averageQuantity: { quantity: 131.2 }, maximumQuantity: { quantity: 172 } } : {},
}));

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('../../node_modules/react-native-health-connect/lib/commonjs/constants'),
  getSdkStatus: async () => 3,
  initialize: async () => true,
  requestPermission: async (wanted) => (mockDevice.asked = wanted),
  getGrantedPermissions: async () => (mockDevice.asked || []).filter(({ accessType }) => mockDevice[`${accessType}s`]),
  async insertRecords([{ exerciseType: type, startTime, endTime, metadata }]) {
    const record = { id: metadata.clientRecordId, type, minutes: (Date.parse(endTime) - Date.parse(startTime)) / 60_000 };
    mockDevice.saved = [...mockDevice.saved.filter(({ id }) => id !== record.id), record];
    return ['sample'];
  },
  async aggregateRecord() {
    if (!mockDevice.reads) throw new Error('SecurityException');
    return { ACTIVE_CALORIES_TOTAL: { inKilocalories: 519.6 }, BPM_AVG: 131.2, BPM_MAX: 172 };
  },
}));

const TENNIS = { ios: 48, android: 76 }[Platform.OS];
const due = { matchId: 'match-1', startedAt: '2026-05-01T10:00:00.000Z', endedAt: '2026-05-01T11:00:00.000Z' };

async function answer(choices) {
  Object.assign(mockDevice, { asked: false, saved: [] }, choices);
  healthPermission.set(null);
  const replies = { 'GET /me/due-workouts': page([due]), 'PUT /matches/:id/workout': {} };
  const { calls } = await renderScreen(
    <>
      <HealthSettings />
      <WorkoutRunner />
    </>,
    { replies },
  );
  fireEvent.press(await screen.findByText('Turn on'));
  return () => calls.filter(({ key }) => key === 'PUT /matches/:id/workout').map(({ body }) => body);
}

test('with permission, a due match is written once and reported', async () => {
  const reports = await answer({ writes: true, reads: true });
  await waitFor(() => expect(reports()).toEqual([{ durationSec: 3600, kcal: 520, avgHr: 131, maxHr: 172, healthSampleId: 'sample' }]));
  await logWorkout(due);
  expect(mockDevice.saved).toMatchObject([{ id: 'match-1', type: TENNIS, minutes: 60 }]);
});

test('without permission to read, the workout has only its duration', async () => {
  const reports = await answer({ writes: true, reads: false });
  await waitFor(() => expect(reports()).toEqual([{ durationSec: 3600, healthSampleId: 'sample' }]));
});

test('a refusal writes nothing, and Settings shows a hint', async () => {
  const reports = await answer({ writes: false, reads: false });
  await screen.findByText(/Matches are saved without a workout/);
  expect(mockDevice.saved).toEqual([]);
  expect(reports()).toEqual([]);
});
