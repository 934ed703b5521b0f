// Adds clips through the system picker, which works without access to the photo library.
import { useMutation } from "@tanstack/react-query";
import { INLINE_ERROR_META } from "../../query/queryClient";
import { createClipFromFile } from "../../services/clips/clip.service";
import type { Clip } from "../../store/reel-edit.types";
import { useAdapters } from "../useAdapters";

/** The mutation takes the largest number of videos to pick. A refused video does not stop the others. */
export function useSystemClipPicker(projectId: string, onPick: (clip: Clip) => void) {
  const adapters = useAdapters();
  return useMutation({
    async mutationFn(limit: number) {
      const errors: unknown[] = [];
      for (const file of await adapters.library.pickFiles("video", limit)) {
        await createClipFromFile(adapters, projectId, file).then(onPick, (error: unknown) =>
          errors.push(error),
        );
        await adapters.files.deleteTemporaryFile(file.uri);
      }
      if (errors.length > 0) throw errors[0];
    },
    meta: INLINE_ERROR_META,
  });
}
