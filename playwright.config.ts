import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { API_PORT, API_URL, runningApiUrl } from './e2e/support/api-url';

const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8092);
/** A running preview to test in place of a fresh export, such as that of `npm run dev`. */
const runningPreviewUrl = process.env.E2E_PREVIEW_URL;

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}

const apiServer = {
  command: 'npm run build:admin && npm run dev:server -- e2e',
  env: { DEV_HOST: '127.0.0.1', DEV_PORT: String(API_PORT), ADMIN_DIRECTORY: '../apps/admin/dist' },
  url: `${API_URL}/readyz`,
  timeout: 600_000,
};

const previewServer = {
  command: `npm run preview:export && sirv apps/mobile/dev/dist --single --quiet --maxage 3600 --host 127.0.0.1 --port ${PREVIEW_PORT}`,
  port: PREVIEW_PORT,
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'line',
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.screenshots.ts' },
  ],
  webServer: [...(runningApiUrl ? [] : [apiServer]), ...(runningPreviewUrl ? [] : [previewServer])],
});
