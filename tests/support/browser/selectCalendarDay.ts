import type { Page } from '@playwright/test';
import type { CalendarDate } from '../../../src/domain/dates/calendarDate';
import type { Language } from '../../../src/domain/settings/settings';
import { formatDate } from '../../../src/i18n/formatDate';
import { getI18n } from '../../../src/i18n/getI18n';

/** Selects `date`, which must be in the month that the Calendar tab shows or in the next one. */
export async function selectCalendarDay(page: Page, date: CalendarDate, language: Language) {
  const nextMonthButton = page.getByRole('button', {
    name: getI18n(language).t('calendar.nextMonth'),
  });
  const dayCell = page.getByRole('radio', { name: formatDate(date, 'weekday', language) });
  await nextMonthButton.waitFor();
  if (await dayCell.isHidden()) {
    await nextMonthButton.click();
  }
  await dayCell.click();
}
