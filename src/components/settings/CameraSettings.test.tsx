import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithServices, setUpServices } from '../../../test/renderWithServices';
import { useSettingsStore } from '../../store/settingsStore';
import { CameraSettings } from './CameraSettings';

async function switchOnAutoSave(permissionStatus) {
  const services = await setUpServices();
  services.photoLibrary.permissionStatus = permissionStatus;
  renderWithServices(<CameraSettings />, services);
  await act(async () => fireEvent(screen.getByLabelText('Auto-save videos'), 'valueChange', true));
  return services;
}

test('auto-save switches on when photo access is granted', async () => {
  await switchOnAutoSave('granted');

  expect(useSettingsStore.getState().autoSaveVideo).toBe(true);
});

test('auto-save stays off when photo access is denied', async () => {
  await switchOnAutoSave('denied');

  expect(useSettingsStore.getState().autoSaveVideo).toBe(false);
});

test('denied photo access links to Settings', async () => {
  const { systemSettings } = await switchOnAutoSave('denied');

  fireEvent.press(screen.getByLabelText('Open Settings'));

  expect(systemSettings.openCount).toBe(1);
});

test('denied photo access is announced to screen readers', async () => {
  await switchOnAutoSave('denied');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/needs permission/),
  );
});
