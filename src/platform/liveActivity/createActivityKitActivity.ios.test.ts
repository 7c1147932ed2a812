import { widgetKit } from '../../../test/nativeModules/devices';

import { REST_STATUS, SET_STATUS } from '../../../test/deviceSamples';
import { evaluateWidgetLayout, listNodes, listTexts } from '../../../test/evaluateWidgetLayout';
import { createActivityKitActivity } from './createActivityKitActivity';

let liveActivity;

function renderActivity(environment = {}) {
  const props = JSON.parse(widgetKit.activities[0].json);
  return evaluateWidgetLayout(widgetKit.layoutsByName.WorkoutActivity, props, environment);
}

beforeEach(() => {
  Object.assign(widgetKit, { activities: [], areActivitiesEnabled: true });
  liveActivity = createActivityKitActivity();
});

test('shows the exercise, set and reps on the lock screen', async () => {
  await liveActivity.showStatus(SET_STATUS);

  expect(listTexts(renderActivity().banner)).toEqual(['Squat', 'Set 2 of 3', '3', 'of 12 reps']);
});

test('updates the one running activity', async () => {
  await liveActivity.showStatus(SET_STATUS);
  await liveActivity.showStatus({ ...SET_STATUS, count: '4' });

  expect(widgetKit.activities).toHaveLength(1);
  expect(listTexts(renderActivity().compactTrailing)).toEqual(['4']);
});

test.each(['banner', 'compactTrailing', 'expandedTrailing'])(
  'gives %s a system countdown during a rest',
  async (region) => {
    await liveActivity.showStatus(REST_STATUS);

    const timer = listNodes(renderActivity()[region]).find((node) => node.countsDown);

    expect(timer.timerInterval.upper.getTime()).toBe(REST_STATUS.rest.endsAtMs);
  },
);

test('moves on to the next set when the rest ends without the app', async () => {
  await liveActivity.showStatus(REST_STATUS);

  expect(widgetKit.activities[0].staleAtMs).toBe(REST_STATUS.rest.endsAtMs);
  expect(listTexts(renderActivity({ isStale: true }).banner)[0]).toBe('Squat');
});

test('ends an activity that an earlier process started', async () => {
  await liveActivity.showStatus(SET_STATUS);

  await createActivityKitActivity().endActivity();

  expect(widgetKit.activities).toEqual([]);
});

test('does not bring back an activity that the user dismissed', async () => {
  await liveActivity.showStatus(SET_STATUS);
  widgetKit.activities = [];

  await liveActivity.showStatus(REST_STATUS);

  expect(widgetKit.activities).toEqual([]);
});

test('starts a new activity for the next workout', async () => {
  await liveActivity.showStatus(SET_STATUS);
  await liveActivity.endActivity();

  await liveActivity.showStatus(SET_STATUS);

  expect(widgetKit.activities).toMatchObject([{ url: 'formcue://workout' }]);
});

test('starts once the user allows Live Activities after a refusal', async () => {
  widgetKit.areActivitiesEnabled = false;
  await expect(liveActivity.showStatus(SET_STATUS)).rejects.toThrow('not supported');
  widgetKit.areActivitiesEnabled = true;

  await liveActivity.showStatus(SET_STATUS);

  expect(widgetKit.activities).toHaveLength(1);
});
