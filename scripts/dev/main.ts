/** Starts Metro, and the API if its prerequisites are met. */
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';

import { copyPreviewAssets } from '../copyPreviewAssets';
import { PYTHON_PATH, SERVER_INSTALL_COMMAND } from '../pythonPath';

function startServer(): ChildProcess | null {
  if (!existsSync(PYTHON_PATH)) {
    console.warn(`The server is not started: server/.venv is missing. Run: ${SERVER_INSTALL_COMMAND}`);
    return null;
  }
  for (const command of [
    ['formcue', 'create-database'],
    ['alembic', 'upgrade', 'head'],
  ]) {
    const result = spawnSync(PYTHON_PATH, ['-m', ...command], { cwd: 'server', encoding: 'utf8' });
    if (result.status !== 0) {
      console.warn(`The server is not started: ${result.stderr.trim().split('\n').at(-1)}`);
      console.warn('Start PostgreSQL, then run: sudo -u postgres createuser --createdb "$USER"');
      return null;
    }
  }
  return spawn(PYTHON_PATH, ['-m', 'uvicorn', '--factory', 'formcue.main:create_app', '--reload'], {
    cwd: 'server',
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

if (existsSync('.env')) process.loadEnvFile();
copyPreviewAssets();
const server = startServer();
const metro = spawn('npx', ['expo', 'start', '--dev-client'], { cwd: 'dev', stdio: 'inherit' });
metro.on('exit', () => server?.kill());
