import times from 'lodash/times';
import { z } from 'zod';
import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { readStoredValues } from './storedValues';

it('passes at most 500 keys to each multiGet', async () => {
  const storage = createMemoryStorage(new Map(times(501, index => [`prefix/${index}`, '1'])));
  const multiGet = jest.spyOn(storage, 'multiGet');

  await readStoredValues(storage, 'prefix/', z.number());

  expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([500, 1]);
});
