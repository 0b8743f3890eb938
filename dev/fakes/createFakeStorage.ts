import type { KeyValueStorage } from "@/services/KeyValueStorage";

const MAX_INLINE_LENGTH = 1024;

export type FakeStorage = KeyValueStorage & {
  /** The values on disk, which a new process reads. */
  entries: Map<string, string>;
  failsReads: boolean;
  /** If this returns true for any key of a write or removal, it fails with no effect, as a transaction does on Android. */
  shouldFailWrite(key: string): boolean;
  /** The write of a longer manifest or file fails, and its change stays in memory, as on iOS. */
  freeByteCount: number;
  /** Discards the changes that are only in memory, as the end of the process does. */
  discardMemory(): void;
};

function isFileValue(value: string | null | undefined): boolean {
  return (value?.length ?? 0) > MAX_INLINE_LENGTH;
}

/** Follows RNCAsyncStorage.mm: one manifest holds every key and the short values, and each long value has a file. */
export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
  /** The differences between the manifest in memory and the one on disk. Null is a removal. */
  const manifestChanges = new Map<string, string | null>();
  /** The library caches a file's value even if its write fails. */
  const unwrittenFileValues = new Map<string, string>();
  /** The keys that the manifest on disk lists although their file is deleted. */
  const danglingKeys = new Set<string>();

  function assertReadable(): void {
    if (storage.failsReads) throw new Error("Fake storage read failed");
  }

  function assertWritable(keys: readonly string[]): void {
    const failedKey = keys.find((key) => storage.shouldFailWrite(key));
    if (failedKey !== undefined) throw new Error(`Fake storage write failed for key ${failedKey}`);
  }

  function readValue(key: string): string | null {
    const value = (manifestChanges.has(key) ? manifestChanges.get(key) : storage.entries.get(key)) ?? null;
    return isFileValue(value) ? (unwrittenFileValues.get(key) ?? value) : value;
  }

  function setInlineValue(key: string, value: string | null): void {
    if (isFileValue(storage.entries.get(key))) {
      storage.entries.delete(key);
      danglingKeys.add(key);
    }
    manifestChanges.set(key, value);
  }

  function writeFile(key: string, value: string): void {
    unwrittenFileValues.delete(key);
    const isListedOnDisk = danglingKeys.delete(key) || isFileValue(storage.entries.get(key));
    if (isListedOnDisk) {
      storage.entries.set(key, value);
      manifestChanges.delete(key);
    } else {
      manifestChanges.set(key, value);
    }
  }

  function listKeys(): string[] {
    const keys = new Set([...storage.entries.keys(), ...danglingKeys, ...manifestChanges.keys()]);
    return [...keys].filter((key) => manifestChanges.get(key) !== null);
  }

  function getManifestByteCount(): number {
    return JSON.stringify(listKeys().map((key) => [key, isFileValue(readValue(key)) ? null : readValue(key)])).length;
  }

  function writeManifest(): void {
    if (Number.isFinite(storage.freeByteCount) && getManifestByteCount() > storage.freeByteCount) {
      throw new Error(`Fake storage manifest exceeds freeByteCount ${storage.freeByteCount}`);
    }
    for (const [key, value] of manifestChanges) {
      if (value === null) storage.entries.delete(key);
      else storage.entries.set(key, value);
    }
    manifestChanges.clear();
    danglingKeys.clear();
  }

  const storage: FakeStorage = {
    entries: new Map(Object.entries(initialEntries)),
    failsReads: false,
    shouldFailWrite: () => false,
    freeByteCount: Infinity,
    discardMemory() {
      manifestChanges.clear();
      unwrittenFileValues.clear();
    },
    async getAllKeys() {
      assertReadable();
      return listKeys();
    },
    async getItem(key) {
      assertReadable();
      return readValue(key);
    },
    async multiGet(keys) {
      assertReadable();
      return keys.map((key) => [key, readValue(key)] as const);
    },
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(entries) {
      assertWritable(entries.map(([key]) => key));
      let hasManifestChanged = false;
      let hasFileFailed = false;
      for (const [key, value] of entries) {
        if (!isFileValue(value)) {
          hasManifestChanged = true;
          setInlineValue(key, value);
        } else if (value.length > storage.freeByteCount) {
          hasFileFailed = true;
          unwrittenFileValues.set(key, value);
        } else {
          hasManifestChanged ||= !isFileValue(readValue(key));
          writeFile(key, value);
        }
      }
      if (hasManifestChanged) writeManifest();
      if (hasFileFailed) throw new Error(`Fake storage file exceeds freeByteCount ${storage.freeByteCount}`);
    },
    async multiRemove(keys) {
      assertWritable(keys);
      const listedKeys = keys.filter((key) => readValue(key) !== null);
      for (const key of listedKeys) setInlineValue(key, null);
      if (listedKeys.length > 0) writeManifest();
    },
  };
  return storage;
}
