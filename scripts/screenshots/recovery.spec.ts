import { openTransferScreen } from '../../tests/support/browser/transferActions';
import { buildReminder } from '../../tests/support/builders';
import { expect, test } from './screenshotTest';

test('recovery after a render error', async ({ page, t, openHome, captureScreen }) => {
  await openHome({ items: [buildReminder({ name: 'Filter' })] });
  await expect(page.getByText('Filter', { exact: true })).toBeVisible();
  // The export screen formats its item counts with this method while it renders.
  await page.evaluate('Number.prototype.toLocaleString = undefined');

  await openTransferScreen(page, t, 'export');

  await expect(page.getByText(t('common.renderError.title'))).toBeVisible();
  await captureScreen('recovery');
});
