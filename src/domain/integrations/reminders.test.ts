import { listReminderTriggers, MAX_REMINDER_TIME_COUNT, replaceTime, WEEKDAY_INDEXES } from './reminders';

const MONDAY = 0;
const FRIDAY = 4;
const FRIDAY_DATE = '2027-01-08';
const IOS_NOTIFICATION_LIMIT = 64;

test('repeats each time on each chosen weekday', () => {
  const triggers = listReminderTriggers({ times: ['07:05', '18:00'], weekdayIndexes: [MONDAY] }, null);

  expect(triggers).toEqual([
    { type: 'weekly', weekdayIndex: MONDAY, hour: 7, minute: 5 },
    { type: 'weekly', weekdayIndex: MONDAY, hour: 18, minute: 0 },
  ]);
});

test('skips one date and resumes on the same weekday of the following weeks', () => {
  const triggers = listReminderTriggers({ times: ['18:00'], weekdayIndexes: [MONDAY, FRIDAY] }, FRIDAY_DATE);

  expect(triggers).toMatchObject([
    { type: 'weekly', weekdayIndex: MONDAY },
    { type: 'localDate', date: '2027-01-15', hour: 18, minute: 0 },
    { type: 'localDate', date: '2027-01-22' },
    { type: 'localDate', date: '2027-01-29' },
    { type: 'localDate', date: '2027-02-05' },
  ]);
});

test('stays under the iOS limit with the fullest schedule', () => {
  const schedule = { times: Array(MAX_REMINDER_TIME_COUNT).fill('18:00'), weekdayIndexes: WEEKDAY_INDEXES };

  expect(listReminderTriggers(schedule, FRIDAY_DATE).length).toBeLessThan(IOS_NOTIFICATION_LIMIT);
});

test('adds a time in order', () => {
  expect(replaceTime(['18:00'], null, '07:00')).toEqual(['07:00', '18:00']);
});

test('merges a time that is edited to equal another', () => {
  expect(replaceTime(['07:00', '18:00'], '07:00', '18:00')).toEqual(['18:00']);
});
