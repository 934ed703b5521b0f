// What happens to a finished recording: it is saved to the photo library, then used in a draft or retaken.
import { useMutation } from "@tanstack/react-query";
import { openOverTabs } from "../../navigation/openOverTabs";
import { useAppNavigation, type StackParams } from "../../navigation/routes";
import type { MediaFile } from "../../services/adapters/library.types";
import { createClipFromFile } from "../../services/clips/clip.service";
import { changeReelDraft, createReelDraft } from "../../services/reels/reel-draft.service";
import { getReelProject } from "../../store/projects.store";
import { useRun } from "../../store/runs.store";
import { useAdapters } from "../useAdapters";

export function useRecordedTake({ templateId, runId, projectId }: StackParams["Recorder"]) {
  const adapters = useAdapters();
  const navigation = useAppNavigation();
  const run = useRun(runId);

  const saveToLibrary = useMutation({
    mutationFn: (file: MediaFile) => adapters.library.saveFile(file.uri, "video/mp4"),
  });

  const addToDraft = useMutation({
    async mutationFn(file: MediaFile) {
      const storedDraft = projectId === undefined ? undefined : getReelProject(projectId);
      const draft = storedDraft ?? createReelDraft(templateId, run);
      const clip = await createClipFromFile(adapters, draft.id, file);
      await changeReelDraft(adapters, draft, () => ({ clips: [clip] }));
      if (navigation.isFocused()) openOverTabs("ReelEditor", draft.id);
      await adapters.files.deleteTemporaryFile(file.uri);
    },
  });

  function discardTake(file: MediaFile): void {
    saveToLibrary.reset();
    adapters.files.deleteTemporaryFile(file.uri).catch(console.warn);
  }

  return { file: saveToLibrary.variables, saveToLibrary, addToDraft, discardTake };
}

export type RecordedTake = ReturnType<typeof useRecordedTake>;
