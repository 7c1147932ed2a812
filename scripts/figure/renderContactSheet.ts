/**
 * Usage: npm run figure:sheet -- OUTPUT_PATH [EXERCISE_ID...] [--mistakes] [--phases 4] [--size 220] [--yaw DEGREES]
 *
 * Draws one row for each exercise: evenly spaced phases of one rep from its default angle, then from a
 * second angle. --mistakes adds a row for each form rule. Without ids, it draws every exercise.
 */
import { parseArgs } from 'node:util';

import { createPresetViewpoints } from '../../src/components/demonstration/viewpoint';
import { Demonstration } from '../../src/domain/demonstration/Demonstration';
import type { CameraAngle } from '../../src/domain/demonstration/types';
import {
  EXERCISE_IDS,
  getExercise,
  isExerciseId,
  type ExerciseId,
} from '../../src/domain/exercises/catalogue';
import type { FaultId } from '../../src/domain/exercises/faults';
import { writeSheet, type SheetCell } from './render/writeSheet';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    mistakes: { type: 'boolean', default: false },
    phases: { type: 'string', default: '4' },
    size: { type: 'string', default: '220' },
    yaw: { type: 'string' },
  },
});
const [outputPath, ...requestedIds] = positionals;
if (!outputPath) throw new Error('OUTPUT_PATH is required');
const phaseCount = Number(options.phases);

function parseExerciseId(value: string): ExerciseId {
  if (!isExerciseId(value))
    throw new RangeError(`EXERCISE_ID must be one of ${EXERCISE_IDS.join(', ')}; got ${value}`);
  return value;
}

/** Without --yaw, returns the preset that differs more from the default angle. */
function selectSecondAngle({ camera, isSupine }: Demonstration): CameraAngle {
  const { front, side } = createPresetViewpoints(isSupine);
  if (options.yaw !== undefined) return { ...side, yawDegrees: Number(options.yaw) };
  return Math.abs(Math.abs(camera.yawDegrees) - 90) < 20 ? front : side;
}

function createRow(exerciseId: ExerciseId, faultId?: FaultId): SheetCell[] {
  const demonstration = new Demonstration(exerciseId, faultId);
  const { camera, peakSeconds, durationSeconds, repsPerLoop } = demonstration;
  const progressStep = 1 / (phaseCount * repsPerLoop);
  // One of the phases is the peak.
  const firstProgress = (peakSeconds / durationSeconds) % progressStep;
  const labels = [exerciseId, faultId];
  return [camera, selectSecondAngle(demonstration)].flatMap((viewpoint) =>
    Array.from({ length: phaseCount }, (_, phase): SheetCell => ({
      exerciseId,
      faultId,
      viewpoint,
      progress: firstProgress + phase * progressStep,
      framing: 'movement',
      label: labels[phase],
    })),
  );
}

const exerciseIds = requestedIds.length > 0 ? requestedIds.map(parseExerciseId) : EXERCISE_IDS;
const cells = exerciseIds.flatMap((exerciseId) => {
  const rules = options.mistakes ? getExercise(exerciseId).formRules : [];
  return [...createRow(exerciseId), ...rules.flatMap((rule) => createRow(exerciseId, rule.faultId))];
});
void writeSheet(outputPath, cells, { columnCount: 2 * phaseCount, cellSize: Number(options.size) });
