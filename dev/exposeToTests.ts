import i18next from 'i18next';

import { navigationRef } from '../src/navigation/navigationRef';
import * as history from '../src/store/historyStore';
import { useSettingsStore } from '../src/store/settingsStore';

const testApi = { i18next, navigationRef, history, useSettingsStore };
Object.assign(globalThis, { formcue: testApi });

/** Adds `values` to the global `formcue` object, through which Playwright drives the stand-ins. */
export function exposeToTests(values: Record<string, unknown>): void {
  Object.assign(testApi, values);
}
