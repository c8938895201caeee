import { FunctionsError, type FunctionsErrorCode } from 'firebase/functions';

export function isFunctionsError(
  error: unknown,
  code: FunctionsErrorCode,
): error is FunctionsError {
  return error instanceof FunctionsError && error.code === code;
}
