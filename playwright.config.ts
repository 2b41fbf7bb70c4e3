import { defineConfig } from '@playwright/test';
import { getChromiumPath } from './dev/backend/prerequisites';
import { previewUrl } from './dev/environment';

const PHONE_HEIGHTS: Record<number, number> = { 320: 640, 390: 844, 430: 932 };
const width = Number(process.env.SCREEN_WIDTH ?? 390);

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'tests/bench', timeout: 600_000 },
  ],
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width, height: PHONE_HEIGHTS[width] ?? 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: getChromiumPath(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
});
