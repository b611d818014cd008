import { createStore, type StoreApi } from 'zustand/vanilla';
import { type SaveDocument, serializeDocument } from '@/lib/storage/documents';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

export const WRITE_RETRY_DELAY_MS = 5000;

export type WriteQueueState = {
  hasFailed: boolean;
  saveDocument: SaveDocument;
};

export type WriteQueue = StoreApi<WriteQueueState>;

/**
 * Writes documents one at a time, in the order saved. A failed write blocks those behind it until
 * a retry succeeds, so storage only ever holds a state that the app passed through.
 */
export function createWriteQueue(storage: KeyValueStorage): WriteQueue {
  // The first entry is being written or waits for its retry.
  const pendingWrites: { key: string; value: string }[] = [];

  return createStore<WriteQueueState>((set) => {
    async function flushWrites(): Promise<void> {
      try {
        while (pendingWrites.length > 0) {
          await storage.setItem(pendingWrites[0].key, pendingWrites[0].value);
          pendingWrites.shift();
        }
        set({ hasFailed: false });
      } catch {
        set({ hasFailed: true });
        setTimeout(flushWrites, WRITE_RETRY_DELAY_MS);
      }
    }

    return {
      hasFailed: false,
      saveDocument(key, data) {
        const supersedesLastWrite = pendingWrites.length > 1 && pendingWrites.at(-1)?.key === key;
        if (supersedesLastWrite) pendingWrites.pop();
        pendingWrites.push({ key, value: serializeDocument(data) });
        if (pendingWrites.length === 1) void flushWrites();
      },
    };
  });
}
