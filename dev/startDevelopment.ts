import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { MANAGE_COMMAND, MANAGE_PATH, PYTHON_PATH } from './serverCommands';
import testLogins from './testLogins.json';

const API_PORT = 8000;
const METRO_PORT = 8081;

function checkServerPackages(): void {
  if (spawnSync(PYTHON_PATH, ['-c', 'import django']).status === 0) return;
  console.error('The server’s packages are missing. Run: poetry -C server install');
  process.exit(1);
}

/** Exits when the command fails, which has then printed what to do. */
function runManageCommand(name: string): void {
  const { status } = spawnSync(PYTHON_PATH, [MANAGE_PATH, name], { stdio: 'inherit' });
  if (status !== 0) process.exit(1);
}

/** Returns the address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

checkServerPackages();
runManageCommand('prepare_database');
runManageCommand('seed');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${API_PORT}`;
const logins = testLogins.map(({ email, password }) => `${email} / ${password}`);
console.log(`
API              ${apiUrl}
Metro            http://localhost:${METRO_PORT}
Browser preview  http://localhost:${METRO_PORT}/preview.html
Sent mail        ${process.env.EMAIL_URL ? 'the server at EMAIL_URL' : 'server/dev/data/mail/*.eml'}
Test login       ${logins.join(', ')}

Ctrl-C stops the API, the worker and Metro.
`);

const { result } = concurrently(
  [
    {
      command: `${MANAGE_COMMAND} runserver 0.0.0.0:${API_PORT}`,
      // A line for each request would scroll the addresses and the QR code out of view.
      env: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING' },
    },
    { command: `${MANAGE_COMMAND} run_worker` },
    {
      command: `expo start --port ${METRO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_FOLDER: 'dev/public' },
    },
  ],
  // Metro prints its QR code only when it has the terminal itself.
  { raw: true, killOthersOn: ['success', 'failure'] },
);
result.catch(() => {
  process.exitCode = 1;
});
