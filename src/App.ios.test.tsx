import { act, render, screen } from '@testing-library/react-native';

import { setDeviceLocales } from '../test/nativeModules/localization';
import { setUpServices } from '../test/renderWithServices';
import { pressLabel } from '../test/userActions';
import { App } from './App';
import { navigationRef } from './navigation/navigationRef';
import { useReminderStore } from './store/integrations/reminders';
import { finishOnboarding } from './store/onboardingStore';
import { useSettingsStore } from './store/settingsStore';
import { hideToast } from './store/toastStore';

let services;

const flushEffects = () => act(() => jest.advanceTimersByTimeAsync(100));
const navigateTo = (routeName, params) => act(async () => navigationRef.navigate(routeName, params));
const openCameraSet = () => navigateTo('CameraSet', { exerciseId: 'squat' });

async function launchApp() {
  render(<App services={services} />);
  await flushEffects();
}

/** A reload runs no cleanup, so the writes that unmounting causes are reverted. */
async function relaunchApp() {
  const storedValues = [...services.storage.valuesByKey];
  screen.unmount();
  await flushEffects();
  for (const [key, value] of storedValues) services.storage.valuesByKey.set(key, value);
  await launchApp();
}

async function setLanguage(language) {
  await act(async () => void useSettingsStore.saveState({ language }));
  await flushEffects();
}

beforeEach(async () => {
  jest.useFakeTimers();
  hideToast();
  services = await setUpServices();
  await finishOnboarding();
});

describe('a language change', () => {
  test('translates the open screen without a reload', async () => {
    await launchApp();
    await navigateTo('Settings');

    await pressLabel('Language, English');
    await pressLabel('Deutsch');

    expect(screen.getByLabelText('Sprache, Deutsch')).toBeOnTheScreen();
    expect(services.layoutDirection.reloadCount).toBe(0);
  });

  test('translates the widgets', async () => {
    const setTimeline = jest.spyOn(services.widgets, 'setTimeline');
    await launchApp();

    await setLanguage('de');

    expect(JSON.stringify(setTimeline.mock.lastCall)).toContain('Wähle einen Plan');
  });

  test('translates the scheduled reminders', async () => {
    const schedule = jest.spyOn(services.push, 'schedule');
    await services.push.register();
    await useReminderStore.saveState({ isEnabled: true });
    await launchApp();

    await setLanguage('de');

    expect(schedule).toHaveBeenLastCalledWith(expect.objectContaining({ title: 'Zeit fürs Training' }));
  });

  test('translates the watch', async () => {
    const sendState = jest.spyOn(services.watch, 'sendState');
    await launchApp();
    await openCameraSet();

    await setLanguage('de');

    expect(JSON.stringify(sendState.mock.lastCall)).toContain('Kniebeuge');
  });
});

describe('the layout direction', () => {
  test('is corrected before the first screen on an Arabic device', async () => {
    setDeviceLocales(['ar-EG']);

    await launchApp();

    expect(services.layoutDirection.currentDirection).toBe('rtl');
    expect(screen.toJSON()).toBeNull();
  });

  test('causes no second reload when the first has no effect', async () => {
    setDeviceLocales(['ar-EG']);
    const reloadApp = jest.spyOn(services.layoutDirection, 'reloadApp').mockResolvedValue();
    await launchApp();

    await relaunchApp();

    expect(reloadApp).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('الرئيسية')).toBeOnTheScreen();
  });

  test('reopens the workout player after its reload', async () => {
    await launchApp();
    await openCameraSet();

    await setLanguage('ar');
    await relaunchApp();

    expect(navigationRef.getCurrentRoute().name).toBe('Workout');
    expect(screen.getByText(/^المجموعة .$/)).toBeOnTheScreen();
  });

  test('waits for the next launch while a write is failing', async () => {
    await launchApp();
    services.storage.rejectsWrites = true;

    await setLanguage('ar');

    expect(services.layoutDirection).toMatchObject({ reloadCount: 0, nextDirection: 'rtl' });
  });
});

describe('without a voice for the language', () => {
  const NOTICE = /has no English voice/;

  beforeEach(async () => {
    services.speechVoices.installedLanguages = ['de'];
    await launchApp();
    await openCameraSet();
  });

  test('a camera set speaks nothing', () => {
    expect(services.speech.spokenTexts).toEqual([]);
  });

  test('the first camera set says so', () => {
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('a later launch does not repeat the notice', async () => {
    act(hideToast);
    await relaunchApp();

    await navigateTo('Workout');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
