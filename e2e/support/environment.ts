import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from '@/dev/serverCommands';

/** Runs with different values of `E2E_PORT` share nothing but Metro. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const SMTP_PORT = API_PORT + 1;
export const METRO_PORT = Number(process.env.E2E_METRO_PORT ?? 8081);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const METRO_URL = `http://localhost:${METRO_PORT}`;

export const DATA_DIRECTORY = path.join(SERVER_DIRECTORY, `dev/data/e2e-${API_PORT}`);
export const MAIL_DIRECTORY = path.join(DATA_DIRECTORY, 'mail');
mkdirSync(DATA_DIRECTORY, { recursive: true });

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432');
databaseUrl.pathname = `/scopewright_e2e_${API_PORT}`;

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  MEDIA_ROOT: path.join(DATA_DIRECTORY, 'media'),
  EMAIL_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
  STRIPE_API_URL: `${API_URL}/dev/stripe`,
  SPEECH_PROCESS_COUNT: '1',
  LOG_LEVEL: 'ERROR',
};

export function getAudioPath(fileName: string): string {
  return path.resolve(__dirname, '../../test-vectors/audio', fileName);
}
