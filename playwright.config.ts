import { defineConfig } from '@playwright/test';

import { MANAGE_COMMAND, PYTHON_PATH } from './dev/serverCommands';
import { getLaunchOptions } from './e2e/support/browser';
import {
  API_PORT,
  API_URL,
  DATA_DIRECTORY,
  MAIL_DIRECTORY,
  METRO_PORT,
  METRO_URL,
  SERVER_ENVIRONMENT,
  SMTP_PORT,
} from './e2e/support/environment';

export default defineConfig({
  outputDir: `${DATA_DIRECTORY}/results`,
  globalSetup: './e2e/support/buildBundle.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: METRO_URL,
    viewport: { width: 390, height: 844 },
    permissions: ['microphone'],
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
  webServer: [
    {
      name: 'SMTP',
      command: `"${PYTHON_PATH}" -m aiosmtpd -n -l 127.0.0.1:${SMTP_PORT} -c aiosmtpd.handlers.Mailbox "${MAIL_DIRECTORY}"`,
      port: SMTP_PORT,
    },
    {
      name: 'API',
      command: `${MANAGE_COMMAND} prepare_database && ${MANAGE_COMMAND} runserver --noreload 127.0.0.1:${API_PORT}`,
      url: `${API_URL}/health`,
      env: SERVER_ENVIRONMENT,
    },
    { name: 'Worker', command: `${MANAGE_COMMAND} run_worker`, env: SERVER_ENVIRONMENT },
    {
      name: 'Metro',
      command: `npx expo start --port ${METRO_PORT}`,
      url: `${METRO_URL}/status`,
      env: { EXPO_PUBLIC_FOLDER: 'dev/public' },
      reuseExistingServer: !process.env.CI,
      timeout: 120_000,
    },
  ],
});
