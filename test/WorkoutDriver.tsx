import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { createAthleteFrames, FRAME_INTERVAL_MS } from '../dev/athlete/SyntheticAthlete';
import { SetVideoExporter } from '../src/components/setVideo/SetVideoExporter';
import { UnsavedVideos } from '../src/components/setVideo/UnsavedVideos';
import { ResumeWorkoutBanner } from '../src/components/workout/ResumeWorkoutBanner';
import { useWorkoutEffects } from '../src/hooks/workout/useWorkoutEffects';
import { navigationRef } from '../src/navigation/navigationRef';
import { WorkoutScreen } from '../src/screens/workout/WorkoutScreen';
import { ServicesContext } from '../src/services/ServicesContext';
import { hydrateStores } from '../src/store/persistence/hydration';
import { useSettingsStore } from '../src/store/settingsStore';
import { useVideoActivityStore } from '../src/store/setVideoStore';
import { setUpServices } from './renderWithServices';

const Stack = createNativeStackNavigator();

const framesBySteps = new Map();

/** Each frame solves a 3D pose, and most tests of a file perform the same steps. */
function getSquatFrames(steps) {
  const key = JSON.stringify(steps);
  if (!framesBySteps.has(key)) framesBySteps.set(key, createAthleteFrames({ exerciseId: 'squat', steps }));
  return framesBySteps.get(key);
}

function WorkoutApp() {
  useWorkoutEffects();
  return (
    <NavigationContainer ref={navigationRef}>
      <SetVideoExporter />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={ResumeWorkoutBanner} />
        <Stack.Screen name="Workout" component={WorkoutScreen} />
        <Stack.Screen name="CameraSet" component={WorkoutScreen} />
        <Stack.Screen name="FormCorrection">{() => null}</Stack.Screen>
        <Stack.Screen name="WorkoutSummary">
          {({ route }) => <UnsavedVideos {...route.params} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Runs the workout player on fake services and fake timers. */
export class WorkoutDriver {
  commitCount = 0;
  appStateListeners = new Set();
  cameraTimeMs = 0;

  static async launchApp(serviceOverrides) {
    jest.useFakeTimers();
    const driver = new WorkoutDriver();
    AppState.currentState = 'active';
    AppState.addEventListener = (_, listener) => {
      driver.appStateListeners.add(listener);
      return { remove: () => driver.appStateListeners.delete(listener) };
    };
    driver.services = await setUpServices(serviceOverrides);
    await driver.renderApp();
    return driver;
  }

  async renderApp() {
    useVideoActivityStore.setState(useVideoActivityStore.getInitialState());
    render(
      <ServicesContext value={this.services}>
        <Profiler id="app" onRender={() => this.commitCount++}>
          <WorkoutApp />
        </Profiler>
      </ServicesContext>,
    );
    await this.advanceSeconds(0);
  }

  /** Relaunches with the storage and files of this moment, as after the process is killed. */
  async killAndRelaunchApp() {
    const maps = [this.services.storage.valuesByKey, this.services.videoFiles.urisByFileName];
    const snapshots = maps.map((map) => [...map]);
    screen.unmount();
    await this.advanceSeconds(0);
    maps.forEach((map, index) => snapshots[index].forEach(([key, value]) => map.set(key, value)));
    await hydrateStores(this.services.storage);
    await this.renderApp();
  }

  advanceSeconds(seconds) {
    return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  }

  /** Advances in steps, for timers that a React render schedules. */
  async runTimersFor(seconds) {
    for (let step = 0; step < seconds * 4; step++) await this.advanceSeconds(0.25);
  }

  navigateTo(routeName, params) {
    return act(async () => navigationRef.navigate(routeName, params));
  }

  goBack() {
    return act(async () => navigationRef.goBack());
  }

  pressButton(name) {
    return act(async () => fireEvent.press(screen.getAllByLabelText(name).at(-1)));
  }

  setAppState(appState) {
    AppState.currentState = appState;
    return act(async () => [...this.appStateListeners].forEach((listener) => listener(appState)));
  }

  performSteps(...steps) {
    return act(async () => {
      for (const frame of getSquatFrames(steps))
        this.services.camera.deliverFrame({
          ...frame,
          timestampMs: (this.cameraTimeMs += FRAME_INTERVAL_MS),
        });
    });
  }

  /** Stands through framing and the countdown, then squats. */
  async performSquats(repCount, faultId) {
    await this.performSteps({ type: 'rest', seconds: 4 });
    await this.performSteps({ type: 'reps', repCount, faultId });
  }

  /** Reaches Set Summary with the overlay off, because drawing it is most of the cost of a frame. */
  async finishCameraSet(repCount = 1, faultId) {
    await act(() => useSettingsStore.saveState({ overlay: false }));
    await this.navigateTo('CameraSet', { exerciseId: 'squat' });
    await this.performSquats(repCount, faultId);
    await this.pressButton('Done');
  }
}
