import { buildWarrantyExpiringIn, summarizeItems } from '../../../tests/support/summaries';
import { insertSectionHeaders, isSectionHeader } from './listRows';

function getRowValues(daysLeftValues, urgentDays) {
  const items = daysLeftValues.map(daysLeft => buildWarrantyExpiringIn(daysLeft, 'Kettle'));
  return insertSectionHeaders(summarizeItems(items), urgentDays).map(row =>
    isSectionHeader(row) ? `${row.sectionId} ${row.itemCount}` : row.daysLeft,
  );
}

describe('insertSectionHeaders', () => {
  it('puts a header with its item count at each boundary', () => {
    const rowValues = getRowValues([-30, -1, 0, 3, 7, 8, -31], 7);

    expect(rowValues.join(', ')).toBe(
      'overdue 2, -30, -1, upcoming 3, 0, 3, 7, later 1, 8, expired 1, -31',
    );
  });

  it('ends the upcoming section at urgentDays', () => {
    expect(getRowValues([14, 15], 14)).toEqual(['upcoming 1', 14, 'later 1', 15]);
  });

  it('omits an empty section', () => {
    expect(getRowValues([-1, 20], 7)).toEqual(['overdue 1', -1, 'later 1', 20]);
  });

  it('returns no row for no summary', () => {
    expect(getRowValues([], 7)).toEqual([]);
  });
});
