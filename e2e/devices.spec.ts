import { startSyntheticSet } from './support/cameraSet';
import { getDeviceState, setWatchConnection } from './support/devices';
import { expect, test } from './support/fixtures';

test('mirrors a camera set on the watch and the lock screen until the workout is finished', async ({
  app,
}) => {
  await app.openApp();
  await setWatchConnection(app, { availability: 'ready' });

  await startSyntheticSet(app, 'squat', [{ type: 'reps', repCount: 3 }]);
  await expect.poll(() => getDeviceState(app, 'liveActivity')).toMatchObject({ status: { count: '3' } });
  expect(await getDeviceState(app, 'watch')).toMatchObject({ receivedState: { status: { count: '3' } } });

  await app.getButton('Done').click();
  await app.getButton('Finish workout').click();
  await expect.poll(() => getDeviceState(app, 'liveActivity')).toEqual({ status: null });
  expect(await getDeviceState(app, 'watch')).toMatchObject({ receivedState: { status: null } });
});
