import { FakeAudioFocus, FakeSpeech } from '../../dev/camera/fakeFeedback';
import { SpeechQueue } from './SpeechQueue';

const UTTERANCE_MS = 1000;

let speech;
let audioFocus;
let queue;

async function speakAndWait(kind, text, waitMs) {
  queue.enqueueUtterance({ kind, text }, 'en');
  await jest.advanceTimersByTimeAsync(waitMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  speech = new FakeSpeech({
    speakText: () => new Promise((resolve) => setTimeout(resolve, UTTERANCE_MS)),
    stopSpeaking: async () => {},
  });
  audioFocus = new FakeAudioFocus();
  queue = new SpeechQueue(speech, audioFocus);
});

test('interrupts a stale count with the new one', async () => {
  await speakAndWait('count', '1', 100);
  await speakAndWait('count', '2', 0);

  expect(speech.spokenTexts).toEqual(['1', '2']);
});

test('drops a count that a cue would make late', async () => {
  await speakAndWait('cue', 'Chest up', 100);
  await speakAndWait('count', '2', 5000);

  expect(speech.spokenTexts).toEqual(['Chest up']);
});

test('keeps only the newest waiting cue', async () => {
  await speakAndWait('count', '1', 100);
  await speakAndWait('cue', 'Chest up', 100);
  await speakAndWait('cue', 'Slow down', 5000);

  expect(speech.spokenTexts).toEqual(['1', 'Slow down']);
});

test('ducks music once and restores it once for two cues', async () => {
  await speakAndWait('cue', 'Chest up', 2500);
  await speakAndWait('cue', 'Slow down', 10_000);

  expect(audioFocus.changes).toEqual(['duck', 'restore']);
});

test('restores music at once when stopped', async () => {
  await speakAndWait('cue', 'Chest up', 100);

  queue.stopSpeaking();
  await jest.advanceTimersByTimeAsync(0);

  expect(audioFocus.changes).toEqual(['duck', 'restore']);
});

test('restores music when the speech engine never reports the end', async () => {
  jest.spyOn(speech, 'speakText').mockReturnValue(new Promise(() => {}));

  await speakAndWait('cue', 'Chest up', 30_000);

  expect(audioFocus.changes).toEqual(['duck', 'restore']);
});

test('speaks even when ducking fails', async () => {
  jest.spyOn(audioFocus, 'duckOtherAudio').mockRejectedValue(new Error('A call is in progress'));

  await speakAndWait('count', '1', 0);

  expect(speech.spokenTexts).toEqual(['1']);
});
