import type { StatusColor } from '../items/status';

export const MAX_WIDGET_ROW_COUNT = 3;

// ios/NavremeWidget/WidgetEntry.swift decodes these types from JSON.

export interface WidgetRow {
  /** The link that opens the item's detail. */
  url: string;
  name: string;
  statusLabel: string;
  color: StatusColor;
}

/** What the widget shows from `startsAt` (epoch milliseconds) until the next entry starts. */
export interface WidgetEntry {
  startsAt: number;
  rows: WidgetRow[];
  /** Set when `rows` is empty. */
  message: string | null;
  addLabel: string;
}

/** Entries in chronological order. The first is the current one. */
export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];
