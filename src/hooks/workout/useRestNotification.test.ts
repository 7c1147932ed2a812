import { act } from '@testing-library/react-native';

import { WorkoutDriver } from '../../../test/WorkoutDriver';
import { navigationRef } from '../../navigation/navigationRef';

const SQUAT = { exerciseId: 'squat', targetReps: 10, restSec: 90 };

test.each([
  ['rest-end', 'Workout'],
  ['reminder-0', 'Tabs'],
])('opening the notification %s during a rest shows %s', async (notificationId, expectedRouteName) => {
  const app = await WorkoutDriver.launchApp();
  await app.navigateTo('Workout', { plan: { items: [SQUAT, SQUAT] } });
  await app.pressButton('Log manually');
  await app.pressButton('Save set');
  await app.goBack();

  await act(async () => app.services.push.openNotification(notificationId));

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
});
