// Saves a finished reel to Photos or hands it to the share sheet.
import { useMutation } from "@tanstack/react-query";
import { showSuccess } from "../../services/toast.service";
import { useAdapters } from "../useAdapters";

export function useReelExport(uri: string) {
  const { library, shareSheet } = useAdapters();
  const save = useMutation({
    mutationFn: () => library.saveFile(uri, "video/mp4"),
    onSuccess(outcome) {
      if (outcome === "saved") showSuccess("Saved to Photos");
    },
  });
  const share = useMutation({ mutationFn: () => shareSheet.shareFile(uri, "video/mp4") });
  return { save, share, isSaveDenied: save.data === "denied" };
}
