import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../items/limits';
import { countCodePoints } from '../../text/codePoints';
import { type Cell, RowError } from './cells';

/**
 * Text that a spreadsheet would run as a formula or alter as a number, or that the import would
 * read as a list. The export puts an apostrophe before it. Leading apostrophes match too, which
 * makes the escape reversible.
 */
export const ESCAPED_TEXT_PATTERN = /^'*([=+\-@\t\r]|\[["\]]|(0\d+|\d{12,}|[\d.,]+E\+?\d+)$)/i;

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS_PATTERN = /[\x00-\x1f]+/g;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const STRING_ARRAY_PATTERN = /^\[(".*")?\]$/;

function unescapeText(text: string): string {
  return text.startsWith("'") && ESCAPED_TEXT_PATTERN.test(text) ? text.slice(1) : text;
}

function validateLength(cell: Cell, text: string, maxLength: number): string {
  // `text.length` is the cheaper check, and is never below the count.
  if (text.length > maxLength && countCodePoints(text) > maxLength) {
    throw new RowError('tooLong', cell, maxLength);
  }
  return text;
}

/** Reads a single-line field. Line breaks and other control characters become spaces. */
export function readText(cell: Cell | undefined): string | null {
  if (!cell) {
    return null;
  }
  const text = unescapeText(cell.text).replace(CONTROL_CHARACTERS_PATTERN, ' ').trim();
  return validateLength(cell, text, MAX_NAME_LENGTH) || null;
}

export function readNotes(cell: Cell): string {
  return validateLength(cell, unescapeText(cell.text), MAX_NOTES_LENGTH);
}

export function readSerialNumber(cell: Cell): string | null {
  if (SCIENTIFIC_NOTATION_PATTERN.test(cell.text)) {
    throw new RowError('roundedSerialNumber', cell);
  }
  if (!STRING_ARRAY_PATTERN.test(cell.text)) {
    return readText(cell);
  }
  // Warracker writes a product's serial numbers as a JSON array.
  const serialNumbers = Array.from(cell.text.matchAll(/"([^"]*)"/g), match => match[1]?.trim());
  return readText({ ...cell, text: serialNumbers.filter(Boolean).join(', ') });
}
