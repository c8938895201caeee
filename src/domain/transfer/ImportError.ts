import { MAX_IMPORT_ROW_COUNT } from './limits';

export interface ImportFailure {
  code:
    | 'unreadable'
    | 'tooLarge'
    | 'tooManyRows'
    | 'notUtf8'
    | 'noRows'
    | 'noHeader'
    | 'unbalancedQuote'
    | 'invalidJson'
    | 'unknownJson'
    | 'newerVersion';
  limit?: number;
  rowNumber?: number;
}

/** Thrown when no part of a file can be imported. */
export class ImportError extends Error {
  readonly failure: ImportFailure;

  constructor(failure: ImportFailure, options?: ErrorOptions) {
    super(`the file cannot be imported: ${JSON.stringify(failure)}`, options);
    this.name = 'ImportError';
    this.failure = failure;
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount === 0) {
    throw new ImportError({ code: 'noRows' });
  }
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ImportError({ code: 'tooManyRows', limit: MAX_IMPORT_ROW_COUNT });
  }
}
