import { shareText } from '../../tests/support/browser/shareText';
import { expect, test } from './screenshotTest';

const SHARED_TEXTS = {
  en: 'Your order has shipped: Philips kettle HD9350, bought yesterday at Gigatron.\nThe warranty is 2 years. ',
  sr: 'Vaša porudžbina je poslata: Philips kuvalo HD9350, kupljeno juče u Gigatronu.\nGarancija je 2 godine. ',
};

test('share intake', async ({ page, openHome, captureScreen, language, t }) => {
  await openHome();
  await shareText(page, SHARED_TEXTS[language]);
  await captureScreen('share-text');

  await shareText(page, SHARED_TEXTS[language].repeat(6));
  await expect(page.getByText(t('home.entry.tooLong', { limit: 500 }))).toBeVisible();
  await captureScreen('share-text-too-long');
});
