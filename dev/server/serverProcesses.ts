/** Starts and stops the server's Python processes. Modules in dev/server can be run by name. */
import { execFile, spawn, type ChildProcess, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { PYTHON_PATH } from '../../scripts/pythonPath';

type Environment = Record<string, string | undefined>;
export type ServerProcess = ChildProcessByStdio<null, Readable, null>;

const SHUTDOWN_TIMEOUT_MS = 10_000;

function getProcessOptions(environment: Environment): { cwd: string; env: NodeJS.ProcessEnv } {
  return { cwd: 'server', env: { ...process.env, ...environment, PYTHONPATH: path.resolve('dev/server') } };
}

/** Runs `python -m` to completion and returns its standard output. Rejects with its standard error. */
export async function runPythonModule(moduleArguments: string[], environment: Environment): Promise<string> {
  const options = getProcessOptions(environment);
  const { stdout } = await promisify(execFile)(PYTHON_PATH, ['-m', ...moduleArguments], options);
  return stdout;
}

function startPythonModule(moduleArguments: string[], environment: Environment): ServerProcess {
  const child = spawn(PYTHON_PATH, ['-m', ...moduleArguments], {
    ...getProcessOptions(environment),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));
  return child;
}

export async function migrateDatabase(environment: Environment): Promise<void> {
  await runPythonModule(['formcue', 'create-database'], environment);
  await runPythonModule(['alembic', 'upgrade', 'head'], environment);
}

export function startApi(uvicornArguments: string[], environment: Environment): ServerProcess {
  const application = ['--factory', 'formcue.main:create_app'];
  const options = ['--log-level=warning', '--timeout-graceful-shutdown=2', '--timeout-keep-alive=75'];
  return startPythonModule(['uvicorn', ...application, ...options, ...uvicornArguments], environment);
}

export function startCelery(command: 'worker' | 'beat', environment: Environment): ServerProcess {
  return startPythonModule(['celery', '--quiet', '--app=formcue.jobs.worker', command], environment);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!child.kill()) return;
  const timer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  await once(child, 'exit');
  clearTimeout(timer);
}

/** Binds and releases a port, and returns its number. Port 0 picks a free one. Rejects if it is in use. */
export async function probePort(host: string, port: number): Promise<number> {
  const listener = createServer().listen(port, host);
  await once(listener, 'listening');
  const boundPort = (listener.address() as AddressInfo).port;
  await once(listener.close(), 'close');
  return boundPort;
}
