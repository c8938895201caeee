import type { z } from 'zod';
import { deviceTimeZone } from '../../src/domain/dates/timeZone';
import { getI18n } from '../../src/i18n/getI18n';
import { NOW } from './builders';

/** Serves as both the `ValidationContext` and the `DefaultsContext`, at `NOW` and in English. */
export const FORM_CONTEXT = {
  t: getI18n('en').t,
  timeZone: deviceTimeZone,
  getNow: () => NOW,
  now: NOW,
  notifyHour: 8,
};

/** Returns the first error message of each field, by its dotted path. */
export function getFieldErrors(schema: z.ZodType, values: unknown) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]).reverse());
}
