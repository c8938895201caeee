// prettier-ignore
const LATIN_BY_LETTER: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', ђ: 'dj', е: 'e', ж: 'z', з: 'z', и: 'i',
  ј: 'j', к: 'k', л: 'l', љ: 'lj', м: 'm', н: 'n', њ: 'nj', о: 'o', п: 'p', р: 'r',
  с: 's', т: 't', ћ: 'c', у: 'u', ф: 'f', х: 'h', ц: 'c', ч: 'c', џ: 'dz', ш: 's',
  // Unicode has no decomposition for đ.
  đ: 'dj',
};

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const TRANSLITERATED_LETTER_PATTERN = /[а-џđ]/g;

/** Returns `text` in lower-case Latin without diacritics: "Веш" and "VEŠ" both give "ves". */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(TRANSLITERATED_LETTER_PATTERN, letter => LATIN_BY_LETTER[letter] ?? letter);
}
