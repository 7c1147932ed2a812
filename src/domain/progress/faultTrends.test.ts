import { createSetRecord } from '../../../test/createSession';
import { calculateFaultTrends } from './faultTrends';

const FAULTY = { sets: [createSetRecord({ formScore: 70, cues: ['knee-valgus'] })] };
const CLEAN = { sets: [createSetRecord({ formScore: 95 })] };
const MANUAL = { sets: [createSetRecord()] };

test.each([
  ['new', [FAULTY]],
  ['new', [CLEAN, CLEAN, CLEAN, FAULTY]],
  ['persisting', [FAULTY, CLEAN, CLEAN, FAULTY]],
  ['fading', [FAULTY, FAULTY, FAULTY, CLEAN]],
  ['resolved', [FAULTY, FAULTY, CLEAN, CLEAN]],
])('classifies a %s fault', (status, entries) => {
  expect(calculateFaultTrends('squat', entries)).toMatchObject([
    { rule: { faultId: 'knee-valgus' }, status },
  ]);
});

test('does not treat manual sets as free of faults', () => {
  expect(calculateFaultTrends('squat', [FAULTY, FAULTY, MANUAL, MANUAL])).toMatchObject([
    { status: 'persisting', recentRate: 1 },
  ]);
});

test('lists no fault that never occurred', () => {
  expect(calculateFaultTrends('squat', [CLEAN])).toEqual([]);
});
