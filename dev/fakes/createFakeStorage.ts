import type { KeyValueStorage } from "@/services/KeyValueStorage";

export type FakeStorage = KeyValueStorage & {
  entries: Map<string, string>;
  failsReads: boolean;
  /** A write or removal fails if this returns true for any of its keys. */
  shouldFailWrite(key: string): boolean;
};

export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
  function assertReadable(): void {
    if (storage.failsReads) throw new Error("Fake storage read failed");
  }

  function assertWritable(keys: readonly string[]): void {
    const failedKey = keys.find((key) => storage.shouldFailWrite(key));
    if (failedKey !== undefined) throw new Error(`Fake storage write failed for key ${failedKey}`);
  }

  const storage: FakeStorage = {
    entries: new Map(Object.entries(initialEntries)),
    failsReads: false,
    shouldFailWrite: () => false,
    async getAllKeys() {
      assertReadable();
      return [...storage.entries.keys()];
    },
    async getItem(key) {
      assertReadable();
      return storage.entries.get(key) ?? null;
    },
    async multiGet(keys) {
      assertReadable();
      return keys.map((key) => [key, storage.entries.get(key) ?? null] as const);
    },
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(entries) {
      assertWritable(entries.map(([key]) => key));
      for (const [key, value] of entries) storage.entries.set(key, value);
    },
    async multiRemove(keys) {
      assertWritable(keys);
      for (const key of keys) storage.entries.delete(key);
    },
  };
  return storage;
}
