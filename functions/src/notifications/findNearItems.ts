import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { addDays, type CalendarDate } from '../../../src/domain/dates/calendarDate';
import type { Item, ItemType } from '../../../src/domain/items/item';
import { isNotificationEnabled } from '../../../src/domain/notifications/notificationSwitches';
import { MAX_DAYS_SINCE_EXPIRY } from '../../../src/domain/notifications/stage';
import { getCollectionPath } from '../../../src/domain/records/documents';
import { isItem, syncedRecordSchema } from '../../../src/domain/records/syncedRecord';
import { MAX_URGENT_DAYS, type Settings } from '../../../src/domain/settings/settings';

const ITEM_TYPES: ItemType[] = ['reminder', 'warranty'];
/** The stored `dueDate` is in the zone of the phone that wrote it, which may have changed since. */
const TIME_ZONE_MARGIN_DAYS = 1;

function buildQueries(
  items: Query,
  type: ItemType,
  date: CalendarDate,
  urgentDays: number,
): Query[] {
  const lastUrgentDate = addDays(date, urgentDays + TIME_ZONE_MARGIN_DAYS);
  const firstExpiryDate = addDays(date, -MAX_DAYS_SINCE_EXPIRY);
  const inAccountWindow = items.where('dueDate', '<=', lastUrgentDate);
  // Needs the composite indexes in firestore.indexes.json.
  const withLongerWindow = items
    .where('dueDate', '>', lastUrgentDate)
    .where('dueDate', '<=', addDays(date, MAX_URGENT_DAYS + TIME_ZONE_MARGIN_DAYS))
    .where('urgentDays', '>', urgentDays)
    .orderBy('dueDate')
    .orderBy('urgentDays');
  return [
    type === 'warranty' ? inAccountWindow.where('dueDate', '>=', firstExpiryDate) : inAccountWindow,
    withLongerWindow,
  ];
}

function parseItem(document: QueryDocumentSnapshot): Item[] {
  const { data: record } = syncedRecordSchema.safeParse(document.data());
  if (isItem(record)) {
    return [record];
  }
  logger.warn(`document ${document.ref.path} is not a valid item`);
  return [];
}

/** Reads the items whose stored `dueDate` is near `date`. An invalid one is logged and omitted. */
export async function findNearItems(
  firestore: Firestore,
  userId: string,
  date: CalendarDate,
  settings: Settings,
): Promise<Item[]> {
  const queries = ITEM_TYPES.filter(type => isNotificationEnabled(type, settings)).flatMap(type => {
    const items = firestore.collection(getCollectionPath(userId, type));
    return buildQueries(items, type, date, settings.urgentDays);
  });
  const snapshots = await Promise.all(queries.map(query => query.get()));
  return snapshots.flatMap(snapshot => snapshot.docs).flatMap(parseItem);
}
