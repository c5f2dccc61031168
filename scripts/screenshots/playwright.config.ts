// Usage: npm run screenshots -- [--grep STATE_NAME] [--project 'phone-*' '*-dark' readme]
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** `query` holds URL parameters of the preview. */
const DISPLAYS = {
  small: { width: 360, height: 640, query: 'insets=tablet' },
  phone: { width: 393, height: 852, query: 'insets=portrait' },
  landscape: { width: 852, height: 393, query: 'insets=landscape' },
  tablet: { width: 1024, height: 768, query: 'insets=tablet' },
};

const stateProjects = Object.entries(DISPLAYS).flatMap(([name, { query, ...viewport }]) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `${name}-${colorScheme}`,
    testMatch: 'captureStates.ts',
    metadata: { displayQuery: query },
    use: { viewport, colorScheme },
  })),
);

export default defineConfig({
  ...baseConfig,
  testDir: __dirname,
  outputDir: path.join(ROOT_DIRECTORY, 'build/screenshot-failures'),
  fullyParallel: true,
  workers: 2,
  // Some states last less than a second, which a busy computer can miss.
  retries: 1,
  use: { ...baseConfig.use, deviceScaleFactor: 2, actionTimeout: 15_000 },
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: ROOT_DIRECTORY },
  projects: [
    ...stateProjects,
    {
      name: 'readme',
      testMatch: 'composeReadmeImage.ts',
      metadata: { displayQuery: DISPLAYS.phone.query },
    },
  ],
});
