import { hasAlternative } from '../grammar/hasAlternative';
import { parseTime, type TimeExpression } from '../grammar/parseTime';
import { consumeFirst, consumePhrase } from '../tokens/phrases';
import { containsTag, type TokenizedText } from '../tokens/token';
import type { TokenCursor } from '../tokens/TokenCursor';
import type { DayPart } from '../vocabulary/vocabulary';
import { findSchedulePhrases } from './findSchedulePhrases';

/** "ujutru", or "morning" beside a date. In "morning pills" it belongs to the name. */
function parseDayPart(cursor: TokenCursor): DayPart | undefined {
  const isAdverbial = !cursor.isAt('ambiguous') || cursor.previous?.isConsumed;
  return isAdverbial ? cursor.read('dayPart') : undefined;
}

/** "Wake me at 6" is in the morning and "dinner at 8" in the evening. */
function inferDayPart({ tokens }: TokenizedText, time: TimeExpression): DayPart | undefined {
  if (time.is24Hour || time.hour >= 10) {
    return undefined;
  }
  if (containsTag(tokens, 'morningEvent')) {
    return 'morning';
  }
  return containsTag(tokens, 'eveningEvent') ? 'evening' : undefined;
}

/** Consumes the time of day and the part of the day, which may stand apart: "tonight … at 8". */
export function extractTime(text: TokenizedText): { time?: TimeExpression; dayPart?: DayPart } {
  const times = findSchedulePhrases(text, parseTime);
  const phrase = times.find(({ value }) => value.isExplicit) ?? times[0];
  const time = phrase && !hasAlternative(text.tokens, phrase) ? consumePhrase(phrase) : undefined;
  consumeFirst(text, parseDayPart);
  const dayPart = text.tokens.find(token => token.isConsumed && token.dayPart)?.dayPart;
  return {
    time: time && { ...time, dayPart: time.dayPart ?? dayPart ?? inferDayPart(text, time) },
    dayPart,
  };
}
