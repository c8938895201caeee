type ReceiptErrorCode =
  'downloadFailed' | 'galleryDenied' | 'linkRefused' | 'notConfigured' | 'offline' | 'tooLarge';

/** A failure that the app handles differently from an unknown one. */
export class ReceiptError extends Error {
  readonly code: ReceiptErrorCode;

  constructor(code: ReceiptErrorCode, message: string) {
    super(message);
    this.name = 'ReceiptError';
    this.code = code;
  }
}

/** Returns the code of `error` when it is one of `codes`. */
export function matchReceiptError<Code extends ReceiptErrorCode>(
  error: unknown,
  ...codes: Code[]
): Code | undefined {
  return codes.find(code => error instanceof ReceiptError && error.code === code);
}
