import {defineConfig} from '@playwright/test';
import which from 'which';

// The defaults differ from those of `npm run dev`, so both can run at once.
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8190';
const SERVER_PORT = process.env.PORT ?? '3190';

export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const PREVIEW_SERVER = {
  command: 'npm run preview',
  cwd: '..',
  env: {PREVIEW_PORT, PORT: SERVER_PORT},
  url: `${PREVIEW_URL}/dev/main.bundle?platform=web&dev=true`,
  timeout: 300_000,
};

const API_SERVER = {
  command: 'npm run build && npm start',
  cwd: '../server',
  env: {
    PORT: SERVER_PORT,
    DATABASE_PATH: ':memory:',
    CORS_ORIGIN: PREVIEW_URL,
    PROFILE_RATE_LIMIT_PER_HOUR: '1000',
  },
  url: `${SERVER_URL}/health`,
  timeout: 120_000,
};

export default defineConfig({
  testMatch: '*.test.ts',
  outputDir: '../test-results',
  forbidOnly: true,
  fullyParallel: true,
  workers: 3,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  webServer: [PREVIEW_SERVER, API_SERVER],
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
});
