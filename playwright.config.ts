import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';

const STATIC_PORT = 8097;

// PREVIEW_URL names a running preview. Without it, the tests export the preview and serve it.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e-results',
  // The tests play and record in real time, so they must not compete for the processor.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${STATIC_PORT}`,
    viewport: { width: 393, height: 852 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run preview:export && tsx e2e/support/serveExport.ts ${STATIC_PORT}`,
        port: STATIC_PORT,
        timeout: 600_000,
      },
});
