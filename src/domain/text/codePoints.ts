// The limits on text count code points, as zod and the Firestore rules do: an emoji is one, not two.

/** A surrogate pair, or else a lone surrogate. */
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function takeCodePoints(text: string, count: number): string {
  return Array.from(text).slice(0, count).join('');
}

/** Equals `text.toWellFormed()`, without relying on the engine's ES2024 support. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, match =>
    match.length === 2 ? match : REPLACEMENT_CHARACTER,
  );
}
