// Zustand stores whose records are written through to storage, one record per write.
import { create } from "zustand";
import { UserFacingError } from "../services/errors";
import { createRecordStorage, type RecordFormat } from "./record-storage";

const WRITE_FAILED_MESSAGE = "That couldn’t be saved. Free up some space on your phone and try again.";

interface RecordState<Data> {
  records: ReadonlyMap<string, Data>;
  /** Records that are current in memory but whose last write failed. */
  unsavedIds: readonly string[];
  unreadableCount: number;
}

const storeLoaders: (() => Promise<void>)[] = [];

/** Reads every store that has been created from storage. */
export async function loadStores(): Promise<void> {
  await Promise.all(storeLoaders.map((loadStore) => loadStore()));
}

export function createRecordStore<Data>(format: RecordFormat<Data>) {
  const storage = createRecordStorage(format);
  const useStore = create<RecordState<Data>>(() => ({
    records: new Map(),
    unsavedIds: [],
    unreadableCount: 0,
  }));
  storeLoaders.push(async () => useStore.setState({ ...(await storage.readRecords()), unsavedIds: [] }));

  function setUnsaved(id: string, isUnsaved: boolean): void {
    const { unsavedIds } = useStore.getState();
    if (unsavedIds.includes(id) === isUnsaved) return;
    useStore.setState({
      unsavedIds: isUnsaved ? [...unsavedIds, id] : unsavedIds.filter((other) => other !== id),
    });
  }

  function getRecord(id: string): Data | undefined {
    return useStore.getState().records.get(id);
  }

  /** Updates memory synchronously. When the write fails, the change stays in memory and this rejects. */
  async function saveRecord(id: string, data: Data): Promise<void> {
    useStore.setState((state) => ({ records: new Map(state.records).set(id, data) }));
    try {
      await storage.writeRecord(id, data);
      setUnsaved(id, false);
    } catch (cause) {
      setUnsaved(id, true);
      throw new UserFacingError(`Failed to write ${format.name} id=${id}`, WRITE_FAILED_MESSAGE, { cause });
    }
  }

  /** Updates memory first, so that no save of this record can be queued behind its removal. */
  async function deleteRecord(id: string): Promise<void> {
    const records = new Map(useStore.getState().records);
    records.delete(id);
    useStore.setState({ records });
    setUnsaved(id, false);
    await storage.removeRecord(id);
  }

  async function retryUnsavedRecords(): Promise<void> {
    for (const id of useStore.getState().unsavedIds) {
      const data = getRecord(id);
      if (data !== undefined) await saveRecord(id, data);
    }
  }

  function listRecords(): Data[] {
    return [...useStore.getState().records.values()];
  }

  return { useStore, getRecord, listRecords, saveRecord, deleteRecord, retryUnsavedRecords };
}

export type RecordStore<Data> = ReturnType<typeof createRecordStore<Data>>;

const SINGLE_RECORD_ID = "current";

/** A store of exactly one record, such as the settings. */
export function createValueStore<Data>(format: RecordFormat<Data>, defaultValue: Data) {
  const { useStore, getRecord, saveRecord } = createRecordStore(format);

  function useValue<Selected>(select: (value: Data) => Selected): Selected {
    return useStore((state) => select(state.records.get(SINGLE_RECORD_ID) ?? defaultValue));
  }

  return {
    useValue,
    getValue: () => getRecord(SINGLE_RECORD_ID) ?? defaultValue,
    saveValue: (value: Data) => saveRecord(SINGLE_RECORD_ID, value),
    subscribe: (listener: () => void) => useStore.subscribe(listener),
  };
}
