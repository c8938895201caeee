import isEmpty from 'lodash/isEmpty';
import { type CalendarDate, calendarDateSchema } from '../../domain/dates/calendarDate';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import { addSnoozeReset, pickFieldGroups } from '../../domain/items/changedFields';
import { createSnooze } from '../../domain/items/dueDate';
import type { Item } from '../../domain/items/item';
import { assertItemCount } from '../../domain/items/ItemLimitError';
import type { RecordMetadata } from '../../domain/items/recordMetadata';
import {
  type ReminderFields,
  reminderFieldsSchema,
  reminderSchema,
} from '../../domain/items/reminder';
import {
  type WarrantyFields,
  warrantyFieldsSchema,
  warrantySchema,
} from '../../domain/items/warranty';
import { createRecordMetadata } from '../../domain/records/syncedRecord';
import { buildCreateOp, buildUpdateOp, getOpTarget } from '../../sync/pendingOp';
import { clockTicked } from '../device/clockSlice';
import { enqueueOps } from '../records/enqueueOps';
import type { AppThunk } from '../types';
import { selectItemById, selectItems } from './itemSelectors';

// Each thunk resolves once its PendingOp is persisted. It rejects, with nothing changed, when a
// field is invalid or storage refuses the write. A change to a deleted item does nothing.

function createItem(
  buildItem: (metadata: RecordMetadata) => Item,
  presetId?: string,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { device }) => {
    const id = presetId ?? device.createId();
    // With the last full minute as the time, a 5-minute reminder would show as due in 6.
    dispatch(clockTicked(device.getNow()));
    await dispatch(
      enqueueOps(({ state, userId, now }) => {
        assertItemCount(selectItems(state).length + 1);
        return [buildCreateOp(buildItem(createRecordMetadata(id, userId, now)))];
      }),
    );
    return id;
  };
}

function updateItem(
  id: string,
  getChanges: (item: Item) => Record<string, unknown>,
): AppThunk<Promise<void>> {
  return enqueueOps(({ state, now }) => {
    const item = selectItemById(state, id);
    if (!item) {
      return [];
    }
    const changes = getChanges(item);
    return isEmpty(changes) ? [] : [buildUpdateOp(item, changes, now)];
  });
}

/** Returns the new id. Rejects with `ItemLimitError` when the account is full. */
export function createReminder(fields: ReminderFields): AppThunk<Promise<string>> {
  return createItem(metadata =>
    reminderSchema.parse({ ...fields, ...metadata, type: 'reminder', completedAt: null }),
  );
}

/**
 * Returns the new id; pass `id` when a receipt was already uploaded under it. Rejects with
 * `ItemLimitError` when the account is full.
 */
export function createWarranty(fields: WarrantyFields, id?: string): AppThunk<Promise<string>> {
  return createItem(
    metadata => warrantySchema.parse({ ...fields, ...metadata, type: 'warranty' }),
    id,
  );
}

/** Saves `changes`, which hold only the changed fields: see `getChangedFields`. */
export function updateReminder(
  id: string,
  changes: Partial<ReminderFields>,
): AppThunk<Promise<void>> {
  return updateItem(id, item =>
    addSnoozeReset(
      pickFieldGroups(reminderFieldsSchema.parse({ ...item, ...changes }), Object.keys(changes)),
    ),
  );
}

/** Saves `changes`, which hold only the changed fields: see `getChangedFields`. */
export function updateWarranty(
  id: string,
  changes: Partial<WarrantyFields>,
): AppThunk<Promise<void>> {
  return updateItem(id, item =>
    pickFieldGroups(warrantyFieldsSchema.parse({ ...item, ...changes }), Object.keys(changes)),
  );
}

/** Makes a completed one-time reminder due again. Its history stays. */
export function reopenReminder(id: string): AppThunk<Promise<void>> {
  return updateItem(id, () => ({ completedAt: null, lastDoneAt: null }));
}

/** Moves the current cycle's due date to `untilDate`; null removes the snooze. */
export function snoozeReminder(
  id: string,
  untilDate: CalendarDate | null,
): AppThunk<Promise<void>> {
  return updateItem(id, item => {
    const reminder = reminderSchema.parse(item);
    if (untilDate === null) {
      return { snooze: null };
    }
    return { snooze: createSnooze(reminder, calendarDateSchema.parse(untilDate), deviceTimeZone) };
  });
}

/** Deletes the item permanently. The server then removes its history, log and receipt. */
export function deleteItem(id: string): AppThunk<Promise<void>> {
  return enqueueOps(({ state, now }) => {
    const item = selectItemById(state, id);
    return item ? [{ ...getOpTarget(item, now), op: 'delete', payload: {} }] : [];
  });
}
