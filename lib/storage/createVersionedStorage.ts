import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

const FORMAT_VERSION = 1;

interface StoredValue<T> {
  version: number;
  value: T;
}

/** JSON values under one key prefix. A failed read rejects; it is never empty. */
export interface VersionedStorage {
  readValue<T>(key: string): Promise<T | null>;
  /** Returns the values whose keys start with `keyPrefix`, in no fixed order. */
  readValues<T>(keyPrefix: string): Promise<T[]>;
  writeValue(key: string, value: unknown): Promise<void>;
  removeValue(key: string): Promise<void>;
  removeValues(keyPrefix: string): Promise<void>;
}

function parseValue<T>(key: string, text: string): T {
  const { version, value }: StoredValue<T> = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `stored value ${key} has format version ${version}, expected ${FORMAT_VERSION}`
    );
  }
  return value;
}

export function createVersionedStorage(
  storage: KeyValueStorage,
  namespace: string
): VersionedStorage {
  function getFullKey(key: string): string {
    return `cartside/${namespace}/${key}`;
  }

  async function findKeys(keyPrefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(getFullKey(keyPrefix)));
  }

  return {
    async readValue<T>(key: string) {
      const text = await storage.getItem(getFullKey(key));
      return text === null ? null : parseValue<T>(key, text);
    },
    async readValues<T>(keyPrefix: string) {
      const keys = await findKeys(keyPrefix);
      // AsyncStorage rejects an empty key list.
      if (keys.length === 0) return [];
      const pairs = await storage.multiGet(keys);
      return pairs.flatMap(([key, text]) =>
        text === null ? [] : [parseValue<T>(key, text)]
      );
    },
    writeValue(key, value) {
      return storage.setItem(
        getFullKey(key),
        JSON.stringify({ version: FORMAT_VERSION, value })
      );
    },
    removeValue(key) {
      return storage.multiRemove([getFullKey(key)]);
    },
    async removeValues(keyPrefix) {
      const keys = await findKeys(keyPrefix);
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
}
