/** Exports the dev entry for the browser to dev/dist, which the Playwright tests and screenshots use. */
import { execFileSync } from 'node:child_process';

import { copyPreviewAssets } from './copyPreviewAssets';

copyPreviewAssets();
execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
  cwd: 'dev',
  stdio: ['ignore', 'ignore', 'inherit'],
});
