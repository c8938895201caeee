import { buildReminder, buildWarranty } from '../../../tests/support/builders';
import { getSummaryNames, summarizeItems } from '../../../tests/support/summaries';
import { searchSummaries } from './searchSummaries';

const summaries = summarizeItems([
  buildReminder({ name: 'Water filter', notes: 'Cartridges are under the sink' }),
  buildWarranty({ product: 'Kettle', store: 'Gigatron', notes: 'A gift' }),
  buildWarranty({ product: 'Washer (8 kg)', serialNumber: 'WM-4471-0926' }),
]);

describe('searchSummaries', () => {
  it.each([
    ['VEŠ', 'Veš mašina'],
    ['uredjaj', 'Uređaj'],
    ['frizider', 'Фрижидер'],
    ['ves masina', 'Veš-mašina'],
    ['веш', 'Veš-mašina'],
    ['veš-mašina', 'Mašina za veš'],
  ])('matches the query %s to %s', (query, name) => {
    expect(searchSummaries(summarizeItems([buildReminder({ name })]), query)).toHaveLength(1);
  });

  it.each([
    ['a store', 'giga', 'Kettle'],
    ['the notes of a warranty', 'gift', 'Kettle'],
    ['the notes of a reminder', 'sink', 'Water filter'],
    ['a serial number', 'wm-4471', 'Washer (8 kg)'],
    ['a serial number without its hyphens', 'wm44710926', 'Washer (8 kg)'],
    ['words from different fields', 'gigatron kettle', 'Kettle'],
    ['punctuation, as literal text', '(8', 'Washer (8 kg)'],
  ])('finds %s', (_description, query, expectedName) => {
    expect(getSummaryNames(searchSummaries(summaries, query))).toEqual([expectedName]);
  });

  it.each(['kettle sink', 'null', '.*'])('finds nothing for %s', query => {
    expect(searchSummaries(summaries, query)).toEqual([]);
  });

  it.each(['', '   '])('returns its input for the blank query "%s"', query => {
    expect(searchSummaries(summaries, query)).toBe(summaries);
  });
});
