import chunk from 'lodash/chunk';
import type { Op, PendingOp } from '../../sync/pendingOp';
import { removePendingOps, savePendingOps } from '../../sync/pendingOpStorage';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../types';
import { opsQueued, selectPendingOps } from './recordsSlice';

const OPS_PER_WRITE = 500;

export type ProgressListener = (savedCount: number, totalCount: number) => void;

interface OpContext {
  /** Includes every change that was dispatched earlier. */
  state: RootState;
  userId: string;
  now: number;
}

/**
 * Persists the ops that `buildOps` returns, and then shows them in the store. Rejects, with nothing
 * changed, when signed out, when `buildOps` throws, or when storage refuses the write.
 */
export function enqueueOps(
  buildOps: (context: OpContext) => Op[],
  onProgress?: ProgressListener,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { device, storage, storageQueue }) =>
    storageQueue.run(async () => {
      const state = getState();
      const userId = selectUserId(state);
      if (userId === null) {
        throw new Error(`session.status must be signedIn, received ${state.session.status}`);
      }
      const firstSequence = (selectPendingOps(state).at(-1)?.sequence ?? 0) + 1;
      const ops = buildOps({ state, userId, now: device.getNow() }).map((op, index): PendingOp => ({
        ...op,
        id: device.createId(),
        sequence: firstSequence + index,
        tries: 0,
      }));
      if (ops.length === 0) {
        return;
      }
      try {
        let savedCount = 0;
        for (const opChunk of chunk(ops, OPS_PER_WRITE)) {
          await savePendingOps(storage, userId, opChunk);
          savedCount += opChunk.length;
          onProgress?.(savedCount, ops.length);
        }
      } catch (error) {
        await removePendingOps(
          storage,
          userId,
          ops.map(op => op.id),
        );
        throw error;
      }
      dispatch(opsQueued(ops));
    });
}
