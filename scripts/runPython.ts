/** Runs `python -m ARGUMENTS` in server/, with its virtual environment and the values in .env. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { PYTHON_PATH, SERVER_INSTALL_COMMAND } from './pythonPath';

if (existsSync('.env')) process.loadEnvFile();
const result = spawnSync(PYTHON_PATH, ['-m', ...process.argv.slice(2)], { cwd: 'server', stdio: 'inherit' });
if (result.error) console.error(`${result.error.message}. Run: ${SERVER_INSTALL_COMMAND}`);
process.exitCode = result.status ?? 1;
