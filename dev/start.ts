/** `npm run dev`: the emulators, the functions' build and the browser preview. */
import { type ChildProcess, spawn } from 'node:child_process';
import { on } from 'node:events';
import { mkdirSync } from 'node:fs';
import type { Readable } from 'node:stream';
import once from 'lodash/once';
import { DEMO_ACCOUNT } from './demoAccount';
import { EMULATOR_FIREBASE_OPTIONS } from './emulatorConfig';
import { seedDemoAccount } from './seedDemoAccount';

const DATA_DIRECTORY = 'dev/.emulator-data';
const PREVIEW_URL = 'http://localhost:8081';

const runningProcesses = new Set<ChildProcess>();

/** Runs once, because a second SIGINT makes the emulators exit without exporting their data. */
const stopProcesses = once(() => {
  for (const { pid } of runningProcesses) {
    if (pid !== undefined) {
      process.kill(-pid, 'SIGINT');
    }
  }
});

/** Starts `command` in its own process group, which the terminal's Ctrl-C does not reach. */
function startProcess(command: string): Readable {
  const child = spawn(command, {
    shell: true,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.pipe(process.stdout);
  runningProcesses.add(child);
  child.on('exit', exitCode => {
    runningProcesses.delete(child);
    process.exitCode ||= exitCode ?? 0;
    stopProcesses();
    if (runningProcesses.size === 0) {
      process.exit();
    }
  });
  return child.stdout;
}

async function waitForOutput(output: Readable, expectedText: string): Promise<void> {
  for await (const [chunk] of on(output, 'data')) {
    if (String(chunk).includes(expectedText)) {
      return;
    }
  }
}

async function startDevelopment(): Promise<void> {
  ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit'].forEach(event => process.on(event, stopProcesses));
  mkdirSync(DATA_DIRECTORY, { recursive: true });

  startProcess('npm run --silent build:dev-functions -- --watch=forever');
  const previewOutput = startProcess('npm run --silent preview');
  const emulatorOutput = startProcess(
    `METADATA_SERVER_DETECTION=none exec firebase emulators:start --config firebase.dev.json ` +
      `--project ${EMULATOR_FIREBASE_OPTIONS.projectId} --log-verbosity QUIET ` +
      `--only auth,firestore,functions --import ${DATA_DIRECTORY} --export-on-exit`,
  );

  await Promise.all([
    waitForOutput(previewOutput, PREVIEW_URL),
    waitForOutput(emulatorOutput, 'All emulators ready'),
  ]);
  await seedDemoAccount();
  console.log(`
Navreme is ready at ${PREVIEW_URL} (the first load compiles the app)
Demo login: ${DEMO_ACCOUNT.email} / ${DEMO_ACCOUNT.password}
Ctrl-C stops everything and keeps the data.
`);
}

startDevelopment();
