// Versioned records in AsyncStorage, one key each: `kilosnap:<name>:<id>` holds `{version, data}`.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

export interface RecordFormat<Data> {
  name: string;
  version: number;
  schema: z.ZodType<Data>;
}

/** Appended to a key whose unreadable value must stay untouched. */
const ALTERNATE_KEY_SUFFIX = "+";

type StoredEntry = readonly [key: string, value: string | null];

async function readEntries(keys: string[]): Promise<readonly StoredEntry[]> {
  try {
    return await AsyncStorage.multiGet(keys);
  } catch {
    // On Android one oversized value fails the whole batch.
    return Promise.all(
      keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)] as const),
    );
  }
}

export function createRecordStorage<Data>(format: RecordFormat<Data>) {
  const keyPrefix = `kilosnap:${format.name}:`;
  const envelopeSchema = z.object({ version: z.literal(format.version), data: format.schema });
  const keysById = new Map<string, string>();
  const unreadableKeys = new Set<string>();

  function parseValue(value: string | null): Data | undefined {
    try {
      return envelopeSchema.parse(JSON.parse(value ?? "")).data;
    } catch {
      return undefined;
    }
  }

  function getKey(id: string): string {
    let key = keysById.get(id) ?? keyPrefix + id;
    while (unreadableKeys.has(key)) key += ALTERNATE_KEY_SUFFIX;
    return key;
  }

  async function readRecords(): Promise<{ records: Map<string, Data>; unreadableCount: number }> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)).sort();
    const records = new Map<string, Data>();
    const storedIds = new Set<string>();
    keysById.clear();
    unreadableKeys.clear();

    for (const [key, value] of await readEntries(keys)) {
      const id = key.slice(keyPrefix.length).replace(/\++$/, "");
      const data = parseValue(value);
      storedIds.add(id);
      if (data === undefined) {
        unreadableKeys.add(key);
      } else {
        keysById.set(id, key);
        records.set(id, data);
      }
    }
    return { records, unreadableCount: storedIds.size - records.size };
  }

  return {
    readRecords,
    /** Validates first, so that nothing is written that the next launch could not read. */
    async writeRecord(id: string, data: Data): Promise<void> {
      const envelope = envelopeSchema.parse({ version: format.version, data });
      await AsyncStorage.setItem(getKey(id), JSON.stringify(envelope));
    },
    removeRecord: (id: string) => AsyncStorage.removeItem(getKey(id)),
  };
}
