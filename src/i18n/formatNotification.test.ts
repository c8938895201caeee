import {
  buildDueReminder,
  buildExpiringWarranty,
  buildOneTimeReminder,
  buildReminder,
  NOW,
  TEST_USER_ID,
  TODAY,
} from '../../tests/support/builders';
import { summarizeOnDate } from '../../tests/support/summaries';
import { deviceTimeZone } from '../domain/dates/timeZone';
import { ACTIONS_BY_CATEGORY } from '../domain/notifications/appNotification';
import { createItemEvent } from '../domain/notifications/notificationEvent';
import { formatNotification } from './formatNotification';

function formatEvent(event, language) {
  return formatNotification(event, { userId: TEST_USER_ID, language, timeZone: deviceTimeZone });
}

function formatItem(item, language = 'en') {
  return formatEvent(createItemEvent(summarizeOnDate(item), 'dueDay', NOW), language);
}

function formatSummary(names, language) {
  const summaries = names.map(name => summarizeOnDate(buildReminder({ name })));
  return formatEvent({ kind: 'overdueSummary', id: 'summary', fireAt: NOW, summaries }, language);
}

describe('formatNotification', () => {
  it.each([
    ['Due in 7 days. Last done 23 days ago.', 'en', buildDueReminder('2027-03-17')],
    ['Due tomorrow. Last done 29 days ago.', 'en', buildDueReminder('2027-03-11')],
    ['Due today. Last done 30 days ago.', 'en', buildDueReminder(TODAY)],
    ['1 day overdue. Last done 31 days ago.', 'en', buildDueReminder('2027-03-09')],
    ['38 days overdue.', 'en', buildReminder({ lastDoneAt: null })],
    ['Due today at 14:30.', 'en', buildOneTimeReminder({ dueAt: NOW })],
    ['The warranty expires in 7 days.', 'en', buildExpiringWarranty('2027-03-17')],
    ['The warranty expired yesterday.', 'en', buildExpiringWarranty('2027-03-09')],
    ['Kasni 1 dan. Poslednji put urađeno pre 31 dan.', 'sr', buildDueReminder('2027-03-09')],
    ['Garancija ističe za 2 dana.', 'sr', buildExpiringWarranty('2027-03-12')],
  ])('writes "%s" in %s', (expectedBody, language, item) => {
    expect(formatItem(item, language).body).toBe(expectedBody);
  });

  it.each([
    [['done', 'tomorrow'], 'a due reminder', buildDueReminder(TODAY)],
    [['done'], 'a reminder due tomorrow', buildDueReminder('2027-03-11')],
    [[], 'a warranty', buildExpiringWarranty(TODAY)],
  ])('offers the actions %j for %s', (expectedActions, _case, item) => {
    expect(ACTIONS_BY_CATEGORY[formatItem(item).category]).toEqual(expectedActions);
  });

  it.each([
    ['1 reminder is overdue', 'A', 'en', ['A']],
    ['5 reminders are overdue', 'A, B, C and 2 more', 'en', ['A', 'B', 'C', 'D', 'E']],
    ['2 podsetnika kasne', 'A, B', 'sr', ['A', 'B']],
  ])('summarizes as "%s: %s"', (title, body, language, names) => {
    expect(formatSummary(names, language)).toMatchObject({ title, body });
  });

  it('keeps translation syntax in names as text', () => {
    const { body } = formatSummary(['{{remainingCount}}', '$t(common.save)', 'C', 'D'], 'en');

    expect(body).toBe('{{remainingCount}}, $t(common.save), C and 1 more');
  });
});
