import { screen } from '@testing-library/react-native';

import { getFieldValues, getSessions, openLog } from '../../../test/manualLogScreen';
import { setUpServices } from '../../../test/renderWithServices';
import { pressLabel, typeText } from '../../../test/userActions';
import { updateProfile } from '../../store/profileStore';

let services;

beforeEach(async () => {
  // The list renders more rows on a timer.
  jest.useFakeTimers();
  services = await setUpServices();
});

describe('weight input', () => {
  async function logWeight(text) {
    openLog(services);
    await typeText('Reps, set 1', '8');
    await typeText('Weight, set 1', text);
    await pressLabel('Finish');
  }

  test.each(['62,5', '62.5', ' 62.5 ', '٦٢٫٥', '६२.५', '６２．５'])('%j is stored as 62.5', async (text) => {
    await logWeight(text);

    expect(getSessions()).toMatchObject([{ sets: [{ weightKg: 62.5 }] }]);
  });

  test.each([
    ['1,000', /thousands separator/],
    ['1.2.3', /one decimal point/],
    ['-5', /can't be negative/],
    ['abc', /digits only/],
    ['1001', /from 0 to 1,000/],
  ])('%j stays in the field with a message that names the cause', async (text, expectedMessage) => {
    await logWeight(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getFieldValues(/^Weight/)).toEqual([text]);
  });

  test('180 lb is still 180 lb after an unchanged save in kg', async () => {
    await updateProfile({ units: 'lb' });
    await logWeight('180');
    const [{ id: sessionId }] = getSessions();

    openLog(services, { sessionId });
    await pressLabel('kg');
    await pressLabel('Save');
    openLog(services, { sessionId });
    await pressLabel('lb');

    expect(getFieldValues(/^Weight/)).toEqual(['180']);
  });

  test('the limit follows a change of unit', async () => {
    openLog(services);
    await pressLabel('lb');
    await typeText('Reps, set 1', '1');
    await typeText('Weight, set 1', '1100');

    await pressLabel('Finish');

    expect(getSessions()[0].sets[0].weightKg).toBeCloseTo(498.95);
  });
});
