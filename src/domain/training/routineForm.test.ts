import fc from 'fast-check';

import { groupConsecutiveSets } from './plannedSets';
import { createCopyName, parseRoutineRow, validateRoutineName, validateRoutineRows } from './routineForm';

const ROW = { id: 'a', exerciseId: 'plank', setCount: '2', target: '٤٥', restSec: ' 0 ' };

test('expands a row into one planned set per set', () => {
  const expectedSet = { exerciseId: 'plank', targetSeconds: 45, restSec: 0 };

  expect(parseRoutineRow(ROW)).toEqual([expectedSet, expectedSet]);
});

test.each([
  ['noExercises', []],
  ['invalidNumber', [{ ...ROW, target: '7201' }]],
  ['tooManySets', [{ ...ROW, setCount: '199' }, ROW]],
  [undefined, [{ ...ROW, setCount: '198' }, ROW]],
])('validateRoutineRows returns %s', (expectedError, rows) => {
  expect(validateRoutineRows(rows)).toBe(expectedError);
});

test.each([
  ['   ', 'nameEmpty'],
  ['x'.repeat(41), 'nameTooLong'],
  [` ${'💪'.repeat(40)} `, undefined],
])('validateRoutineName(%j) returns %s', (name, expectedError) => {
  expect(validateRoutineName(name)).toBe(expectedError);
});

test('shortens the name of a copy to 40 characters', () => {
  expect(createCopyName('x'.repeat(40), (name) => `${name} (copy)`)).toBe(`${'x'.repeat(33)} (copy)`);
});

test('grouping a routine into rows preserves its sets and their order', () => {
  const plannedSet = fc.record({
    exerciseId: fc.constantFrom('squat', 'lunge'),
    targetReps: fc.constantFrom(8, 10),
    restSec: fc.constantFrom(30, 60),
  });

  fc.assert(
    fc.property(fc.array(plannedSet), (items) => {
      const groups = groupConsecutiveSets(items);

      expect(groups.flatMap((group) => Array(group.setCount).fill(group.plannedSet))).toEqual(items);
    }),
  );
});
