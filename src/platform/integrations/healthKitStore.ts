import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  type QuantitySampleForSaving,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthActivity } from '../../domain/integrations/healthWorkout';
import type { HealthStore } from '../../services/healthStore';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const SAMPLE_TYPES = [WORKOUT_TYPE, ENERGY_TYPE] as const;
type SampleType = (typeof SAMPLE_TYPES)[number];

/** The value of `HKMetadataKeyExternalUUID`. */
const SESSION_ID_KEY = 'HKExternalUUID';
/** `HKError.errorNoData`. Nitro passes only an error's description to JavaScript. */
const NO_DATA_PATTERN = /com\.apple\.healthkit Code=11\b/;

const ACTIVITY_TYPES: Record<HealthActivity, WorkoutActivityType> = {
  weights: WorkoutActivityType.traditionalStrengthTraining,
  bodyweight: WorkoutActivityType.functionalStrengthTraining,
  intervals: WorkoutActivityType.highIntensityIntervalTraining,
};

function isAuthorized(sampleType: SampleType): boolean {
  return authorizationStatusFor(sampleType) === AuthorizationStatus.sharingAuthorized;
}

function ignoreNoDataError(error: unknown): void {
  if (!NO_DATA_PATTERN.test(String(error))) throw error;
}

async function deleteWorkout(sessionId: string): Promise<void> {
  const filter = { metadata: { withMetadataKey: SESSION_ID_KEY, value: sessionId } };
  for (const sampleType of SAMPLE_TYPES.filter(isAuthorized))
    await deleteObjects(sampleType, filter).catch(ignoreNoDataError);
}

export const healthKitStore: HealthStore = {
  provider: 'healthKit',

  async getAccess() {
    if (!isHealthDataAvailable()) return 'unavailable';
    return isAuthorized(WORKOUT_TYPE) ? 'granted' : 'denied';
  },

  async requestAccess() {
    await requestAuthorization({ toShare: SAMPLE_TYPES });
  },

  openAccessSettings: () => Linking.openURL('x-apple-health://'),

  async saveWorkout({ sessionId, activity, startMs, endMs, calories, isManual }) {
    const startDate = new Date(startMs);
    const endDate = new Date(endMs);
    const energySamples: QuantitySampleForSaving[] = isAuthorized(ENERGY_TYPE)
      ? [{ quantityType: ENERGY_TYPE, quantity: calories, unit: 'kcal', startDate, endDate }]
      : [];
    // A sync identifier must be unique to one object, but the library gives the workout's metadata to its samples.
    await deleteWorkout(sessionId);
    await saveWorkoutSample(ACTIVITY_TYPES[activity], energySamples, startDate, endDate, undefined, {
      [SESSION_ID_KEY]: sessionId,
      HKWasUserEntered: isManual,
    });
  },

  deleteWorkout,
};
