import { calculateSum } from '../../math';
import { estimateDurationMinutes, getTarget } from '../plannedSets';
import { PROGRAMS } from './catalogue';
import { GOALS, PROGRAM_LEVELS } from './types';

function listWeekSets(program, weekIndex) {
  return program.days.filter((day) => day.weekIndex === weekIndex).flatMap((day) => day.items);
}

function listWeeks(program) {
  return program.weekPhases.map((phase, weekIndex) => ({
    phase,
    volume: calculateSum(listWeekSets(program, weekIndex).map(getTarget)),
  }));
}

function countSets(items, exerciseIds) {
  return items.filter((item) => exerciseIds.includes(item.exerciseId)).length;
}

test('the catalogue covers every level', () => {
  expect(new Set(PROGRAMS.map((program) => program.level))).toEqual(new Set(PROGRAM_LEVELS));
});

test('every goal is the main goal of a program', () => {
  expect(new Set(PROGRAMS.map((program) => program.goals[0]))).toEqual(new Set(GOALS));
});

describe.each(PROGRAMS)('$id', (program) => {
  test('lasts 3 to 8 weeks', () => {
    expect(program.weekPhases.length).toBeGreaterThanOrEqual(3);
    expect(program.weekPhases.length).toBeLessThanOrEqual(8);
  });

  test('adds volume in every week that is not for recovery', () => {
    const volumes = listWeeks(program)
      .filter((week) => week.phase !== 'recovery')
      .map((week) => week.volume);

    expect(volumes).toEqual([...new Set(volumes)].sort((a, b) => a - b));
  });

  test('has a week of at least 20% less volume exactly when it lasts over 4 weeks', () => {
    const weeks = listWeeks(program);

    const hasLighterWeek = weeks.slice(1).some((week, index) => week.volume <= 0.8 * weeks[index].volume);

    expect(hasLighterWeek).toBe(weeks.length > 4);
  });

  test('keeps every workout between 5 and 50 minutes', () => {
    const durations = program.days.map((day) => estimateDurationMinutes(day.items));

    expect(durations.filter((minutes) => minutes < 5 || minutes > 50)).toEqual([]);
  });

  test('gives both sides the same number of one-sided sets', () => {
    const unevenDays = program.days.filter(
      (day) => countSets(day.items, ['side-plank', 'split-squat']) % 2 === 1,
    );

    expect(unevenDays).toEqual([]);
  });
});

test.each(PROGRAMS.filter((program) => program.equipment.includes('dumbbells')))(
  '$id has at least as many pulling sets as chest sets',
  (program) => {
    const weekSets = listWeekSets(program, 1);

    expect(countSets(weekSets, ['dumbbell-row', 'pull-up'])).toBeGreaterThanOrEqual(
      countSets(weekSets, ['chest-press', 'push-up']),
    );
  },
);
