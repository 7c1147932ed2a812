import { parse } from 'papaparse';

import { createSession, createSetRecord } from '../../test/createSession';
import { convertToKg } from '../domain/training/weight';
import { initializeI18n } from '../i18n';
import { createSetsCsv } from './createSetsCsv';

beforeAll(initializeI18n);

function exportRows(sessionValues, unit = 'kg') {
  return parse(createSetsCsv([createSession(sessionValues)], unit), { header: true }).data;
}

test('writes one row per set', () => {
  const sets = [
    createSetRecord({ reps: 8, weightKg: 62.5 }),
    createSetRecord({ exerciseId: 'plank', seconds: 40 }),
  ];

  expect(exportRows({ sets })).toMatchObject([
    { exercise: 'squat', reps: '8', weight: '62.5' },
    { exercise: 'plank', hold_seconds: '40', weight: '' },
  ]);
});

test('writes pounds as they were typed', () => {
  const sets = [createSetRecord({ weightKg: convertToKg(180, 'lb') })];

  expect(exportRows({ sets }, 'lb')).toMatchObject([{ weight: '180', weight_unit: 'lb' }]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1', '＝1'])(
  'escapes the formula %j',
  (text) => {
    expect(exportRows({ routineName: text, note: text })).toMatchObject([
      { workout: `'${text}`, session_note: `'${text}` },
    ]);
  },
);

test.each(['Legs, "heavy"\nand slow', 'يوم الساقين', 'Push-pull'])('keeps the text %j', (routineName) => {
  expect(exportRows({ routineName })).toMatchObject([{ workout: routineName }]);
});
