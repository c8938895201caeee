import { z } from 'zod';
import { LANGUAGES } from '../settings/settings';
import { cycleSchema } from './cycle';

export const NOTIFICATION_ACTIONS = ['done', 'tomorrow'] as const;
export const NOTIFICATION_CATEGORIES = [
  'upcomingReminder',
  'dueReminder',
  'warranty',
  'overdueSummary',
] as const;

export type NotificationAction = (typeof NOTIFICATION_ACTIONS)[number];
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** An upcoming reminder has no Tomorrow button, because that would not postpone it. */
export const ACTIONS_BY_CATEGORY: Record<NotificationCategory, NotificationAction[]> = {
  upcomingReminder: ['done'],
  dueReminder: ['done', 'tomorrow'],
  warranty: [],
  overdueSummary: [],
};

/** A translated notification. Pushes and local triggers carry it as JSON in `data.payload`. */
export const appNotificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  category: z.enum(NOTIFICATION_CATEGORIES),
  language: z.enum(LANGUAGES),
  title: z.string(),
  body: z.string(),
  /** Null for the overdue summary. */
  cycle: cycleSchema.nullable(),
});

export type AppNotification = z.infer<typeof appNotificationSchema>;
