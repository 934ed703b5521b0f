// Exports a photo project to Photos or the share sheet.
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { INLINE_ERROR_META } from "../../query/queryClient";
import { markPhotoReady } from "../../services/photo/photo-draft.service";
import {
  createExportFile,
  type CaptureRequest,
  type ExportKind,
} from "../../services/photo/photo-export.service";
import { showError, showSuccess } from "../../services/toast.service";
import type { PhotoProject } from "../../store/project.types";
import { useAdapters } from "../useAdapters";

export interface ExportOptions {
  kind: ExportKind;
  destination: "photos" | "share";
}

/** A picture that the export stage must mount and write, settling the promise when it has. */
export interface PendingCapture {
  request: CaptureRequest;
  resolve: () => void;
  reject: (error: unknown) => void;
}

export function usePhotoExport(project: PhotoProject) {
  const { files, library, shareSheet } = useAdapters();
  const [pendingCapture, setPendingCapture] = useState<PendingCapture | null>(null);

  function captureImage(request: CaptureRequest): Promise<void> {
    return new Promise<void>((resolve, reject) => {
      setPendingCapture({ request, resolve, reject });
    }).finally(() => setPendingCapture(null));
  }

  const mutation = useMutation({
    meta: INLINE_ERROR_META,
    async mutationFn({ kind, destination }: ExportOptions) {
      const { uri, mimeType, isReduced } = await createExportFile(files, project.edit, kind, captureImage);
      if (destination === "share") {
        await shareSheet.shareFile(uri, mimeType);
        return "shared";
      }
      const outcome = await library.saveFile(uri, mimeType);
      if (outcome === "saved")
        showSuccess(isReduced ? "Saved to Photos at a smaller size" : "Saved to Photos");
      return outcome;
    },
    onSuccess(outcome) {
      // The picture has been exported, so a failed status write must not fail the export.
      if (outcome !== "denied") markPhotoReady(project.id).catch(showError);
    },
  });

  return { pendingCapture, mutation };
}
