// Tells the runner about records that could not be read or written.
import { formatCount } from "@kilosnap/core/text";
import { useStore } from "zustand";
import { showError } from "../services/toast.service";
import type { RecordStore } from "../store/record-store";
import { Notice } from "./Notice";

export function StorageNotices<Data>({ store, noun }: { store: RecordStore<Data>; noun: string }) {
  const unreadableCount = useStore(store.useStore, (state) => state.unreadableCount);
  const unsavedCount = useStore(store.useStore, (state) => state.unsavedIds.length);
  return (
    <>
      {unsavedCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          message={`Changes to ${formatCount(unsavedCount, noun)} aren’t saved yet. Free up some space on your phone.`}
          action={{ label: "Retry", onPress: () => void store.retryUnsavedRecords().catch(showError) }}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          tone="warning"
          message={`${formatCount(unreadableCount, noun)} couldn’t be opened. Nothing was deleted, and updating Kilosnap may help.`}
        />
      )}
    </>
  );
}
