import type { Item } from '../../items/item';
import { recordIdSchema, type RecordMetadata } from '../../items/recordMetadata';
import { createRecordMetadata } from '../../records/syncedRecord';
import { urgentDaysSchema } from '../../settings/settings';
import { parseAmount } from '../../text/parseAmount';
import { type ImportContext, UNASSIGNED_ID } from '../parsedFile';
import { type Cells, RowError, validateCell } from './cells';
import { readTimestamp } from './dateCells';
import { readNotes, readText } from './textCells';

export function readName(cells: Cells): string {
  const name = readText(cells.name);
  if (!name) {
    throw new RowError('missingName');
  }
  return name;
}

/** Reads the fields that reminders and warranties share. */
export function readCommonFields(
  { id, createdAt, notes, urgentDays }: Cells,
  { userId, now }: ImportContext,
): RecordMetadata & Pick<Item, 'notes' | 'urgentDays'> {
  return {
    ...createRecordMetadata(
      id ? validateCell(id, recordIdSchema, readText(id)) : UNASSIGNED_ID,
      userId,
      createdAt ? readTimestamp(createdAt) : now,
    ),
    notes: notes ? readNotes(notes) : null,
    urgentDays: urgentDays
      ? validateCell(urgentDays, urgentDaysSchema, parseAmount(urgentDays.text))
      : null,
  };
}
