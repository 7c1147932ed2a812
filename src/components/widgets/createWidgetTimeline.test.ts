import { createSession } from '../../../test/createSession';
import { PROGRAMS } from '../../domain/training/programs/catalogue';
import { initializeI18n } from '../../i18n';
import { createWidgetTimeline } from './createWidgetTimeline';

const TODAY = '2027-01-08';
const PROGRAM = PROGRAMS.find(({ daysPerWeek }) => daysPerWeek === 3);
const ENROLLMENT = { programId: PROGRAM.id, currentDay: 1, difficultyFactor: 1, startedAt: '2027-01-01' };
const SESSIONS = [
  createSession({ localDate: '2027-01-01', calories: 900 }),
  createSession({ localDate: '2027-01-02', calories: 50 }),
  createSession({ localDate: '2027-01-07', calories: 100 }),
  createSession({ localDate: TODAY, calories: 120.2, program: { programId: PROGRAM.id, dayIndex: 0 } }),
  createSession({ localDate: TODAY, calories: 80 }),
];

function findNodes(nodes, type) {
  return nodes.flatMap((node) => (node.type === type ? node : findNodes(node.children ?? [], type)));
}

function getWidgets(dayIndex, sessions = SESSIONS, enrollment = ENROLLMENT) {
  return createWidgetTimeline(sessions, enrollment, TODAY).at(dayIndex).widgets;
}

beforeAll(() => initializeI18n());

test.each([
  ['today', 0, '200 kcal today and 350 kcal in 7 days. Streak: 2 days.'],
  ['tomorrow', 1, '0 kcal today and 300 kcal in 7 days. Streak: 2 days.'],
  ['after a missed day', 2, '0 kcal today and 300 kcal in 7 days. Streak: 0 days.'],
])('sums the calories and the streak %s', (_, dayIndex, summary) => {
  expect(getWidgets(dayIndex).CaloriesWidget.accessibilityLabel).toBe(summary);
});

test("scales the trend to the week's highest day", () => {
  const bars = findNodes(getWidgets(0).CaloriesWidget.medium, 'capsule');

  expect(bars.map(({ height }) => height)).toEqual([28, 14, 14, 14, 14, 42, 70]);
});

test('ends with a day that holds nothing that depends on the date', () => {
  const texts = findNodes(getWidgets(-1).CaloriesWidget.small, 'text').map(({ text }) => text);

  expect(texts.filter(Boolean)).toEqual(['0', '0', 'kcal today']);
});

test.each([
  [0, /Done for today/],
  [1, /Recovery day/],
  [2, /\d+\smin\s·\s\d+\sexercises\. Day 2 of/],
])('describes the workout %i days after training as %s', (dayIndex, summary) => {
  expect(getWidgets(dayIndex).WorkoutWidget.accessibilityLabel).toMatch(summary);
});

test('opens Programs without an enrollment', () => {
  expect(getWidgets(0, [], null).WorkoutWidget.url).toBe('formcue://programs');
});
