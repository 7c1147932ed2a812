import { createSession } from '../../../test/createSession';
import { nativeHealthConnect } from '../../../test/nativeModules/healthConnect';
import { createHealthWorkout } from '../../domain/integrations/healthWorkout';
import { healthConnectStore } from './healthConnectStore';

const { ExerciseType, RecordingMethod, SdkAvailabilityStatus } = jest.requireActual(
  'react-native-health-connect',
);
const EXERCISE_PERMISSION = { accessType: 'write', recordType: 'ExerciseSession' };
const CALORIE_PERMISSION = { accessType: 'write', recordType: 'ActiveCaloriesBurned' };
const WORKOUT = createHealthWorkout(createSession({ id: 'session-a', source: 'camera' }), 'Squat');

function listInsertedRecords() {
  return nativeHealthConnect.insertRecords.mock.calls.flat(2);
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeHealthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
  nativeHealthConnect.getGrantedPermissions.mockResolvedValue([EXERCISE_PERMISSION, CALORIE_PERMISSION]);
});

test.each(['SDK_UNAVAILABLE', 'SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED'])(
  'is unavailable for %s',
  async (status) => {
    nativeHealthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus[status]);

    expect(await healthConnectStore.getAccess()).toBe('unavailable');
  },
);

test.each([
  ['granted', EXERCISE_PERMISSION],
  ['denied', CALORIE_PERMISSION],
])('access is %s with only %j', async (expectedAccess, permission) => {
  nativeHealthConnect.getGrantedPermissions.mockResolvedValue([permission]);

  expect(await healthConnectStore.getAccess()).toBe(expectedAccess);
});

test('requests no read access', async () => {
  await healthConnectStore.requestAccess();

  expect(nativeHealthConnect.requestPermission).toHaveBeenCalledWith([
    EXERCISE_PERMISSION,
    CALORIE_PERMISSION,
  ]);
});

test('saves a workout with its calories under the session id and version', async () => {
  const interval = {
    startTime: '2027-01-08T10:00:00.000Z',
    endTime: '2027-01-08T10:20:00.000Z',
    metadata: {
      clientRecordId: 'session-a',
      clientRecordVersion: Date.parse('2027-01-08T10:20:00Z'),
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    },
  };

  await healthConnectStore.saveWorkout(WORKOUT);

  expect(listInsertedRecords()).toEqual([
    { ...interval, recordType: 'ExerciseSession', exerciseType: ExerciseType.CALISTHENICS, title: 'Squat' },
    { ...interval, recordType: 'ActiveCaloriesBurned', energy: { value: 100, unit: 'kilocalories' } },
  ]);
});

test('saves a workout without calories when only those are denied', async () => {
  nativeHealthConnect.getGrantedPermissions.mockResolvedValue([EXERCISE_PERMISSION]);

  await healthConnectStore.saveWorkout(WORKOUT);

  expect(listInsertedRecords()).toMatchObject([{ recordType: 'ExerciseSession' }]);
});

test('deletes the workout and the calories of one session', async () => {
  await healthConnectStore.deleteWorkout('session-a');

  expect(nativeHealthConnect.deleteRecordsByUuids.mock.calls).toEqual([
    ['ExerciseSession', [], ['session-a']],
    ['ActiveCaloriesBurned', [], ['session-a']],
  ]);
});

test('deletes the calories of a workout that the user has already removed', async () => {
  nativeHealthConnect.deleteRecordsByUuids.mockRejectedValueOnce(new Error('Record not found'));

  await expect(healthConnectStore.deleteWorkout('session-a')).rejects.toThrow();

  expect(nativeHealthConnect.deleteRecordsByUuids).toHaveBeenCalledWith(
    'ActiveCaloriesBurned',
    [],
    ['session-a'],
  );
});
