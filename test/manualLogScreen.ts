import { screen } from '@testing-library/react-native';

import { ManualLogScreen } from '../src/screens/manualLog/ManualLogScreen';
import { saveSession, useHistoryStore } from '../src/store/historyStore';
import { createSession, createSetRecord } from './createSession';
import { EmptyScreen, renderStack } from './renderStack';

export function openLog(services, params = { exerciseId: 'squat' }) {
  return renderStack(
    { ManualLog: ManualLogScreen, WorkoutSummary: EmptyScreen },
    { name: 'ManualLog', params },
    services,
  );
}

export function getFieldValues(label) {
  return screen.getAllByLabelText(label).map((input) => input.props.value);
}

export function getSessions() {
  return useHistoryStore.getState().sessions;
}

export function saveSquatSession(weightsKg) {
  const sets = weightsKg.map((weightKg) => createSetRecord({ reps: 8, weightKg }));
  return saveSession(createSession({ id: 'earlier', sets }));
}
