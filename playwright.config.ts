import { execSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getIanaTimeZone } from './src/domain/dates/ianaTimeZone';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);

/** The tests run on the real clock, so their zone must not reach midnight during the run. */
function selectTimeZone(): string {
  const isLastHour = getIanaTimeZone('Europe/Belgrade').getTime(Date.now()) >= '23:00';
  return isLastHour ? 'Europe/London' : 'Europe/Belgrade';
}

// Workers load this file again and inherit the choice. They compute dates in the browser's zone.
process.env.BROWSER_TIME_ZONE ??= selectTimeZone();
process.env.TZ = process.env.BROWSER_TIME_ZONE;

/** Every pair of theme, language and width occurs in one variant. */
const SCREENSHOT_VARIANTS = [
  { colorScheme: 'light', locale: 'en', viewport: { width: 390, height: 800 } },
  { colorScheme: 'dark', locale: 'sr', viewport: { width: 390, height: 800 } },
  { colorScheme: 'light', locale: 'sr', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', locale: 'en', viewport: { width: 320, height: 640 } },
] as const;

/** Prefers the headless shell, which opens a page faster than the full browser. */
function findChromium(): string {
  const command = 'command -v chromium-headless-shell || command -v chromium';
  return execSync(command, { encoding: 'utf8' }).trim();
}

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    timezoneId: process.env.TZ,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-background-networking', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'tests/acceptance', use: SCREENSHOT_VARIANTS[0] },
    ...SCREENSHOT_VARIANTS.map(variant => ({
      name: `${variant.colorScheme}-${variant.locale}-${variant.viewport.width}`,
      testDir: 'scripts/screenshots',
      use: { ...variant, deviceScaleFactor: 2, reducedMotion: 'reduce' as const },
    })),
  ],
  webServer: {
    command: `npm run build:preview && npx sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    timeout: 300_000,
  },
});
