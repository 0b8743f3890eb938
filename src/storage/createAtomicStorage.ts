import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { createTaskQueue } from "@/utils/createTaskQueue";

/** `RCTInlineValueThreshold` in RNCAsyncStorage.mm. A longer value has its own file; the others share a manifest. */
const MAX_INLINE_LENGTH = 1024;

type StoredValues = Map<string, string | null>;

/**
 * iOS deletes the file of a value that becomes inline before it writes the manifest, so a failure loses both versions.
 * Trailing spaces, which JSON ignores, keep `value` in the file of `previousValue`.
 */
function padToFileLength(value: string, previousValue: string): string {
  return previousValue.length > MAX_INLINE_LENGTH ? value.padEnd(MAX_INLINE_LENGTH + 1) : value;
}

/**
 * Wraps `storage`, whose values are JSON, so that a rejected write has no effect, now or after a restart. On iOS,
 * AsyncStorage keeps a failed change in memory, and the next successful write of any key persists it. Operations run
 * one at a time, so that none comes between a failure and its rollback.
 */
export function createAtomicStorage(storage: KeyValueStorage): KeyValueStorage {
  const { enqueue } = createTaskQueue();

  async function readValues(keys: readonly string[]): Promise<StoredValues> {
    return new Map(await storage.multiGet(keys));
  }

  async function restoreValues(previousValues: StoredValues): Promise<void> {
    const addedKeys = [...previousValues.keys()].filter((key) => previousValues.get(key) === null);
    const previousEntries = [...previousValues].filter((entry): entry is [string, string] => entry[1] !== null);
    // While the disk is full these calls reject too, but they still restore the state in memory.
    await Promise.allSettled([
      addedKeys.length > 0 && storage.multiRemove(addedKeys),
      previousEntries.length > 0 && storage.multiSet(previousEntries),
    ]);
  }

  async function writeEntries(entries: [string, string][]): Promise<void> {
    const previousValues = await readValues(entries.map(([key]) => key));
    try {
      await storage.multiSet(
        entries.map(([key, value]) => [key, padToFileLength(value, previousValues.get(key) ?? "")]),
      );
    } catch (error) {
      await restoreValues(previousValues);
      throw error;
    }
  }

  async function removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    const previousValues = await readValues(keys);
    try {
      await storage.multiRemove(keys);
    } catch (error) {
      await restoreValues(previousValues);
      // iOS deletes a value's file first. If the rollback cannot write it again, the removal has taken effect.
      const remainingValues = [...(await readValues(keys)).values()];
      if (remainingValues.some((value) => value !== null)) throw error;
    }
  }

  return {
    getAllKeys: () => enqueue(() => storage.getAllKeys()),
    getItem: (key) => enqueue(() => storage.getItem(key)),
    multiGet: (keys) => enqueue(() => storage.multiGet(keys)),
    setItem: (key, value) => enqueue(() => writeEntries([[key, value]])),
    multiSet: (entries) => enqueue(() => writeEntries(entries)),
    multiRemove: (keys) => enqueue(() => removeKeys(keys)),
  };
}
