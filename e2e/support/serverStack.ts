import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

import { startMailSink } from '../../dev/server/mailSink';
import { createServerEnvironment } from '../../dev/server/serverEnvironment';
import {
  migrateDatabase,
  probePort,
  runPythonModule,
  startApi,
  startCelery,
  stopProcess,
  type ServerProcess,
} from '../../dev/server/serverProcesses';

const HOST = '127.0.0.1';
const WAIT_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 50;

export interface ServerStack {
  /** The server's origin, without /api/v1. */
  apiUrl: string;
  apiProcess: ServerProcess;
  environment: Record<string, string>;
  /** Waits for a code sent to email, and returns the latest one that has not been read. */
  readCode: (email: string) => Promise<string>;
  stop: () => Promise<void>;
}

async function waitForValue<Value>(
  description: string,
  getValue: () => Value | undefined | Promise<Value | undefined>,
): Promise<Value> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting for ${description}`);
}

/** Waits until the API is ready and the worker has created the challenges. Prints the worker's problems. */
async function waitUntilReady(apiUrl: string, worker: ServerProcess): Promise<void> {
  let hasChallenges = false;
  createInterface(worker.stdout).on('line', (line) => {
    if (!line.includes('"level": "info"') && line.startsWith('{')) console.warn(line);
    else if (line.includes('create_upcoming_challenges')) hasChallenges = true;
  });
  await waitForValue('the job worker', () => hasChallenges);
  await waitForValue(
    'the API',
    async () => (await fetch(`${apiUrl}/api/v1/health/ready`).catch(() => null))?.ok,
  );
}

async function createIsolatedEnvironment(
  apiUrl: string,
  corsOrigins: string[],
  smtpPort: number,
): Promise<Record<string, string>> {
  if (existsSync('.env')) process.loadEnvFile();
  const name = `formcue_stack_${randomBytes(6).toString('hex')}`;
  const backupDirectory = await mkdtemp(path.join(tmpdir(), name));
  const secretKey = randomBytes(32).toString('hex');
  const environment = createServerEnvironment({ apiUrl, corsOrigins, secretKey, backupDirectory, smtpPort });
  const databaseUrl = new URL(environment.DATABASE_URL);
  databaseUrl.pathname = name;
  return {
    ...environment,
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: name,
    ERASURE_INTERVAL_SECONDS: '2',
  };
}

/** Starts the API, the jobs and a mail sink on free loopback ports, with their own database and Redis keys. */
export async function startServerStack({
  corsOrigins = [],
}: { corsOrigins?: string[] } = {}): Promise<ServerStack> {
  const unreadCodes = new Map<string, string>();
  const mailSink = await startMailSink((email, code) => unreadCodes.set(email, code));
  const port = await probePort(HOST, 0);
  const apiUrl = `http://${HOST}:${port}`;
  const environment = await createIsolatedEnvironment(apiUrl, corsOrigins, mailSink.port);
  const processes: ServerProcess[] = [];

  async function readCode(email: string): Promise<string> {
    const address = email.trim().toLowerCase();
    const code = await waitForValue(`a code sent to ${address}`, () => unreadCodes.get(address));
    unreadCodes.delete(address);
    return code;
  }

  async function stopStack(): Promise<void> {
    await Promise.all([mailSink.close(), ...processes.map(stopProcess)]);
    await rm(environment.BACKUP_DIRECTORY, { recursive: true, force: true });
    await runPythonModule(['drop_stack_data'], environment);
  }

  try {
    await migrateDatabase(environment);
    const apiProcess = startApi([`--host=${HOST}`, `--port=${port}`], environment);
    apiProcess.stdout.pipe(process.stderr);
    const worker = startCelery('worker', { ...environment, LOG_LEVEL: 'INFO' });
    processes.push(apiProcess, worker, startCelery('beat', environment));
    await waitUntilReady(apiUrl, worker);
    return { apiUrl, apiProcess, environment, readCode, stop: stopStack };
  } catch (error) {
    await stopStack().catch(console.warn);
    throw error;
  }
}
