import { beforeEach, expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { createRecordStore, loadStores } from "../../src/store/record-store";

const store = createRecordStore({ name: "note", version: 1, schema: z.object({ text: z.string() }) });

const UNREADABLE_VALUES = [
  ["truncated JSON", '{"version":1,"da'],
  ["a later version", '{"version":2,"data":{"text":"from the future"}}'],
  ["the wrong shape", '{"version":1,"data":{"text":7}}'],
];

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadStores();
});

test("a record is stored under its own key with its version", async () => {
  await store.saveRecord("a", { text: "first" });

  expect(await AsyncStorage.getItem("kilosnap:note:a")).toBe('{"version":1,"data":{"text":"first"}}');
});

test("a deleted record is gone after a restart", async () => {
  await store.saveRecord("a", { text: "first" });
  await store.deleteRecord("a");
  await loadStores();

  expect(store.listRecords()).toEqual([]);
});

test.each(UNREADABLE_VALUES)("a record with %s hides no other", async (_name, value) => {
  await store.saveRecord("b", { text: "intact" });
  await AsyncStorage.setItem("kilosnap:note:a", value);
  await loadStores();

  expect(store.listRecords()).toEqual([{ text: "intact" }]);
  expect(store.useStore.getState().unreadableCount).toBe(1);
});

test.each(UNREADABLE_VALUES)("saving over a record with %s keeps both", async (_name, value) => {
  await AsyncStorage.setItem("kilosnap:note:a", value);
  await loadStores();
  await store.saveRecord("a", { text: "restored" });
  await loadStores();

  expect(await AsyncStorage.getItem("kilosnap:note:a")).toBe(value);
  expect(store.getRecord("a")).toEqual({ text: "restored" });
});

test("a value that fails Android's batch read hides no other", async () => {
  await store.saveRecord("a", { text: "oversized" });
  await store.saveRecord("b", { text: "intact" });
  const cursorError = new Error("Row too big to fit into CursorWindow");
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(cursorError);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(cursorError);
  await loadStores();

  expect(store.listRecords()).toEqual([{ text: "intact" }]);
});

test("a failed write rejects with a message for the runner", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));

  await expect(store.saveRecord("a", { text: "first" })).rejects.toMatchObject({
    userMessage: expect.stringContaining("couldn’t be saved"),
  });
});

test("a change whose write failed is stored by a retry", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));
  await store.saveRecord("a", { text: "first" }).catch(() => undefined);
  await store.retryUnsavedRecords();
  await loadStores();

  expect(store.getRecord("a")).toEqual({ text: "first" });
});

test("an invalid record does not replace the stored one", async () => {
  await store.saveRecord("a", { text: "first" });
  await store.saveRecord("a", { text: NaN }).catch(() => undefined);
  await loadStores();

  expect(store.getRecord("a")).toEqual({ text: "first" });
});
