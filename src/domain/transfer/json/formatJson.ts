import groupBy from 'lodash/groupBy';
import type { Completion } from '../../items/completion';
import type { Item } from '../../items/item';
import type { Settings } from '../../settings/settings';

export const JSON_FORMAT_NAME = 'navreme';

/** Increase it when an earlier release would misread the file, and keep reading every older one. */
export const JSON_FORMAT_VERSION = 1;

/** Fields that have a meaning only inside one account, or that the nesting implies. */
const OMITTED_FIELDS = new Set(['userId', 'fieldUpdatedAt', 'deleted', 'receiptKey', 'reminderId']);

interface AccountData {
  items: Item[];
  completions: Completion[];
  settings: Settings;
}

/** Returns the JSON export, which docs/import-export.md specifies. */
export function formatJson({ items, completions, settings }: AccountData, now: number): string {
  const histories = new Map(Object.entries(groupBy(completions, 'reminderId')));
  const file = {
    format: JSON_FORMAT_NAME,
    version: JSON_FORMAT_VERSION,
    exportedAt: now,
    settings,
    items: items.map(item =>
      item.type === 'reminder' ? { ...item, history: histories.get(item.id) ?? [] } : item,
    ),
  };
  return JSON.stringify(file, (key, value) => (OMITTED_FIELDS.has(key) ? undefined : value));
}
