import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

export type MemoryStorage = KeyValueStorage & {
  values: Map<string, string>;
  isReadable: boolean;
  /** Writes fail once this reaches 0, as on a full disk. */
  remainingWriteCount: number;
};

export function createMemoryStorage(initialValues: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  const storage: MemoryStorage = {
    values,
    isReadable: true,
    remainingWriteCount: Infinity,
    getAllKeys: async () => [...values.keys()],
    async multiGet(keys) {
      if (!storage.isReadable) throw new Error('Simulated read failure');
      return keys.map((key) => [key, values.get(key) ?? null]);
    },
    async setItem(key, value) {
      if (storage.remainingWriteCount === 0) throw new Error(`No space left to write "${key}"`);
      storage.remainingWriteCount -= 1;
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
  return storage;
}
