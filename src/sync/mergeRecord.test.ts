import { buildReminder } from '../../tests/support/builders';
import { mergeRecord } from './mergeRecord';

const record = buildReminder({ name: 'Stored', updatedAt: 200, fieldUpdatedAt: { name: 100 } });

it.each([
  [99, 'Stored'],
  [100, 'Arriving'],
  [101, 'Arriving'],
])('resolves a write at %i against one at 100 as %s', (timestamp, expected) => {
  expect(mergeRecord(record, { name: 'Arriving' }, timestamp).name).toBe(expected);
});

it('decides each field separately', () => {
  expect(mergeRecord(record, { name: 'Arriving', notes: 'Arriving' }, 50)).toMatchObject({
    name: 'Stored',
    notes: 'Arriving',
    fieldUpdatedAt: { name: 100, notes: 50 },
  });
});

it.each([
  [150, 201],
  [500, 500],
])('increases updatedAt for a write at %i to %i', (timestamp, expected) => {
  expect(mergeRecord(record, { name: 'Arriving' }, timestamp).updatedAt).toBe(expected);
});

it('returns the same record when a write is repeated', () => {
  const merged = mergeRecord(record, { name: 'Arriving' }, 500);

  expect(mergeRecord(merged, { name: 'Arriving' }, 500)).toBe(merged);
});
