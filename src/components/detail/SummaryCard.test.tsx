import { screen } from '@testing-library/react-native';
import {
  buildOneTimeReminder,
  buildReminder,
  buildWarranty,
} from '../../../tests/support/builders';
import { renderComponent } from '../../../tests/support/renderScreen';
import { SummaryCard } from './SummaryCard';

describe('SummaryCard', () => {
  it.each([
    [
      ['2', 'days left', 'due in 2 days', 'Friday, 12 March'],
      buildReminder({ lastDoneAt: '2027-02-10' }),
    ],
    [['1', 'day overdue', '1 day overdue'], buildReminder({ lastDoneAt: '2027-02-07' })],
    [['Today', 'due today'], buildReminder({ lastDoneAt: '2027-02-08' })],
    [['Monday, 15 March at 09:30'], buildOneTimeReminder()],
    [['14', 'months left', 'Under warranty', 'Expires 20 May 2028'], buildWarranty()],
    [['Expired', 'Ended 5 January 2026'], buildWarranty({ purchaseDate: '2024-01-05' })],
  ])('shows the countdown %j', async (expectedTexts, item) => {
    await renderComponent(<SummaryCard item={item} />);

    expectedTexts.forEach(text =>
      expect(screen.getByText(text, { includeHiddenElements: true })).toBeOnTheScreen(),
    );
  });
});
