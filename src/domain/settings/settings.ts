import { z } from 'zod';

export const LANGUAGES = ['sr', 'en'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const MIN_URGENT_DAYS = 1;
export const MAX_URGENT_DAYS = 60;

export type Language = (typeof LANGUAGES)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const urgentDaysSchema = z.int().min(MIN_URGENT_DAYS).max(MAX_URGENT_DAYS);

export const settingsSchema = z.object({
  urgentDays: urgentDaysSchema,
  notifyAll: z.boolean(),
  notifyReminders: z.boolean(),
  notifyWarranties: z.boolean(),
  /** Sends one morning summary while any reminder is overdue. */
  notifyOverdueSummary: z.boolean().default(false),
  notifyHour: z.int().min(0).max(23),
  theme: z.enum(THEME_PREFERENCES),
  language: z.enum(LANGUAGES),
  /** While false, the interface follows the device, and `language` serves only the server. */
  isLanguageChosen: z.boolean(),
  /** IANA name. */
  timezone: z.string().min(1).max(64),
  aiConsent: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export type DeviceLocale = Pick<Settings, 'language' | 'timezone'>;

export function createDefaultSettings({ language, timezone }: DeviceLocale): Settings {
  return {
    urgentDays: 7,
    notifyAll: true,
    notifyReminders: true,
    notifyWarranties: true,
    notifyOverdueSummary: false,
    notifyHour: 8,
    theme: 'system',
    language,
    isLanguageChosen: false,
    timezone,
    aiConsent: false,
  };
}
