import { parseCsv } from './csv/parseCsv';
import { ImportError } from './ImportError';
import { parseJson } from './json/parseJson';
import type { ImportContext, ParsedFile } from './parsedFile';

/** An object or an array of objects. A CSV title such as "[2026]" does not match. */
const JSON_START_PATTERN = /^\s*(\[\s*)?\{/;

/** Decodes UTF-8 and drops its byte-order mark. Throws `ImportError` for any other bytes. */
export function decodeFile(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError({ code: 'notUtf8' }, { cause });
  }
}

/** Parses a JSON export or a CSV file. Throws `ImportError` when no part of it can be read. */
export function parseFile(text: string, context: ImportContext): ParsedFile {
  if (text.trim() === '') {
    throw new ImportError({ code: 'noRows' });
  }
  return JSON_START_PATTERN.test(text) ? parseJson(text, context) : parseCsv(text, context);
}
