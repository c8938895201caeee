import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import pMap from 'p-map';
import { getConfiguredBucket } from '../../functions/src/receipts/getConfiguredBucket';
import { removeUserReceipts } from '../../functions/src/receipts/removeReceipts';
import { createReceiptKey } from '../../src/domain/receipts/receiptKey';
import { buildPhoto } from '../support/receiptFixtures';
import { bucket, putPhoto } from './minioClient';

const photo = buildPhoto();

async function putObject(userId: string) {
  const key = createReceiptKey(userId, randomUUID(), randomUUID());
  await putPhoto((await bucket.signUpload(key, photo.byteCount, Date.now())).url, photo);
  return key;
}

it('removes more objects of a user than one listing page holds', async () => {
  const userId = randomUUID();
  await pMap(times(1001), () => putObject(userId), { concurrency: 16 });

  await removeUserReceipts(bucket, userId);

  expect(await bucket.listKeys(userId)).toEqual([]);
});

it('keeps the objects of a user whose id starts with the removed id', async () => {
  const userId = randomUUID();
  const otherKey = await putObject(`${userId}2`);

  await removeUserReceipts(bucket, userId);

  expect(await bucket.listKeys(userId)).toEqual([otherKey]);
});

it('rejects a removal when the secret is wrong', async () => {
  const wrongBucket = getConfiguredBucket({ ...process.env, S3_SECRET_ACCESS_KEY: 'wrong' });

  await expect(removeUserReceipts(wrongBucket, randomUUID())).rejects.toThrow('status 403');
});
