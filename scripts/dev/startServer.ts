import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { API_PORT } from '../../dev/account/getDevServerUrl';
import { startMailSink } from '../../dev/server/mailSink';
import { createServerEnvironment } from '../../dev/server/serverEnvironment';
import {
  migrateDatabase,
  probePort,
  runPythonModule,
  startApi,
  startCelery,
  type ServerProcess,
} from '../../dev/server/serverProcesses';
import { PYTHON_PATH, SERVER_INSTALL_COMMAND } from '../pythonPath';

// All interfaces, so that a phone reaches the API at Metro's host.
const API_HOST = '0.0.0.0';
const DATA_DIRECTORY = 'dev/.data';

export const API_URL = `http://localhost:${API_PORT}`;

/** Returns a random key that is kept between runs, so that a restart signs nobody out. */
function loadSecretKey(): string {
  const keyPath = path.join(DATA_DIRECTORY, 'secret-key');
  if (!existsSync(keyPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8');
}

async function checkPrerequisites(environment: NodeJS.ProcessEnv): Promise<void> {
  const installError = new Error(`server/.venv is missing or incomplete. Run:\n  ${SERVER_INSTALL_COMMAND}`);
  if (!existsSync(PYTHON_PATH)) throw installError;
  const problems = await runPythonModule(['check_services'], environment).catch((error: Error) => {
    throw error.message.includes('ModuleNotFoundError') ? installError : error;
  });
  if (problems) throw new Error(problems);
  await probePort(API_HOST, API_PORT).catch(() => {
    throw new Error(`Port ${API_PORT} is in use. Stop the process that this lists:\n  lsof -i :${API_PORT}`);
  });
}

/** Starts the mail sink, the API and the jobs. Rejects with the fix if a prerequisite is missing. */
export async function startServer(previewPort: number): Promise<ServerProcess[]> {
  const mailSink = await startMailSink((email, code) => console.log(`Sign-in code for ${email}: ${code}`));
  const defaults = createServerEnvironment({
    apiUrl: API_URL,
    corsOrigins: [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`],
    secretKey: loadSecretKey(),
    backupDirectory: path.join(DATA_DIRECTORY, 'backups'),
    smtpPort: mailSink.port,
  });
  const environment = { ...defaults, ...process.env };
  await checkPrerequisites(environment);
  await migrateDatabase(environment);
  await runPythonModule(['seed_samples'], environment);

  const uvicornArguments = [`--host=${API_HOST}`, `--port=${API_PORT}`, '--reload', '--reload-dir=formcue'];
  const processes = [
    startApi(uvicornArguments, environment),
    startCelery('worker', environment),
    startCelery('beat', environment),
  ];
  for (const serverProcess of processes) serverProcess.stdout.pipe(process.stdout);
  console.log(`API: ${API_URL} (sign in to the app as sam@example.com; codes are printed here)`);
  console.log(`Moderation console: ${API_URL}/console (sign in as moderator@example.com)`);
  return processes;
}
