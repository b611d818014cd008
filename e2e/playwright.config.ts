import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PREVIEW_PORT = 8181;

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  try {
    return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  }
}

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots' },
    { name: 'benchmarks', testDir: '../benchmarks', testMatch: '*.bench.ts' },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 45_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `python3 -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory ../dist-preview`,
    port: PREVIEW_PORT,
    stderr: 'ignore',
  },
});
