import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { LiteRtModels } from '../../dev/camera/liteRtEstimator';
import { EXERCISE_IDS, getExercise } from '../../src/domain/exercises/catalogue';
import { SetTracker } from '../../src/domain/tracking/SetTracker';
import type { SetResult } from '../../src/domain/tracking/types';
import { loadNodeModels } from './loadNodeModels';
import { readTrace } from './readTrace';
import { readVideo } from './readVideo';

const USAGE = 'Usage: npm run replay -- [--model lite|full] (EXERCISE_ID INPUT_PATH | --jobs JOBS.json)';

const jobsSchema = z.array(
  z.object({
    exerciseId: z.enum(EXERCISE_IDS),
    inputPath: z.string().refine(existsSync, 'File does not exist'),
  }),
);

type ReplayResult = Omit<SetResult, 'reps' | 'durationMs'>;

function formatResult(result: ReplayResult): string {
  return [
    `Reps:       ${result.repCount} (${result.partialRepCount} partial)`,
    `Hold:       ${result.holdSeconds.toFixed(1)} s`,
    `Form score: ${result.formScore ?? 'none'}`,
    `Top fixes:  ${result.faultIds.join(', ') || 'none'}`,
  ].join('\n');
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { jobs: { type: 'string' }, model: { type: 'string', default: 'full' } },
  });
  const variant = z.enum(['lite', 'full']).parse(values.model);
  const jobs = jobsSchema.parse(
    values.jobs
      ? JSON.parse(readFileSync(values.jobs, 'utf8'))
      : [{ exerciseId: positionals[0], inputPath: positionals[1] }],
  );

  let models: LiteRtModels | undefined;
  const results: ReplayResult[] = [];
  for (const { exerciseId, inputPath } of jobs) {
    const frames = inputPath.endsWith('.json.gz')
      ? readTrace(inputPath)
      : await readVideo(inputPath, (models ??= await loadNodeModels(variant)));
    const tracker = new SetTracker(getExercise(exerciseId));
    for (const frame of frames) tracker.processFrame(frame);
    const { repCount, partialRepCount, holdSeconds, formScore, faultIds } = tracker.getResult();
    results.push({ repCount, partialRepCount, holdSeconds, formScore, faultIds });
  }
  console.log(values.jobs ? JSON.stringify(results) : formatResult(results[0]));
}

main().catch((error: Error) => {
  console.error(`${error instanceof z.ZodError ? z.prettifyError(error) : error.message}\n${USAGE}`);
  process.exitCode = 1;
});
