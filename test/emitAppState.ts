import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

async function emitAppState(state) {
  AppState.currentState = state;
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  });
}

/** Acts as the user leaving the app, such as for the system's settings, and coming back. */
export async function leaveAndReturn() {
  await emitAppState('background');
  await emitAppState('active');
}
