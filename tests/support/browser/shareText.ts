import type { Page } from '@playwright/test';

/** Shares `text` into the browser preview, as another app does on a phone. */
export function shareText(page: Page, text: string) {
  return page.evaluate(sharedText => globalThis.shareText(sharedText), text);
}
