export const SET_STATUS = {
  title: 'Squat',
  subtitle: 'Set 2 of 3',
  count: '3',
  countLabel: 'of 12 reps',
  summary: 'Set 2 of 3 · 3 reps',
  progress: 0.25,
};

export const REST_STATUS = {
  ...SET_STATUS,
  rest: { title: 'Rest', subtitle: 'Up next: Squat', startsAtMs: 1000, endsAtMs: 61_000 },
};

export const WATCH_STATE = { sentAtMs: 1000, expiresAtMs: 9000, tapExpiresAtMs: 0, status: SET_STATUS };
