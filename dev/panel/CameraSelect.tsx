// Phone panel: chooses the library video that the camera stand-in records.
import { updatePhoneState, usePhoneStore } from "../phone/phone.store";
import { describeEntry } from "../stand-ins/PickerDialog";

export function CameraSelect() {
  const { libraryEntries, cameraEntryId } = usePhoneStore();
  const videos = libraryEntries.filter((entry) => entry.mediaType === "video");
  return (
    <label>
      The camera sees
      <select
        value={cameraEntryId ?? ""}
        onChange={(event) => void updatePhoneState({ cameraEntryId: event.target.value })}
      >
        <option value="">nothing</option>
        {videos.map((entry) => (
          <option key={entry.id} value={entry.id}>
            {describeEntry(entry)}
          </option>
        ))}
      </select>
    </label>
  );
}
