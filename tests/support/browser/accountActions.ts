import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { fetchEmailedLink } from '../fetchEmailedLink';
import { clickButton, fillTextbox, openSettings } from './pageActions';

/** Creates a unique account from the sign-in screen. */
export async function signUp(page: Page, t: TFunction, email = `new-${randomUUID()}@example.com`) {
  await clickButton(page, t('auth.signUp.title'));
  await expect(page.getByRole('heading', { name: t('auth.signUp.title') })).toBeVisible();
  await fillTextbox(page, t('auth.email'), email);
  await fillTextbox(page, t('auth.password'), randomUUID());
  await clickButton(page, t('auth.signUp.submit'));
}

/** Requests a sign-in link from the sign-in screen and returns its URL. */
export async function requestEmailLink(page: Page, t: TFunction, email: string) {
  await fillTextbox(page, t('auth.email'), email);
  await clickButton(page, t('auth.signInLink.open'));
  await clickButton(page, t('auth.signInLink.submit'));
  await expect(page.getByRole('heading', { name: t('auth.inbox.title') })).toBeVisible();
  return (await fetchEmailedLink(email)).oobLink;
}

export async function signOut(page: Page, t: TFunction) {
  await openSettings(page, t);
  await clickButton(page, t('account.signOut.action'));
  await clickButton(page, t('account.signOut.confirm'));
}

export function fillConfirmationWord(page: Page, t: TFunction) {
  const word = t('account.deletion.word');
  return fillTextbox(page, t('account.deletion.wordLabel', { word }), word);
}

export async function deleteAccount(page: Page, t: TFunction) {
  await openSettings(page, t);
  await clickButton(page, t('account.deletion.action'));
  await fillConfirmationWord(page, t);
  await clickButton(page, t('account.deletion.confirm'));
  await expect(page.getByText(t('auth.notices.accountDeleted'))).toBeVisible();
}
