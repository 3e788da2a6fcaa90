import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './support/chromium';

const PREVIEW_PORT = 4173;
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

// PREVIEW_URL selects a preview that is already running, such as that of `npm run dev`.
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  outputDir: '../build/e2e',
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Jakarta',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions,
  },
  projects: [
    { name: 'flows', testDir: 'flows', use: { locale: 'en' } },
    ...['en', 'id'].map(locale => ({
      name: `screenshots-${locale}`,
      testDir: 'screenshots',
      use: { locale, deviceScaleFactor: 2 },
    })),
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT} --strictPort`,
        cwd: '..',
        url: baseURL,
        timeout: 600_000,
      },
});
