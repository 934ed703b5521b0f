// Phone panel: the photo library, what the app saved to it, and adding your own files.
import { useState } from "react";
import { getBlobUrl } from "../phone/blob-store";
import { addLibraryEntry, deleteLibraryEntry } from "../phone/library-entries";
import { usePhoneStore, type LibraryEntry, type PhoneState } from "../phone/phone.store";
import { formatDateTimeInput } from "../stand-ins/DateTimeDialog";
import { describeEntry } from "../stand-ins/PickerDialog";
import { CameraSelect } from "./CameraSelect";

/** One minute into the newest health run, so that an added file belongs to that run. */
function selectDefaultCaptureTime({ healthRuns }: PhoneState): string {
  const startTimes = healthRuns.map((run) => Date.parse(run.startAt));
  return formatDateTimeInput(startTimes.length > 0 ? Math.max(...startTimes) + 60_000 : Date.now());
}

function EntryGrid({ entries }: { entries: LibraryEntry[] }) {
  return (
    <div className="phone-grid">
      {entries.toReversed().map((entry) => (
        <div key={entry.id}>
          <a href={getBlobUrl(entry.blobKey)} download={entry.mediaType} title={describeEntry(entry)}>
            <img alt={`Download ${describeEntry(entry)}`} src={getBlobUrl(entry.previewBlobKey)} />
          </a>
          <button onClick={() => void deleteLibraryEntry(entry.id)}>Remove</button>
        </div>
      ))}
    </div>
  );
}

export function LibrarySection() {
  const entries = usePhoneStore((state) => state.libraryEntries);
  const defaultCaptureTime = usePhoneStore(selectDefaultCaptureTime);
  const [typedCaptureTime, setTypedCaptureTime] = useState<string>();
  const [errorMessage, setErrorMessage] = useState("");
  const captureTime = typedCaptureTime ?? defaultCaptureTime;

  async function addFiles(input: HTMLInputElement): Promise<void> {
    const capturedAtMs = captureTime === "" ? null : Date.parse(captureTime);
    setErrorMessage("");
    for (const file of Array.from(input.files ?? [])) {
      await addLibraryEntry(file, { capturedAtMs }).catch(() =>
        setErrorMessage(`This browser cannot decode ${file.name}.`),
      );
    }
    input.value = "";
  }

  return (
    <section>
      <h2>Saved by Kilosnap</h2>
      <EntryGrid entries={entries.filter((entry) => entry.isSavedByApp)} />
      <h2>Photo library</h2>
      <label>
        Capture time
        <input
          type="datetime-local"
          step={1}
          value={captureTime}
          onChange={(event) => setTypedCaptureTime(event.target.value)}
        />
      </label>
      <label>
        Add photos or videos
        <input
          type="file"
          multiple
          accept="image/*,video/*"
          onChange={(event) => void addFiles(event.target)}
        />
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <CameraSelect />
      <EntryGrid entries={entries.filter((entry) => !entry.isSavedByApp)} />
    </section>
  );
}
