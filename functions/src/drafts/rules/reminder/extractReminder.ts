import type { DeviceTime } from '../../deviceTime';
import type { ExtractedReminder } from '../../DraftExtractor';
import { resolveDate } from '../dateExpression';
import { convertToDays } from '../duration';
import type { TokenizedText } from '../tokens/token';
import { extractCalendarRule, hasSeveralDays } from './extractCalendarRule';
import { extractDue } from './extractDue';
import { extractFrequency } from './extractFrequency';
import { extractLastDone } from './extractLastDone';
import { extractName } from './extractName';
import { extractTime } from './extractTime';

/** Each step consumes the tokens that it reads, so their order matters and the name comes last. */
export function extractReminder(text: TokenizedText, now: DeviceTime): ExtractedReminder {
  const frequency = extractFrequency(text, now.date);
  const lastDone = extractLastDone(text, now.date, frequency !== undefined);
  if (!frequency && !lastDone) {
    const { date, time } = extractDue(text, now);
    return {
      type: 'reminder',
      kind: 'oneTime',
      dueDate: date,
      dueTime: time,
      name: extractName(text.tokens),
    };
  }

  const schedule = frequency && !hasSeveralDays(text, frequency) ? frequency : undefined;
  const calendarRule = schedule && extractCalendarRule(text, schedule, now.date);
  // A repeating reminder has no time of day; this only keeps it out of the name.
  extractTime(text);
  return {
    type: 'reminder',
    kind: 'repeating',
    intervalDays: schedule?.period && convertToDays(schedule.period),
    calendarRule,
    lastDoneAt: resolveDate(lastDone, now.date, 'past'),
    name: extractName(text.tokens),
  };
}
