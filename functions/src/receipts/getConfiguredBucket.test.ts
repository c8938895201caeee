import { NOW } from '../../../tests/support/builders';
import { getConfiguredBucket } from './getConfiguredBucket';

const SETTINGS = {
  S3_BUCKET_URL: 'https://s3.example.com/receipts',
  S3_REGION: 'eu-central-1',
  S3_ACCESS_KEY_ID: 'key-id',
  S3_SECRET_ACCESS_KEY: 'secret',
};

it('returns null when S3_BUCKET_URL is unset', () => {
  expect(getConfiguredBucket({ ...SETTINGS, S3_BUCKET_URL: undefined })).toBeNull();
});

it.each(['S3_REGION', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'])(
  'names %s when it is missing',
  name => {
    expect(() => getConfiguredBucket({ ...SETTINGS, [name]: undefined })).toThrow(name);
  },
);

it.each([
  ['https://s3.example.com/receipts', 'https://s3.example.com/receipts/user/item/photo.jpg'],
  ['https://receipts.s3.example.com/', 'https://receipts.s3.example.com/user/item/photo.jpg'],
])('signs a link under %s', async (bucketUrl, expectedUrl) => {
  const bucket = getConfiguredBucket({ ...SETTINGS, S3_BUCKET_URL: bucketUrl });

  const link = await bucket?.signDownload('user/item/photo.jpg', NOW);

  expect(link?.url).toContain(`${expectedUrl}?X-Amz-Expires=300&X-Amz-Date=20270310T133000Z`);
});
