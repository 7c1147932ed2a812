import { act, screen } from '@testing-library/react-native';

import { WorkoutDriver } from '../../../test/WorkoutDriver';
import { eraseStores } from '../../store/persistence/hydration';
import { useSettingsStore } from '../../store/settingsStore';

const EXPORT_SECONDS = 3;
let app;

const listFileNames = () => app.services.videoFiles.listFileNames();

async function saveVideo(buttonName = 'Save to Photos') {
  await app.pressButton(buttonName);
  await app.runTimersFor(EXPORT_SECONDS);
}

beforeEach(async () => {
  app = await WorkoutDriver.launchApp();
});

test.each(['start', 'completion'])(
  'counts the set without a video when recording fails at %s',
  async (failure) => {
    app.services.camera.recordingFailure = failure;

    await app.finishCameraSet(2);

    expect(screen.getByTestId('summary-count')).toHaveTextContent('2');
    expect(screen.getByText(/There's no video of this set/)).toBeOnTheScreen();
  },
);

describe('saving', () => {
  test('exports 9:16 with the title, the score and each count from 0', async () => {
    await app.finishCameraSet(2);

    await saveVideo();

    expect(app.services.videoExporter.requests).toMatchObject([
      { width: 720, height: 1280, overlays: { length: 5 } },
    ]);
  });

  test('saves on a retry after photo access is granted', async () => {
    app.services.photoLibrary.permissionStatus = 'denied';
    await app.finishCameraSet();
    await saveVideo();
    await app.pressButton('Open Settings');

    app.services.photoLibrary.permissionStatus = 'granted';
    await saveVideo();

    expect(app.services.photoLibrary.videoUris).toHaveLength(1);
  });

  test('saves without a tap when auto-save is on', async () => {
    await useSettingsStore.saveState({ autoSaveVideo: true });

    await app.finishCameraSet();
    await app.runTimersFor(EXPORT_SECONDS);

    expect(app.services.photoLibrary.videoUris).toHaveLength(1);
  });

  test('saves from the workout summary', async () => {
    await app.finishCameraSet();
    await app.pressButton('Continue');
    await app.pressButton('Finish workout');

    await saveVideo('Save');

    expect(app.services.photoLibrary.videoUris).toHaveLength(1);
  });

  test('completes an export after the user has left the workout', async () => {
    await app.finishCameraSet();
    await app.pressButton('Save to Photos');

    await app.pressButton('Finish workout');
    await app.goBack();
    await app.runTimersFor(EXPORT_SECONDS);

    expect(app.services.photoLibrary.videoUris).toEqual([expect.stringMatching(/\.mp4$/)]);
  });
});

describe('temporary files', () => {
  beforeEach(() => app.finishCameraSet());

  test('keeps only the recording after a failed export', async () => {
    const fileNames = listFileNames();
    app.services.videoExporter.rejectsExports = true;

    await saveVideo();

    expect(listFileNames()).toEqual(fileNames);
  });

  test('deletes a saved video when the workout moves on', async () => {
    await saveVideo();

    await app.pressButton('Continue');

    expect(listFileNames()).toEqual([]);
  });

  test.each([
    [['Redo set', 'Redo set']],
    [['Discard set', 'Discard set']],
    [['Close', 'Discard workout', 'Discard workout']],
  ])('deletes the video after pressing %j', async (buttonNames) => {
    for (const name of buttonNames) await app.pressButton(name);

    expect(listFileNames()).toEqual([]);
  });

  test('deletes the video when the workout summary closes', async () => {
    await app.pressButton('Finish workout');

    await app.goBack();

    expect(listFileNames()).toEqual([]);
  });

  test('deletes the video when all data is erased', async () => {
    await act(eraseStores);

    expect(listFileNames()).toEqual([]);
  });

  test("deletes a finished workout's video at the next launch", async () => {
    await app.pressButton('Finish workout');

    await app.killAndRelaunchApp();

    expect(listFileNames()).toEqual([]);
  });

  test("keeps a resumed workout's finished videos, and deletes its interrupted recording", async () => {
    const [fileName] = listFileNames();
    await app.navigateTo('CameraSet', { exerciseId: 'squat' });
    await app.performSquats(1);

    await app.killAndRelaunchApp();

    expect(listFileNames()).toEqual([fileName]);
  });
});
