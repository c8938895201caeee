import type { CalendarUnit } from '../../dates/calendarDate';
import { foldText } from '../../text/foldText';

export const DURATION_UNITS: CalendarUnit[] = ['years', 'months', 'weeks', 'days'];

const UNIT_PATTERNS: Record<CalendarUnit, RegExp> = {
  years: /^(y|yrs?|years?|g|god|godin[aeu]|godinama)$/,
  months: /^(m|mos?|mths?|months?|mj?es|mj?esec[ai]?|mj?esecima)$/,
  weeks: /^(wks?|weeks?|nedelj[aeu]|nedeljama)$/,
  days: /^(d|days?|dan[ai]?|danima)$/,
};

/** At most two decimals, so that 1.095 is never read as a little over one. */
const DURATION_PATTERN = /^(\d+(?:[.,]\d\d?)?)[\s-]*(?:([a-z]+)\.?)?$/;

interface Duration {
  count: number;
  unit?: CalendarUnit;
}

export function parseUnit(word: string): CalendarUnit | undefined {
  const foldedWord = foldText(word);
  return DURATION_UNITS.find(unit => UNIT_PATTERNS[unit].test(foldedWord));
}

/** Parses a text such as "2 years", "1,5 god." or "24". Returns null for any other text. */
export function parseDuration(text: string): Duration | null {
  const [, countText, unitText] = DURATION_PATTERN.exec(foldText(text)) ?? [];
  const unit = unitText ? parseUnit(unitText) : undefined;
  if (!countText || (unitText && !unit)) {
    return null;
  }
  return { count: Number(countText.replace(',', '.')), unit };
}
