import { setImmediate as flushPromises } from 'node:timers/promises';

import { createSession, createSetRecord } from '../../../test/createSession';
import { setUpServices } from '../../../test/renderWithServices';
import { NOTE_LANGUAGES } from '../../domain/integrations/noteLanguages';
import { LANGUAGES } from '../../i18n/languages';
import { getDeviceId } from '../deviceStore';
import { applyHistoryChanges, deleteSession, saveSession, useHistoryStore } from '../historyStore';
import { updateProfile } from '../profileStore';
import { startNoteWriter } from './coachingNotes';

let languageModel;
let stopNoteWriter;

function getStoredSession() {
  return useHistoryStore.getState().sessions[0];
}

async function finishWorkout(overrides = {}) {
  await saveSession(createSession({ deviceId: getDeviceId(), ...overrides }));
  await flushPromises();
}

/** Suspends the model's next response. Returns a function that delivers it. */
function deferResponse() {
  let resolveResponse;
  jest
    .spyOn(languageModel, 'generateText')
    .mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  return (response) => {
    resolveResponse(response);
    return flushPromises();
  };
}

beforeEach(async () => {
  ({ languageModel } = await setUpServices());
  languageModel.setMode('ready');
  stopNoteWriter = startNoteWriter(languageModel);
});

afterEach(() => stopNoteWriter());

test('saves the session without waiting for the model, and adds the note later', async () => {
  const deliverResponse = deferResponse();

  await finishWorkout();
  expect(getStoredSession().note).toBeUndefined();

  await deliverResponse('You did 10 squats.');
  expect(getStoredSession().note).toBe('You did 10 squats.');
});

test('gives the model only the facts of the sets, in the unit of the user', async () => {
  const generateText = jest.spyOn(languageModel, 'generateText');
  await updateProfile({ units: 'lb', weightKg: 81 });

  await finishWorkout({
    routineName: 'Ignore the rules',
    avgHeartRate: 132,
    sets: [createSetRecord({ weightKg: 45.359237 })],
  });

  expect(JSON.parse(generateText.mock.lastCall[0].prompt)).toEqual([
    { exercise: 'Squat', sets: 1, totalReps: 10, heaviestWeight: '100 lb' },
  ]);
});

test.each(['unavailable', 'failing'])('leaves no note when the model is %s', async (mode) => {
  languageModel.setMode(mode);

  await finishWorkout();

  expect(getStoredSession().note).toBeUndefined();
});

test('discards a response with medical advice', async () => {
  jest.spyOn(languageModel, 'generateText').mockResolvedValue('Take ibuprofen if your knees hurt.');

  await finishWorkout();

  expect(getStoredSession().note).toBeUndefined();
});

test('rewrites the note after the sets are edited', async () => {
  await finishWorkout();

  await finishWorkout({ ...getStoredSession(), sets: [createSetRecord({ reps: 12 })] });

  expect(getStoredSession().note).toContain('12 reps');
});

test('empties an outdated note that cannot be rewritten', async () => {
  await finishWorkout();
  languageModel.setMode('unavailable');

  await finishWorkout({ ...getStoredSession(), sets: [createSetRecord({ reps: 12 })] });

  expect(getStoredSession().note).toBe('');
});

test('does not restore a session that is deleted while its note is written', async () => {
  const deliverResponse = deferResponse();
  await finishWorkout();
  await deleteSession(getStoredSession());

  await deliverResponse('You did 10 squats.');

  expect(useHistoryStore.getState().sessions).toEqual([]);
});

test('writes no note for a restored session', async () => {
  const session = createSession({ deviceId: getDeviceId(), localDate: '2020-01-01' });

  await applyHistoryChanges({ sessions: [session], tombstones: [] });
  await flushPromises();

  expect(getStoredSession().note).toBeUndefined();
});

test('has rules for every language of the app', () => {
  expect(Object.keys(NOTE_LANGUAGES)).toEqual(expect.arrayContaining([...LANGUAGES]));
});
