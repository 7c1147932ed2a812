import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { renderWithServices, setUpServices } from '../../test/renderWithServices';
import { answerQuiz, pressLabel, typeText } from '../../test/userActions';
import { useEnrollmentStore } from '../store/enrollmentStore';
import { useOnboardingStore } from '../store/onboardingStore';
import { useProfileStore } from '../store/profileStore';
import { OnboardingNavigator } from './OnboardingNavigator';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const ANSWERS = ['Build strength', 'Beginner', '3 days a week', 'Dumbbells'];

async function openQuiz(measurementSystem = 'metric') {
  getLocales.mockReturnValue([{ languageTag: 'en', languageCode: 'en', measurementSystem }]);
  renderWithServices(<OnboardingNavigator />, await setUpServices());
  await pressLabel('Get started');
  await pressLabel('I understand and agree');
}

test('Continue is disabled until the question is answered', async () => {
  await openQuiz();

  expect(screen.getByLabelText('Continue')).toBeDisabled();
});

test('Back keeps the previous answer', async () => {
  await openQuiz();
  await answerQuiz(['Build strength']);

  await pressLabel('Back');

  expect(screen.getByLabelText('Build strength')).toBeChecked();
});

test('a US user who skips the quiz gets pounds', async () => {
  await openQuiz('us');

  await pressLabel('Skip quiz');

  expect(useProfileStore.getState().units).toBe('lb');
});

describe('after the questions', () => {
  beforeEach(async () => {
    await openQuiz();
    await answerQuiz(ANSWERS);
  });

  test('a body weight in pounds is stored in kilograms', async () => {
    await pressLabel('lb');
    await typeText('Body weight (lb)', '180');

    await pressLabel('Continue');

    expect(useProfileStore.getState().weightKg).toBeCloseTo(81.65);
  });

  test('a body weight out of range shows its limits', async () => {
    await typeText('Body weight (kg)', '7');

    await pressLabel('Continue');

    expect(screen.getByText('Enter a number from 20 to 400.')).toBeOnTheScreen();
  });

  test('skipping the body weight keeps the selected unit', async () => {
    await pressLabel('lb');

    await pressLabel('Skip');

    expect(useProfileStore.getState()).toMatchObject({ units: 'lb', weightKg: null });
  });

  test('the suggestion gives its reason', async () => {
    await pressLabel('Skip');

    expect(screen.getByText('It puts your dumbbells to work.')).toBeOnTheScreen();
  });

  test('declining the suggestion finishes onboarding without an enrollment', async () => {
    await pressLabel('Skip');

    await pressLabel('Not now');

    expect(useOnboardingStore.getState().isFinished).toBe(true);
    expect(useEnrollmentStore.getState().enrollment).toBeNull();
  });
});
