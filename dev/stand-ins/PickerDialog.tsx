// The system photo picker: the whole library, whatever the permission, or a file from this computer.
import type { MediaType } from "@kilosnap/mobile/src/services/adapters/library.types";
import { useState } from "react";
import { getBlobUrl } from "../phone/blob-store";
import { addLibraryEntry } from "../phone/library-entries";
import { usePhoneStore, type LibraryEntry } from "../phone/phone.store";
import { SystemDialog } from "./SystemDialog";

interface PickerDialogProps {
  /** Absent lists photos and videos. */
  mediaType?: MediaType;
  limit: number;
  initialIds: string[];
  /** Null on cancel. */
  onClose: (entryIds: string[] | null) => void;
}

export function describeEntry({ mediaType, capturedAtMs, textLines }: LibraryEntry): string {
  const captureTime = capturedAtMs === null ? "undated" : new Date(capturedAtMs).toLocaleString();
  return `${textLines ? "screenshot" : mediaType}, ${captureTime}`;
}

export function PickerDialog({ mediaType, limit, initialIds, onClose }: PickerDialogProps) {
  const allEntries = usePhoneStore((state) => state.libraryEntries);
  const entries = allEntries.filter((entry) => mediaType === undefined || entry.mediaType === mediaType);
  const [selectedIds, setSelectedIds] = useState(initialIds);

  function toggleEntry(id: string): void {
    if (limit === 1) onClose([id]);
    else if (selectedIds.includes(id)) setSelectedIds(selectedIds.filter((other) => other !== id));
    else if (selectedIds.length < limit) setSelectedIds([...selectedIds, id]);
  }

  async function addFile(file: File | undefined): Promise<void> {
    if (file) toggleEntry(await addLibraryEntry(file, { capturedAtMs: file.lastModified }));
  }

  return (
    <SystemDialog title="System picker" onCancel={() => onClose(null)}>
      <label>
        From this computer
        <input
          type="file"
          accept={mediaType === "video" ? "video/*" : "image/*"}
          onChange={(event) => void addFile(event.target.files?.[0])}
        />
      </label>
      <div className="phone-grid">
        {entries.map((entry) => (
          <button
            key={entry.id}
            aria-pressed={selectedIds.includes(entry.id)}
            onClick={() => toggleEntry(entry.id)}
          >
            <img alt={describeEntry(entry)} src={getBlobUrl(entry.previewBlobKey)} />
          </button>
        ))}
      </div>
      {limit > 1 && <button onClick={() => onClose(selectedIds)}>Done</button>}
    </SystemDialog>
  );
}
