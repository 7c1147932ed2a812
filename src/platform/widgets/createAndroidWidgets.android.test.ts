import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';

import { createSession } from '../../../test/createSession';
import { nativeAndroidWidget, nativeWidgetAlarm } from '../../../test/nativeModules/devices';
import { createWidgetTimeline } from '../../components/widgets/createWidgetTimeline';
import { PROGRAMS } from '../../domain/training/programs/catalogue';
import { initializeI18n } from '../../i18n';
import { createAndroidWidgets } from './createAndroidWidgets';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const WIDGET_INFO = { widgetName: 'CaloriesWidget', widgetId: 7, width: 160, height: 160 };
const ENROLLMENT = { programId: PROGRAMS[0].id, currentDay: 2, difficultyFactor: 1, startedAt: '2027-01-01' };

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const widgets = createAndroidWidgets();

function publishTimeline() {
  const sessions = [createSession({ localDate: '2027-01-08', calories: 248 })];
  return widgets.setTimeline(createWidgetTimeline(sessions, ENROLLMENT, '2027-01-08'));
}

function runWidgetTask(overrides) {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  return getTask()({ ...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE', ...overrides });
}

function getDrawnTree() {
  return nativeAndroidWidget.drawWidgetById.mock.lastCall[0].light;
}

function listDrawnTexts(tree = getDrawnTree()) {
  return tree.type === 'TextWidget'
    ? [tree.props.text]
    : tree.children.flatMap((child) => listDrawnTexts(child));
}

beforeEach(async () => {
  nativeAndroidWidget.drawWidgetById.mockClear();
  await AsyncStorage.clear();
  await initializeI18n();
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 18) });
});

afterEach(() => jest.useRealTimers());

test('redraws a widget on the home screen when the timeline changes', async () => {
  nativeAndroidWidget.getWidgetInfo.mockResolvedValueOnce([WIDGET_INFO]);

  await publishTimeline();

  expect(listDrawnTexts()[0]).toBe('248');
});

test('draws nothing when the home screen has no widget', async () => {
  await publishTimeline();

  expect(nativeAndroidWidget.drawWidgetById).not.toHaveBeenCalled();
});

test('sets an alarm for the next midnight', async () => {
  await runWidgetTask({ widgetAction: 'WIDGET_ADDED' });

  expect(nativeWidgetAlarm.scheduleUpdate).toHaveBeenLastCalledWith(new Date(2027, 0, 9).getTime());
});

test.each([
  ['after midnight', new Date(2027, 0, 9)],
  ['after the timeline has run out', new Date(2027, 5, 1)],
])('shows 0 calories %s without the app', async (_, now) => {
  await publishTimeline();
  jest.setSystemTime(now);

  await runWidgetTask();

  expect(listDrawnTexts()[0]).toBe('0');
});

test('draws the wide layout after a resize', async () => {
  await publishTimeline();

  await runWidgetTask({ widgetAction: 'WIDGET_RESIZED', width: 340 });

  expect(listDrawnTexts()).toContain('1-day streak');
});

test.each([
  ['CaloriesWidget', 'formcue://progress'],
  ['WorkoutWidget', 'formcue://'],
])('links %s to %s', async (widgetName, uri) => {
  await publishTimeline();

  await runWidgetTask({ widgetName });

  expect(getDrawnTree().props).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri } });
});

test('opens the app from a widget that is added before the first launch', async () => {
  await runWidgetTask({ widgetAction: 'WIDGET_ADDED' });

  expect(getDrawnTree().props.clickActionData).toEqual({ uri: 'formcue://' });
});
