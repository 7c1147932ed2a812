/** Starts the server if its prerequisites are met, then Metro. Both stop when Metro exits or on a signal. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { stopProcess } from '../../dev/server/serverProcesses';
import { copyPreviewAssets } from '../copyPreviewAssets';
import { API_URL, startServer } from './startServer';

const METRO_PORT = 8081;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function startMetro(): ChildProcess {
  const expoArguments = ['start', '--dev-client', `--port=${METRO_PORT}`];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: 'dev',
    env: { EXPO_PUBLIC_API_URL: API_URL, ...process.env },
    stdio: 'inherit',
  });
}

async function main(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  copyPreviewAssets();
  const serverProcesses = await startServer(METRO_PORT).catch((error: Error) => {
    console.warn(`\nThe app starts without its server.\n${error.message}\n`);
    return [];
  });

  const metro = startMetro();
  const stopSignal = new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
  await Promise.race([once(metro, 'exit'), stopSignal]);
  await Promise.all([metro, ...serverProcesses].map(stopProcess));
  process.exit(metro.exitCode ?? 0);
}

void main();
