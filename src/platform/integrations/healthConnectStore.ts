import {
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthActivity } from '../../domain/integrations/healthWorkout';
import type { HealthStore } from '../../services/healthStore';

const RECORD_TYPES = ['ExerciseSession', 'ActiveCaloriesBurned'] as const;

const EXERCISE_TYPES: Record<HealthActivity, number> = {
  weights: ExerciseType.STRENGTH_TRAINING,
  bodyweight: ExerciseType.CALISTHENICS,
  intervals: ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING,
};

async function listWritableTypes(): Promise<(typeof RECORD_TYPES)[number][]> {
  await initialize();
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter((type) =>
    permissions.some(({ accessType, recordType }) => accessType === 'write' && recordType === type),
  );
}

export const healthConnectStore: HealthStore = {
  provider: 'healthConnect',

  async getAccess() {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
    return (await listWritableTypes()).includes('ExerciseSession') ? 'granted' : 'denied';
  },

  async requestAccess() {
    await initialize();
    await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'write', recordType })));
  },

  openAccessSettings: async () => openHealthConnectSettings(),

  async saveWorkout({ sessionId, version, title, activity, startMs, endMs, calories, isManual }) {
    const writableTypes = await listWritableTypes();
    const interval = {
      startTime: new Date(startMs).toISOString(),
      endTime: new Date(endMs).toISOString(),
      // Health Connect keeps the highest version of each record type's client id.
      metadata: {
        clientRecordId: sessionId,
        clientRecordVersion: version,
        recordingMethod: isManual
          ? RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY
          : RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
      },
    };
    // The library accepts one record type per call.
    await insertRecords([
      { ...interval, recordType: 'ExerciseSession', exerciseType: EXERCISE_TYPES[activity], title },
    ]);
    if (writableTypes.includes('ActiveCaloriesBurned'))
      await insertRecords([
        {
          ...interval,
          recordType: 'ActiveCaloriesBurned',
          energy: { value: calories, unit: 'kilocalories' },
        },
      ]);
  },

  async deleteWorkout(sessionId) {
    // A record that the user has removed can reject, which must not leave the other one behind.
    const recordTypes = await listWritableTypes();
    await Promise.all(recordTypes.map((recordType) => deleteRecordsByUuids(recordType, [], [sessionId])));
  },
};
