import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { CalendarDate } from '../domain/dates/calendarDate';
import type { AiDraft } from '../domain/drafts/draft';

export type TabParamList = {
  Home: { shouldFocusEntry?: boolean } | undefined;
  Calendar: undefined;
  Settings: undefined;
};

/** What a form starts from. With no source, it is empty. */
type FormSource =
  | { mode: 'edit'; itemId: string }
  /** `notes` are those of the form that the user switched from. */
  | { mode: 'review'; draft: AiDraft; notes?: string };

export type ReminderFormSource =
  | FormSource
  /** Free text that could not be read, or that the user chose not to send. */
  | { mode: 'text'; text: string; hasParseFailed: boolean }
  /** The day selected in the calendar. */
  | { mode: 'date'; date: CalendarDate };

export type RootStackParamList = {
  Auth: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ItemDetail: { itemId: string };
  ReminderForm: ReminderFormSource | undefined;
  WarrantyForm: FormSource | undefined;
  ReceiptViewer: { itemId: string };
  Export: undefined;
  Import: undefined;
  DeleteAccount: undefined;
  AddChooser: { reminderDate?: CalendarDate };
  QuickReminder: undefined;
  MarkDone: { reminderId: string };
  EditCompletion: { reminderId: string; completionId: string };
  Snooze: { reminderId: string };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
