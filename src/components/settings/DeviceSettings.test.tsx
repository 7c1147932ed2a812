import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithServices, setUpServices } from '../../../test/renderWithServices';
import { useDeviceSettingsStore } from '../../store/deviceSettingsStore';
import { DeviceSettings } from './DeviceSettings';

async function renderSettings({ availability = 'unpaired', notificationStatus = 'granted' } = {}) {
  const services = await setUpServices();
  services.watch.setConnection({ availability });
  services.liveActivity.needsNotificationPermission = true;
  services.push.permissionStatus = notificationStatus;
  renderWithServices(<DeviceSettings />, services);
  await act(async () => {});
  return services;
}

test('hides the watch without a paired watch', async () => {
  await renderSettings();

  expect(screen.queryByText('Use your watch')).toBeNull();
});

test('asks to install the app on a watch that lacks it', async () => {
  await renderSettings({ availability: 'notInstalled' });

  expect(screen.getByText(/^Install Formcue on your watch/)).toBeOnTheScreen();
});

test('turns rep taps off', async () => {
  await renderSettings({ availability: 'ready' });

  fireEvent(screen.getByLabelText('Tap your wrist for each rep'), 'valueChange', false);

  expect(useDeviceSettingsStore.getState().repTaps).toBe(false);
});

test('asks for the notification permission that the lock screen needs', async () => {
  const { push } = await renderSettings({ notificationStatus: 'undetermined' });

  await act(async () => fireEvent.press(screen.getByText('Allow notifications')));

  expect(push.permissionStatus).toBe('granted');
});

test('links to the system settings when notifications are denied', async () => {
  const { systemSettings } = await renderSettings({ notificationStatus: 'denied' });
  const openAppSettings = jest.spyOn(systemSettings, 'openAppSettings');

  fireEvent.press(screen.getByText('Open Settings'));

  expect(openAppSettings).toHaveBeenCalled();
});
