import dayjs from 'dayjs';

import { getLocalDate } from '../dates';
import { calculatePeriodEndMs, calculateYearlySavingPercent } from './plans';

test.each([
  [7.99, 39.99, 58],
  [10, 60, 50],
  [5, 70, 0],
])('%p a month and %p a year is a saving of %p percent', (monthlyPrice, yearlyPrice, expectedPercent) => {
  const plans = [
    { id: 'monthly', price: monthlyPrice },
    { id: 'yearly', price: yearlyPrice },
  ];

  expect(calculateYearlySavingPercent(plans)).toBe(expectedPercent);
});

test('claims no saving when the store offers no monthly plan', () => {
  expect(calculateYearlySavingPercent([{ id: 'yearly', price: 39.99 }])).toBe(0);
});

test.each([
  ['monthly', '2027-01-08', '2027-01-08', '2027-02-08'],
  ['monthly', '2027-01-08', '2027-04-08', '2027-05-08'],
  ['monthly', '2027-01-31', '2027-03-01', '2027-03-31'],
  ['yearly', '2025-06-15', '2027-01-08', '2027-06-15'],
])('a %s plan from %s, on %s, is paid until %s', (planId, startDate, date, expectedDate) => {
  const endMs = calculatePeriodEndMs(planId, dayjs(startDate).valueOf(), dayjs(date).valueOf());

  expect(getLocalDate(endMs)).toBe(expectedDate);
});
