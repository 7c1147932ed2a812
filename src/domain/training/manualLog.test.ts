import { createSession, createSetRecord } from '../../../test/createSession';
import { createManualSession, editSession } from './manualLog';

const CONTEXT = { nowMs: new Date(2027, 0, 8, 18).getTime(), deviceId: 'device-a', bodyWeightKg: 80 };

function createRow(setId, amount, weightText = '') {
  return { setId, amount, weight: { text: weightText, source: null } };
}

function createValues(overrides = {}) {
  return {
    sessionId: 'log',
    localDate: '2027-01-08',
    unit: 'kg',
    durationMinutes: '',
    exercises: [{ exerciseId: 'squat', rows: ['a', 'b', 'c'].map((setId) => createRow(setId, '8', '50')) }],
    ...overrides,
  };
}

describe('createManualSession', () => {
  test('lasts 2 minutes per set by default', () => {
    expect(createManualSession(createValues(), CONTEXT).durationSeconds).toBe(360);
  });

  test('estimates calories from the typed duration', () => {
    expect(createManualSession(createValues({ durationMinutes: '30' }), CONTEXT).calories).toBeCloseTo(
      5 * 80 * 0.5,
    );
  });

  test('estimates calories for 70 kg without a body weight', () => {
    const session = createManualSession(createValues({ durationMinutes: '60' }), {
      ...CONTEXT,
      bodyWeightKg: null,
    });

    expect(session.calories).toBeCloseTo(5 * 70);
  });

  test('stores the amount of a hold as seconds', () => {
    const values = createValues({ exercises: [{ exerciseId: 'plank', rows: [createRow('a', '45')] }] });

    expect(createManualSession(values, CONTEXT).sets).toMatchObject([
      { reps: 0, seconds: 45, weightKg: null },
    ]);
  });

  test('ends a past log at the current time of day on its date', () => {
    const session = createManualSession(createValues({ localDate: '2026-07-01' }), CONTEXT);

    expect(new Date(session.endedAt)).toEqual(new Date(2026, 6, 1, 18));
  });

  test('does not start on the day before when logged just after midnight', () => {
    const session = createManualSession(createValues(), {
      ...CONTEXT,
      nowMs: new Date(2027, 0, 8, 0, 1).getTime(),
    });

    expect(new Date(session.startedAt)).toEqual(new Date(2027, 0, 8));
  });
});

describe('editSession', () => {
  const circuit = createSession({
    source: 'camera',
    durationSeconds: 754,
    sets: [
      createSetRecord({ id: 'a', formScore: 91, cues: ['knee-valgus'] }),
      createSetRecord({ id: 'b', exerciseId: 'push-up', formScore: 70 }),
      createSetRecord({ id: 'c', formScore: 85 }),
    ],
  });

  function editCircuit({ squatRows = [createRow('a', '10'), createRow('c', '10')], ...overrides } = {}) {
    const exercises = [
      { exerciseId: 'squat', rows: squatRows },
      { exerciseId: 'push-up', rows: [createRow('b', '10')] },
    ];
    return editSession(circuit, createValues({ durationMinutes: '13', exercises, ...overrides }));
  }

  test('changes nothing when the form is unchanged', () => {
    expect(editCircuit()).toEqual({ ...circuit, calories: expect.closeTo(circuit.calories) });
  });

  test('keeps the form score and cues of an edited set', () => {
    const session = editCircuit({ squatRows: [createRow('a', '12', '20')] });

    expect(session.sets[0]).toMatchObject({ reps: 12, weightKg: 20, formScore: 91, cues: ['knee-valgus'] });
  });

  test('drops removed sets and appends new ones', () => {
    const session = editCircuit({ squatRows: [createRow('c', '10'), createRow('d', '10')] });

    expect(session.sets.map((set) => set.id)).toEqual(['b', 'c', 'd']);
  });

  test('scales calories with the duration, at the original body weight', () => {
    expect(editCircuit({ durationMinutes: '20' }).calories).toBeCloseTo((circuit.calories * 1200) / 754);
  });

  test('moves the start with the date', () => {
    expect(editCircuit({ localDate: '2027-01-05' }).startedAt).toBe('2027-01-05T10:00:00.000Z');
  });
});
