import i18next from 'i18next';

import { navigationRef } from '../src/navigation/navigationRef';
import { useEnrollmentStore } from '../src/store/enrollmentStore';
import * as history from '../src/store/historyStore';
import { useRoutineStore } from '../src/store/routineStore';
import { useSettingsStore } from '../src/store/settingsStore';

const testApi = { i18next, navigationRef, history, useEnrollmentStore, useRoutineStore, useSettingsStore };
Object.assign(globalThis, { formcue: testApi });

/** Adds `values` to the global `formcue` object, through which Playwright drives the stand-ins. */
export function exposeToTests(values: Record<string, unknown>): void {
  Object.assign(testApi, values);
}
