import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithServices, setUpServices } from '../../../test/renderWithServices';
import { pressLabel } from '../../../test/userActions';
import { useEntitlementRefresh } from '../../hooks/pro/useEntitlementRefresh';
import { useAppearanceEffects } from '../../hooks/settings/useAppearanceEffects';
import { eraseStores } from '../../store/persistence/hydration';
import { useSettingsStore } from '../../store/settingsStore';
import { useToastStore } from '../../store/toastStore';
import { AppearanceSettings } from './AppearanceSettings';

let services;

function SettingsWithEffects() {
  useEntitlementRefresh();
  useAppearanceEffects();
  return <AppearanceSettings />;
}

function selectOption(testId) {
  return act(async () => fireEvent.press(screen.getByTestId(testId)));
}

beforeEach(async () => {
  services = await setUpServices();
  services.billing.grantPlan('lifetime');
  renderWithServices(<SettingsWithEffects />, services);
  await act(async () => {});
});

test.each([
  ['daylight', 'light'],
  ['cobalt', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the color scheme of system views to %s', async (theme, expectedColorScheme) => {
  await selectOption(`theme-${theme}`);

  expect(services.systemAppearance.colorScheme).toBe(expectedColorScheme);
});

describe('background photo', () => {
  test('a new photo deletes the file of the previous one', async () => {
    await pressLabel('Your photo');

    await pressLabel('Change photo');

    expect([...services.backgroundPhotos.fileNames]).toEqual(['photo-2.jpg']);
  });

  test('erasing local data deletes the file', async () => {
    await pressLabel('Your photo');

    await act(eraseStores);

    expect(services.backgroundPhotos.fileNames.size).toBe(0);
  });

  test('cancelling the picker keeps the current background', async () => {
    await pressLabel('Dunes');
    services.backgroundPhotos.importPhoto = async () => null;

    await pressLabel('Your photo');

    expect(useSettingsStore.getState().background).toBe('dunes');
  });

  test('a failed import is reported', async () => {
    services.backgroundPhotos.importPhoto = () => Promise.reject(new Error('Storage is full'));

    await pressLabel('Your photo');

    expect(useToastStore.getState().toast.message).toMatch(/couldn't use that photo/);
  });
});

describe('app icon', () => {
  test('changes at once for a Pro user', async () => {
    await selectOption('app-icon-gold');

    expect(services.appIcons.getIconId()).toBe('gold');
  });

  describe('when the change closes the app', () => {
    beforeEach(() => {
      services.appIcons.closesAppOnChange = true;
      return selectOption('app-icon-gold');
    });

    test('is unchanged before confirmation', () => {
      expect(services.appIcons.getIconId()).toBe('midnight');
    });

    test('changes after confirmation', async () => {
      await pressLabel('Change icon');

      expect(services.appIcons.getIconId()).toBe('gold');
    });
  });

  test('keeps the selection when the change fails', async () => {
    services.appIcons.setIcon = () => Promise.reject(new Error('Icon is not registered'));

    await selectOption('app-icon-gold');

    expect(screen.getByTestId('app-icon-midnight')).toBeChecked();
  });
});
