// Turns a chosen photo into a draft and opens it in the editor.
import type { Run } from "@kilosnap/core/runs/run";
import { useMutation } from "@tanstack/react-query";
import { useAppNavigation } from "../../navigation/routes";
import type { Adapters } from "../../services/adapters/adapters.types";
import type { MediaAsset } from "../../services/adapters/library.types";
import { UserFacingError } from "../../services/errors";
import { createPhotoDraft } from "../../services/photo/photo-draft.service";
import { useAdapters } from "../useAdapters";

const UNAVAILABLE_MESSAGE =
  "That photo isn’t on this phone right now. Check your connection, or choose another.";

async function createDraftFromAsset(adapters: Adapters, run: Run, asset: MediaAsset): Promise<string> {
  const uri = await adapters.library.getFileUri(asset.id).catch((cause: unknown) => {
    throw new UserFacingError(`Cannot read assetId=${asset.id}`, UNAVAILABLE_MESSAGE, { cause });
  });
  return createPhotoDraft(adapters, run, uri);
}

/** Resolves to null when the picker is cancelled. */
async function createDraftFromPicker(adapters: Adapters, run: Run): Promise<string | null> {
  const [file] = await adapters.library.pickFiles("photo", 1);
  if (!file) return null;
  try {
    return await createPhotoDraft(adapters, run, file.uri);
  } finally {
    await adapters.files.deleteTemporaryFile(file.uri);
  }
}

export function useStartPhotoDraft(run: Run) {
  const adapters = useAdapters();
  const navigation = useAppNavigation();
  return useMutation({
    mutationFn: (source: MediaAsset | "system-picker") =>
      source === "system-picker"
        ? createDraftFromPicker(adapters, run)
        : createDraftFromAsset(adapters, run, source),
    onSuccess(projectId) {
      if (projectId !== null && navigation.isFocused()) navigation.navigate("PhotoEditor", { projectId });
    },
  });
}
