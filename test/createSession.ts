let nextId = 0;

export function createSetRecord(overrides = {}) {
  return {
    id: `set-${nextId++}`,
    exerciseId: 'squat',
    reps: 10,
    seconds: 0,
    weightKg: null,
    formScore: null,
    cues: [],
    ...overrides,
  };
}

export function createSession({ localDate = '2027-01-08', ...overrides } = {}) {
  return {
    id: `session-${nextId++}`,
    startedAt: `${localDate}T10:00:00.000Z`,
    endedAt: `${localDate}T10:20:00.000Z`,
    updatedAt: `${localDate}T10:20:00.000Z`,
    localDate,
    deviceId: 'device-a',
    source: 'manual',
    durationSeconds: 1200,
    calories: 100,
    sets: [createSetRecord()],
    ...overrides,
  };
}
