import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useReducedMotion } from 'react-native-reanimated';

import { renderWithServices, setUpServices } from '../../../test/renderWithServices';
import { Demonstration } from '../../domain/demonstration/Demonstration';
import { getExercise } from '../../domain/exercises/catalogue';
import coaching from '../../i18n/locales/en/coaching.json';
import { ExerciseDetail } from './ExerciseDetail';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const SQUAT = getExercise('squat');
const VALGUS_LABEL = coaching.messages['knee-valgus'].mistake;

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
  useReducedMotion.mockReturnValue(false);
});

async function renderDetail(props = {}) {
  renderWithServices(<ExerciseDetail exercise={SQUAT} {...props} />, await setUpServices());
}

/** test/setup.ts replaces the canvas with a host element of this name. */
function queryCanvas() {
  return screen.UNSAFE_queryByType('DemonstrationCanvas');
}

function getPlayerState() {
  return queryCanvas().props.store.getState();
}

function pressButton(label) {
  return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

function dragGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

describe('controls', () => {
  test('Pause stops playback', async () => {
    await renderDetail();

    await pressButton('Pause');

    expect(getPlayerState().isPlaying).toBe(false);
  });

  test('0.5× halves the speed', async () => {
    await renderDetail();

    await pressButton('0.5×');

    expect(getPlayerState().speed).toBe(0.5);
  });

  test('scrubbing pauses at the dragged position', async () => {
    await renderDetail();
    fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 200 } } });
    await act(async () => {});

    dragGesture('scrub', [{ x: 10 }, { x: 50 }]);

    expect(getPlayerState()).toMatchObject({ isPlaying: false, progress: 0.25 });
  });

  test('Side turns the camera to 90 degrees', async () => {
    await renderDetail();

    await pressButton('Side');

    expect(getPlayerState().viewpoint.yawDegrees).toBe(90);
  });

  test('a horizontal drag orbits the camera', async () => {
    await renderDetail();
    await pressButton('Front');

    dragGesture('orbit', [
      { translationX: 0, translationY: 0 },
      { translationX: -100, translationY: 0 },
    ]);

    expect(getPlayerState().viewpoint.yawDegrees).toBe(60);
  });

  test('a pinch zooms', async () => {
    await renderDetail();

    dragGesture('zoom', [{ scale: 1 }, { scale: 2 }]);

    expect(getPlayerState().viewpoint.zoom).toBe(2);
  });

  test('Reset view restores the default angle', async () => {
    await renderDetail();
    await pressButton('Front');

    await pressButton('Reset view');

    expect(getPlayerState().viewpoint).toMatchObject(new Demonstration('squat').camera);
  });
});

describe('mistakes', () => {
  test('a selected mistake is performed', async () => {
    await renderDetail();

    await pressButton(VALGUS_LABEL);

    expect(queryCanvas().props.faultId).toBe('knee-valgus');
  });

  test('a selected mistake turns the camera to the angle that shows it', async () => {
    await renderDetail();

    await pressButton(VALGUS_LABEL);

    expect(getPlayerState().viewpoint).toMatchObject(new Demonstration('squat', 'knee-valgus').camera);
  });

  test('Correct form replaces the mistake', async () => {
    await renderDetail({ initialFaultId: 'knee-valgus' });

    await pressButton('Correct form');

    expect(queryCanvas().props.faultId).toBeUndefined();
  });

  test('Correct form keeps the viewpoint', async () => {
    await renderDetail({ initialFaultId: 'knee-valgus' });
    const { viewpoint } = getPlayerState();

    await pressButton('Correct form');

    expect(getPlayerState().viewpoint).toBe(viewpoint);
  });

  test('an unknown initialFaultId shows correct form', async () => {
    await renderDetail({ initialFaultId: 'cartwheel' });

    expect(screen.getByLabelText('Demonstration of Squat with correct form')).toBeOnTheScreen();
  });
});

describe('the still image', () => {
  function expectStillImage() {
    expect(screen.getByTestId('demonstration-still')).toBeOnTheScreen();
    expect(queryCanvas()).toBeNull();
  }

  test('replaces the canvas on an unfocused screen', async () => {
    useIsFocused.mockReturnValue(false);

    await renderDetail();

    expectStillImage();
  });

  test('replaces the canvas after a GL error', async () => {
    await renderDetail();

    act(() => queryCanvas().props.onError());

    expectStillImage();
  });

  test('replaces the canvas under Reduce Motion', async () => {
    useReducedMotion.mockReturnValue(true);

    await renderDetail();

    expectStillImage();
  });

  test('is replaced by the canvas when Play is pressed under Reduce Motion', async () => {
    useReducedMotion.mockReturnValue(true);
    await renderDetail();

    await pressButton('Play');

    expect(getPlayerState().isPlaying).toBe(true);
  });
});
