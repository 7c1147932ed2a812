import { getExercise } from '../../exercises/catalogue';
import { EQUIPMENT_IDS } from '../../exercises/types';
import type { PlannedSet } from '../plan';
import { createPlannedSet } from '../plannedSets';
import type { Block, ExpandedProgram, ProgramDefinition, Progression, WeekPhase } from './types';

const WARM_UP_REST_SEC = 30;

export function createBlock(options: Omit<Block, 'progressions'>, ...progressions: Progression[]): Block {
  return { ...options, progressions };
}

function expandBlock(block: Block, weekPhases: readonly WeekPhase[], weekIndex: number): PlannedSet[] {
  const phase = weekPhases[weekIndex];
  const loadedWeekCount = weekPhases.slice(0, weekIndex).filter((earlier) => earlier !== 'recovery').length;
  const increaseCount = phase === 'recovery' ? 0 : loadedWeekCount;
  const roundCount = phase === 'intro' || phase === 'recovery' ? block.roundCount - 1 : block.roundCount;
  const round = block.progressions.map(([exerciseId, firstTarget, weeklyIncrease]) =>
    createPlannedSet(exerciseId, Math.floor(firstTarget + weeklyIncrease * increaseCount), block.restSec),
  );
  return Array.from({ length: roundCount }, () => round).flat();
}

/** Expands one week of workouts into every day of the program, each opening with a warm-up. */
export function defineProgram<const Id extends string>({
  workouts,
  ...definition
}: ProgramDefinition<Id>): ExpandedProgram<Id> {
  const { weekPhases, level } = definition;
  const warmUp = createPlannedSet('jumping-jack', 10 + 5 * level, WARM_UP_REST_SEC);
  const days = weekPhases.flatMap((_, weekIndex) =>
    workouts.map(({ nameId, blocks }, workoutIndex) => ({
      index: weekIndex * workouts.length + workoutIndex,
      weekIndex,
      nameId,
      coverExerciseId: blocks[0].progressions[0][0],
      items: [warmUp, ...blocks.flatMap((block) => expandBlock(block, weekPhases, weekIndex))],
    })),
  );
  const usedEquipment = workouts
    .flatMap((workout) => workout.blocks)
    .flatMap((block) => block.progressions)
    .map(([exerciseId]) => getExercise(exerciseId).equipment);
  const equipment = EQUIPMENT_IDS.filter((id) => id !== 'none' && usedEquipment.includes(id));
  return { ...definition, daysPerWeek: workouts.length, equipment, days };
}
