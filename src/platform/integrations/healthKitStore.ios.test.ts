import { createSession } from '../../../test/createSession';
import { nativeHealthKit } from '../../../test/nativeModules/healthKit';
import { createHealthWorkout } from '../../domain/integrations/healthWorkout';
import { healthKitStore } from './healthKitStore';

const { AuthorizationStatus, WorkoutActivityType } = jest.requireActual('@kingstinct/react-native-healthkit');
const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const WORKOUT = createHealthWorkout(createSession({ id: 'session-a' }), 'Squat');

function authorizeTypes(...types) {
  nativeHealthKit.authorizationStatusFor.mockImplementation((type) =>
    types.includes(type) ? AuthorizationStatus.sharingAuthorized : AuthorizationStatus.sharingDenied,
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeHealthKit.isHealthDataAvailable.mockReturnValue(true);
  nativeHealthKit.deleteObjects.mockResolvedValue(0);
  authorizeTypes(WORKOUT_TYPE, ENERGY_TYPE);
});

test('is unavailable on a device without health data', async () => {
  nativeHealthKit.isHealthDataAvailable.mockReturnValue(false);

  expect(await healthKitStore.getAccess()).toBe('unavailable');
});

test.each([
  ['granted', WORKOUT_TYPE],
  ['denied', ENERGY_TYPE],
])('access is %s when only %s is authorized', async (expectedAccess, type) => {
  authorizeTypes(type);

  expect(await healthKitStore.getAccess()).toBe(expectedAccess);
});

test('requests no read access', async () => {
  await healthKitStore.requestAccess();

  expect(nativeHealthKit.requestAuthorization).toHaveBeenCalledWith({ toShare: [WORKOUT_TYPE, ENERGY_TYPE] });
});

test('saves a workout with its calories under the session id', async () => {
  const startDate = new Date('2027-01-08T10:00:00Z');
  const endDate = new Date('2027-01-08T10:20:00Z');

  await healthKitStore.saveWorkout(WORKOUT);

  expect(nativeHealthKit.saveWorkoutSample).toHaveBeenCalledWith(
    WorkoutActivityType.functionalStrengthTraining,
    [{ quantityType: ENERGY_TYPE, quantity: 100, unit: 'kcal', startDate, endDate }],
    startDate,
    endDate,
    undefined,
    { HKExternalUUID: 'session-a', HKWasUserEntered: true },
  );
});

test('saves a workout without calories when only those are denied', async () => {
  authorizeTypes(WORKOUT_TYPE);

  await healthKitStore.saveWorkout(WORKOUT);

  expect(nativeHealthKit.saveWorkoutSample.mock.calls[0][1]).toEqual([]);
});

test('adds no second entry when the earlier one cannot be deleted', async () => {
  nativeHealthKit.deleteObjects.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=6'));

  await expect(healthKitStore.saveWorkout(WORKOUT)).rejects.toThrow('Code=6');

  expect(nativeHealthKit.saveWorkoutSample).not.toHaveBeenCalled();
});

test('saves a workout when HealthKit reports that there is no earlier entry', async () => {
  nativeHealthKit.deleteObjects.mockRejectedValue(
    new Error('Error Domain=com.apple.healthkit Code=11 "No data"'),
  );

  await healthKitStore.saveWorkout(WORKOUT);

  expect(nativeHealthKit.saveWorkoutSample).toHaveBeenCalledTimes(1);
});

test('deletes the workout and the calories of one session', async () => {
  const expectedFilter = { metadata: { withMetadataKey: 'HKExternalUUID', value: 'session-a' } };

  await healthKitStore.deleteWorkout('session-a');

  expect(nativeHealthKit.deleteObjects.mock.calls).toEqual([
    [WORKOUT_TYPE, expectedFilter],
    [ENERGY_TYPE, expectedFilter],
  ]);
});
