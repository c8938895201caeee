import { deviceTimeZone } from '../../domain/dates/timeZone';
import { type Cycle, type CycleStatus, getCycleStatus } from '../../domain/notifications/cycle';
import { selectRecordById } from '../records/recordsSlice';
import type { RootState } from '../types';

export function selectCycleStatus(state: RootState, cycle: Cycle): CycleStatus {
  return getCycleStatus(cycle, selectRecordById(state, cycle.itemId), deviceTimeZone);
}

/** Returns false for the overdue summary, whose `cycle` is null. */
export function selectHasCycleEnded(state: RootState, cycle: Cycle | null): boolean {
  return cycle !== null && selectCycleStatus(state, cycle) === 'ended';
}
