import { getRelativeDate } from '../../tests/support/browser/browserTest';
import { openNewForm, pickDate } from '../../tests/support/browser/itemActions';
import { clickButton, clickRadio, fillTextbox } from '../../tests/support/browser/pageActions';
import { expect, LONG_NAME, test } from './screenshotTest';

const TEXTS = {
  en: {
    name: 'Change the water filter',
    product: 'Kettle',
    purchase: 'bought a kettle at Gigatron',
  },
  sr: { name: 'Zameni filter za vodu', product: 'Kuvalo', purchase: 'kupio kuvalo u Gigatronu' },
};

test.beforeEach(({ openHome }) => openHome());

test('reminder forms', async ({ page, t, language, captureScreen }) => {
  await openNewForm(page, t, 'reminder');
  await fillTextbox(page, t('form.name'), `${LONG_NAME} again`);
  await clickButton(page, t('common.save'));
  await captureScreen('form-reminder-errors');

  await fillTextbox(page, t('form.name'), TEXTS[language].name);
  await clickRadio(page, '60');
  await pickDate(page, t('form.lastDone'), getRelativeDate(-9));
  await captureScreen('form-reminder');

  await clickButton(page, t('form.moreOptions'));
  await page.getByRole('switch', { name: t('form.fixedDates') }).click();
  await captureScreen('form-reminder-fixed-dates');

  await clickRadio(page, t('form.kind.oneTime'));
  await pickDate(page, t('form.dueDate'), getRelativeDate(5));
  await captureScreen('form-reminder-one-time');

  await clickButton(page, t('common.close'));
  await captureScreen('form-discard');

  await clickButton(page, t('common.discard.confirm'));
  await openNewForm(page, t, 'quickReminder');
  await captureScreen('form-quick-reminder');
});

test('draft review', async ({ page, t, language, captureScreen }) => {
  const fields = { product: TEXTS[language].product, store: 'Gigatron' };
  const result = { type: 'warranty', fields, missing: ['purchaseDate', 'lengthValue'] };
  await page.route('**/parseDraft', route => route.fulfill({ json: { result } }));
  await fillTextbox(page, t('home.entry.label'), TEXTS[language].purchase);
  await clickButton(page, t('home.entry.submit'));
  await clickButton(page, t('home.consent.accept'));
  await expect(page.getByText(t('form.purchaseDateHint'))).toBeVisible();
  await captureScreen('form-review-warranty');

  await clickButton(page, t('form.warranty.switchType'));
  await captureScreen('form-review-reminder');

  await clickButton(page, t('common.cancel'));
  await page.route('**/parseDraft', route => route.abort());
  await clickButton(page, t('home.entry.submit'));
  await expect(page.getByText(t('form.parseFailed'))).toBeVisible();
  await captureScreen('form-parse-failed');
});

test('warranty form', async ({ page, t, captureScreen }) => {
  await openNewForm(page, t, 'warranty');
  await fillTextbox(page, t('form.warrantyLength'), '2');
  await captureScreen('form-warranty');

  await clickButton(page, t('form.moreOptions'));
  await fillTextbox(page, t('form.price'), '4299');
  await fillTextbox(page, t('form.urgentDays'), '30');
  await captureScreen('form-warranty-options');
});
