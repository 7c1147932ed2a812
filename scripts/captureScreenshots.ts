/** Runs e2e/scenes. Arguments after the output directory go to Playwright, such as a file name or --project. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory)
  throw new Error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENTS]');

const result = spawnSync(
  'npx',
  ['playwright', 'test', '--config', 'e2e/scenes/playwright.config.ts', ...playwrightArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exitCode = result.status ?? 1;
