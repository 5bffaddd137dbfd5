import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/desk/chromium';
import { PHONE } from './test/desk/desk';

// Finds or installs the browser once, before the workers start.
process.env.CHROMIUM_PATH = chromiumOptions().executablePath;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(3, availableParallelism()),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 60_000 },
  use: { viewport: PHONE },
});
