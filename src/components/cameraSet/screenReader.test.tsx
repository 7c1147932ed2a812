import { screen } from '@testing-library/react-native';

import { WorkoutDriver } from '../../../test/WorkoutDriver';

let app;

beforeEach(async () => {
  app = await WorkoutDriver.launchApp();
  app.services.screenReader.isRunning = true;
  await app.navigateTo('CameraSet', { exerciseId: 'squat' });
});

test('announces nothing while the coach speaks', async () => {
  await app.performSquats(1);

  expect(app.services.screenReader.announcedTexts).toEqual([]);
});

test('announces the count while the coach is muted', async () => {
  await app.pressButton('Mute voice');

  await app.performSquats(1);

  expect(app.services.screenReader.announcedTexts.slice(-2)).toEqual(['Go', '1']);
});

test('keeps the set summary open', async () => {
  await app.performSquats(1);
  await app.pressButton('Done');

  await app.runTimersFor(11);

  expect(screen.getByTestId('summary-count')).toBeOnTheScreen();
});
