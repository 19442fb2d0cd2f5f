/** The part of AsyncStorage that the app uses. Any call may reject. */
export type KeyValueStore = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  removeItem(key: string): Promise<void>;
};

// AsyncStorage's multiGet takes quadratic time in its number of keys, and merges calls that overlap.
const KEYS_PER_READ = 200;

export type ReadValues = { values: Map<string, string>; unreadable: string[] };

export async function readValues(storage: KeyValueStore, keys: string[]): Promise<ReadValues> {
  const read: ReadValues = { values: new Map(), unreadable: [] };
  const keep = (key: string, value: string | null): unknown =>
    typeof value === 'string' && read.values.set(key, value);

  for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
    const batch = keys.slice(start, start + KEYS_PER_READ);
    try {
      for (const [key, value] of await storage.multiGet(batch)) keep(key, value);
    } catch {
      // One bad key fails its whole batch.
      for (const key of batch) {
        await storage.getItem(key).then(
          (value) => keep(key, value),
          () => read.unreadable.push(key),
        );
      }
    }
  }
  return read;
}
