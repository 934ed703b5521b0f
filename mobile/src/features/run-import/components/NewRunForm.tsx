// The form for a new run, filled from a screenshot or blank.
import type { ScreenshotReading } from "@kilosnap/core/screenshot/parse-screenshot";
import { useState } from "react";
import { IconButton } from "../../../components/IconButton";
import { useRunForm } from "../../../hooks/run-import/useRunForm";
import { useCreateRun } from "../../../hooks/run-import/useRunMutations";
import type { MediaFile } from "../../../services/adapters/library.types";
import { createBlankValues, mapScreenshotReading } from "../../../services/run-import/run-form.mapper";
import { useSetting } from "../../../store/settings.store";
import { RunFormView } from "./RunFormView";
import { ScreenshotPreview } from "./ScreenshotPreview";

interface NewRunFormProps {
  file: MediaFile | undefined;
  reading: ScreenshotReading | undefined;
  onPickFile: () => void;
}

export function NewRunForm({ file, reading, onPickFile }: NewRunFormProps) {
  const unit = useSetting("unit");
  const [initialValues] = useState(() => (reading ? mapScreenshotReading(reading) : createBlankValues(unit)));
  const form = useRunForm(initialValues);
  const createRun = useCreateRun();
  const readFields = reading ? [reading.distanceM, reading.durationS, reading.pace, reading.startAt] : [];

  return (
    <RunFormView
      title={file ? "Check your run" : "Add a run"}
      form={form}
      screenshotPace={reading?.pace}
      // Another screenshot replaces the form, so it is offered only until something has been typed.
      actions={
        !form.isDirty && (
          <IconButton icon="image-refresh-outline" label="Choose another screenshot" onPress={onPickFile} />
        )
      }
      isSaving={createRun.isPending}
      isComplete={createRun.isSuccess}
      onSave={createRun.mutate}
    >
      {file && <ScreenshotPreview file={file} frames={readFields.flatMap((field) => field?.frame ?? [])} />}
    </RunFormView>
  );
}
