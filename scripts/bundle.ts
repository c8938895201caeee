/** Builds the Android and iOS release bundles into build/ and compiles them to Hermes bytecode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevelopmentModules } from './bundle/findDevelopmentModules';

interface BundleSummary {
  platform: string;
  moduleCount: number;
  javaScriptMB: number;
  bytecodeMB: number;
}

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const HERMESC_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Runs the command that the Gradle and Xcode release builds run. */
function writeBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': path.dirname(bundlePath),
  };
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export:embed', ...Object.entries(options).flat()],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no executable for platform ${process.platform}`);
  }
  const executablePath = require.resolve(`hermes-compiler/hermesc/${hermescPath}`);
  execFileSync(executablePath, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

function getSizeInMegabytes(filePath: string): number {
  return Number((statSync(filePath).size / 1_000_000).toFixed(2));
}

function buildPlatform(platform: string): BundleSummary {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = path.join(outputDirectory, 'index.js.map');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  writeBundle(platform, bundlePath, sourceMapPath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = findDevelopmentModules(sources, PROJECT_ROOT);
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
  }
  compileBytecode(bundlePath, bytecodePath);

  return {
    platform,
    moduleCount: sources.length,
    javaScriptMB: getSizeInMegabytes(bundlePath),
    bytecodeMB: getSizeInMegabytes(bytecodePath),
  };
}

console.table(PLATFORMS.map(buildPlatform));
