import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'test/browser/e2e' },
    { name: 'benchmark', testDir: 'scripts/benchmarks/browser' },
    { name: 'screenshots', testDir: 'test/browser/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    // sirv takes a free port, and Playwright exports the named group as PREVIEW_PORT.
    command: 'sirv dev/dist --single --dev --host 127.0.0.1',
    wait: { stdout: /Local:.*:(?<preview_port>\d{4,5})/ },
  },
  use: {
    baseURL: `http://127.0.0.1:${process.env.PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    // Each Skia canvas takes a WebGL context, and Chromium's default limit is 16.
    launchOptions: { executablePath, args: ['--max-active-webgl-contexts=64'] },
  },
});
