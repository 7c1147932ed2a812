import { widgetKit } from '../../../test/nativeModules/devices';

import { createSession } from '../../../test/createSession';
import { evaluateWidgetLayout, listTexts } from '../../../test/evaluateWidgetLayout';
import { createWidgetTimeline } from '../../components/widgets/createWidgetTimeline';
import { PROGRAMS } from '../../domain/training/programs/catalogue';
import { initializeI18n } from '../../i18n';
import { createWidgetKitWidgets } from './createWidgetKitWidgets';

const ENROLLMENT = { programId: PROGRAMS[0].id, currentDay: 2, difficultyFactor: 1, startedAt: '2027-01-01' };

function renderWidget(name, widgetFamily, props = widgetKit.timelinesByName[name][0].props) {
  return evaluateWidgetLayout(widgetKit.layoutsByName[name], props, { widgetFamily, colorScheme: 'light' });
}

function listLeafValues(value) {
  return value && typeof value === 'object' ? Object.values(value).flatMap(listLeafValues) : [value];
}

beforeAll(async () => {
  await initializeI18n();
  const sessions = [createSession({ localDate: '2027-01-08', calories: 248 })];
  await createWidgetKitWidgets().setTimeline(createWidgetTimeline(sessions, ENROLLMENT, '2027-01-08'));
});

test('starts each entry at local midnight', () => {
  expect(widgetKit.timelinesByName.CaloriesWidget[1].timestamp).toBe(new Date(2027, 0, 9).getTime());
});

test('stores only values that a property list can hold', () => {
  const types = listLeafValues(widgetKit.timelinesByName).map((value) => typeof value);

  expect(new Set(types)).toEqual(new Set(['string', 'number', 'boolean']));
});

test.each([
  ['CaloriesWidget', 'systemSmall', '248'],
  ['CaloriesWidget', 'systemMedium', '1-day streak'],
  ['WorkoutWidget', 'systemSmall', `Day 3 of ${PROGRAMS[0].days.length}`],
])('renders %s as %s with the text "%s"', (name, widgetFamily, text) => {
  expect(listTexts(renderWidget(name, widgetFamily))).toContain(text);
});

test('links to its screen', () => {
  expect(renderWidget('CaloriesWidget', 'systemSmall').modifiers).toContainEqual({
    $type: 'widgetURL',
    url: 'formcue://progress',
  });
});

test('renders an icon before the timeline is available', () => {
  expect(renderWidget('CaloriesWidget', 'systemSmall', {}).type).toBe('Image');
});
