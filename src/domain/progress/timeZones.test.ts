import { execFileSync } from 'node:child_process';

import { buildSync } from 'esbuild';

const [bundle] = buildSync({
  stdin: {
    contents: ['../dates', './calendar', './streak'].map((path) => `export * from '${path}';`).join(''),
    resolveDir: __dirname,
  },
  bundle: true,
  write: false,
  globalName: 'progress',
}).outputFiles;

/** Jest cannot change its own time zone, so `expression` runs in a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const input = `${bundle.text}
    const { getLocalDate, convertToEpochDay, calculateStreak, createDateRange } = progress;
    console.log(JSON.stringify(${expression}));`;
  return JSON.parse(execFileSync(process.execPath, { input, env: { TZ: timeZone }, encoding: 'utf8' }));
}

test('counts three days across the end of daylight saving time in New York', () => {
  const streak = evaluateInTimeZone(
    'America/New_York',
    `calculateStreak(
      ['2026-10-31T00:30-04:00', '2026-11-01T23:30-05:00', '2026-11-02T23:30-05:00']
        .map((time) => convertToEpochDay(getLocalDate(Date.parse(time)))),
      convertToEpochDay('2026-11-02'))`,
  );

  expect(streak.current).toBe(3);
});

test('dates 00:55 at +05:30 by the local calendar', () => {
  const date = evaluateInTimeZone('Asia/Kolkata', `getLocalDate(Date.parse('2026-12-18T00:55+05:30'))`);

  expect(date).toBe('2026-12-18');
});

test.each(['America/New_York', 'Pacific/Kiritimati'])('lists consecutive dates in %s', (timeZone) => {
  const dates = evaluateInTimeZone(timeZone, `createDateRange('2026-10-31', '2026-11-02')`);

  expect(dates).toEqual(['2026-10-31', '2026-11-01', '2026-11-02']);
});
