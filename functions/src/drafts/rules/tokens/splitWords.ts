import { foldText } from '../../../../../src/domain/text/foldText';
import type { Word } from './token';

const ALPHANUMERIC = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*`;
const WORD_JOINER = "[-'’&]";
/** "15.3.2026", "17:30", "1,899", "3/4". */
const DIGIT_JOINER = String.raw`(?<=\d)[.,:/](?=\d)`;
/** "p.m", "shop.co.uk". */
const DOMAIN_JOINER = String.raw`(?<=\p{L})\.(?=\p{L}{1,3}(?!\p{L}))`;
const JOINER = `(?:${WORD_JOINER}|${DIGIT_JOINER}|${DOMAIN_JOINER})`;
/** "25%", '55"', "Disney+". */
const SIGN = String.raw`(?:(?<=\d)[%"”°]|(?<=\p{L})\+)`;
const SYMBOL = '[$€£#@+&×~]';

const WORD_PATTERN = new RegExp(
  `${ALPHANUMERIC}(?:${JOINER}${ALPHANUMERIC})*${SIGN}?|${SYMBOL}`,
  'gu',
);
const COMPOUND_PART_PATTERN = /\d+(?:[.,:/-]\d+)*|[^\d-]+/g;

function splitByPattern(text: string, pattern: RegExp, finalSeparator = ''): Word[] {
  const matches = [...text.matchAll(pattern)];
  return matches.map((match, index) => ({
    text: match[0],
    folded: foldText(match[0]).replaceAll('’', "'"),
    separator: (text + finalSeparator).slice(
      match.index + match[0].length,
      matches[index + 1]?.index,
    ),
  }));
}

export function splitWords(text: string): Word[] {
  return splitByPattern(text, WORD_PATTERN);
}

/** Splits at hyphens and between digits and letters: "12-month", "8am", "2god". */
export function splitCompound(word: Word): Word[] {
  return /[\d-]/.test(word.text)
    ? splitByPattern(word.text, COMPOUND_PART_PATTERN, word.separator)
    : [word];
}
