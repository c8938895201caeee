import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import waitOn from 'wait-on';

const MINIO_ADDRESS = '127.0.0.1:9400';
const READY_TIMEOUT_MS = 30_000;
/** The emulator starts a process for each function on its first call, within a test's timeout. */
const TEST_COMMAND = 'jest --selectProjects storage --runInBand --testTimeout 90000';

const credentials = { accessKeyId: 'navreme-test', secretAccessKey: randomUUID() };
const s3Settings = {
  S3_BUCKET_URL: `http://${MINIO_ADDRESS}/receipts`,
  S3_REGION: 'us-east-1',
  S3_ACCESS_KEY_ID: credentials.accessKeyId,
  S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
};
const minioSettings = {
  MINIO_ROOT_USER: credentials.accessKeyId,
  MINIO_ROOT_PASSWORD: credentials.secretAccessKey,
  MINIO_BROWSER: 'off',
  MINIO_CALLHOME_ENABLE: 'off',
  MINIO_UPDATE: 'off',
};

async function runCommand(command: string, ...args: string[]): Promise<void> {
  const env = { ...process.env, ...s3Settings };
  const [exitCode] = await once(spawn(command, args, { env, stdio: 'inherit' }), 'exit');
  if (exitCode !== 0) {
    throw new Error(`${command} ${args.join(' ')} exited with code ${exitCode}`);
  }
}

async function createBucket(): Promise<void> {
  const client = new AwsClient({ ...credentials, service: 's3', region: s3Settings.S3_REGION });
  const response = await client.fetch(s3Settings.S3_BUCKET_URL, { method: 'PUT' });
  if (!response.ok) {
    throw new Error(`PUT ${s3Settings.S3_BUCKET_URL} returned status ${response.status}`);
  }
}

/** Runs the `storage` Jest project against an empty MinIO and the emulators, then stops both. */
async function testStorage(): Promise<void> {
  if (spawnSync('minio', ['--version']).error) {
    throw new Error('minio must be on PATH; docs/receipts.md says how to install it');
  }
  const dataDirectory = await mkdtemp(join(tmpdir(), 'navreme-minio-'));
  const minio = spawn('minio', ['server', '--quiet', '--address', MINIO_ADDRESS, dataDirectory], {
    env: { ...process.env, ...minioSettings },
    stdio: 'inherit',
  });
  const minioExit = once(minio, 'exit');
  try {
    const readinessUrl = `http-get://${MINIO_ADDRESS}/minio/health/ready`;
    await waitOn({ resources: [readinessUrl], timeout: READY_TIMEOUT_MS });
    await createBucket();
    await runCommand('npm', 'run', 'with-emulators', '--', TEST_COMMAND);
  } finally {
    minio.kill();
    await minioExit;
    await rm(dataDirectory, { recursive: true });
  }
}

testStorage().catch(error => {
  console.error(String(error));
  process.exitCode = 1;
});
