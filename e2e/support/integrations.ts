import { getLocalDate } from '../../src/domain/dates';
import { createSession, createSetRecord } from '../../test/createSession';

/** Saves a squat workout of this device while the fake language model is available. Returns its id. */
export async function logWorkoutWithNote(app) {
  const session = createSession({
    localDate: getLocalDate(Date.now()),
    sets: [createSetRecord({ formScore: 84, cues: ['insufficient-range'] })],
  });
  await app.page.evaluate((values) => {
    formcue.services.languageModel.setMode('ready');
    return formcue.history.saveSession({ ...values, deviceId: formcue.getDeviceId() });
  }, session);
  return session.id;
}
