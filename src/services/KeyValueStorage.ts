/**
 * The subset of AsyncStorage that the app uses. Every method rejects on an I/O failure. The stores receive it through
 * `createAtomicStorage`, which rolls a rejected write back.
 */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};
